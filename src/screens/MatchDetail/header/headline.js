import {
  getStatusLabel,
  joinStatusLabel,
} from '../../../components/EventRow/statusLabel';
import { getScore } from '../../../sports/results';
import {
  formatDate,
  formatTimeOfDay,
  getEventDateKey,
} from '../../../utils/dates';

const TIMED_PHASES = ['upcoming', 'onAir', 'aired'];

/** The header has room for the words that a row abbreviates. */
const FULL_STATUS_KEYS = {
  'sports:phases.halftime': 'match:statuses.halftime',
  'sports:phases.finished': 'match:statuses.finished',
  'sports:phases.postponed': 'match:statuses.postponed',
  'sports:phases.cancelled': 'match:statuses.cancelled',
};

function formatStatus({ event, phase }, t) {
  if (phase === 'upcoming') {
    return formatDate(getEventDateKey(event), 'dayMonth', t);
  }
  if (TIMED_PHASES.includes(phase)) {
    return t(`match:statuses.${phase}`);
  }
  const translateInFull = (key, values) =>
    t(FULL_STATUS_KEYS[key] ?? key, values);
  return joinStatusLabel(getStatusLabel(event, phase, translateInFull));
}

/** Returns the header's `score`, or else a `placeholder` for it, and the `status` below. */
export function getHeadline(match, t) {
  const { event, phase } = match;
  return {
    score: getScore(event),
    placeholder: TIMED_PHASES.includes(phase)
      ? formatTimeOfDay(event.startAt)
      : t('match:versus'),
    status: formatStatus(match, t),
  };
}

/** "17 Ocak 2027 Pazar · 19:00"; an unconfirmed time is never shown as a time. */
export function formatStart(event, t) {
  const time = event.isStartTimeConfirmed
    ? formatTimeOfDay(event.startAt)
    : t('sports:phases.timeUnknown');
  return `${formatDate(getEventDateKey(event), 'full', t)} · ${time}`;
}
