import {
  getStatusLabel,
  joinStatusLabel,
} from '../../../components/EventRow/statusLabel';
import { getHeadlineScore } from '../../../sports/results';
import { formatDate, formatTime, getEventDateKey } from '../../../utils/dates';

const TIMED_PHASES = ['upcoming', 'onAir', 'aired'];

/** The header has room for the words that a row abbreviates. */
function formatStatus({ event, phase, sport }, t) {
  if (phase === 'upcoming') {
    return formatDate(getEventDateKey(event), 'dayMonth', t);
  }
  const label = joinStatusLabel(getStatusLabel(event, phase, t));
  const isPlainResult = !event.resultType && sport.finishedKey === 'finished';
  if (
    (phase === 'finished' && !isPlainResult) ||
    (phase === 'halftime' && !sport.periods?.count) ||
    event.shootoutScore
  ) {
    return label;
  }
  return t(`match:statuses.${phase}`, { defaultValue: label });
}

/** Returns the header's `score`, or else a `placeholder` for it, and the `status` below. */
export function getHeadline(match, t) {
  const { event, phase } = match;
  return {
    score: getHeadlineScore(event, t),
    placeholder: TIMED_PHASES.includes(phase) ? formatTime(event.startAt) : '–',
    status: formatStatus(match, t),
  };
}

/** "17 Ocak 2027 Pazar · 19:00"; an unconfirmed time is never shown as a time. */
export function formatStart(event, t) {
  const time = event.isStartTimeConfirmed
    ? formatTime(event.startAt)
    : t('sports:phases.timeUnknown');
  return `${formatDate(getEventDateKey(event), 'full', t)} · ${time}`;
}
