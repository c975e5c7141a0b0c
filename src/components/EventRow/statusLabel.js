import { formatTime } from '../../utils/dates';

function formatClock({ minute, stoppageMinute }, t) {
  if (minute === null) {
    return t('sports:phases.live');
  }
  return stoppageMinute ? `${minute}+${stoppageMinute}'` : `${minute}'`;
}

/** Returns `{ text, color }` for the time or status of `event` in `phase`. */
export function getStatusLabel(event, phase, t) {
  switch (phase) {
    case 'upcoming':
    case 'onAir':
      return { text: formatTime(event.startAt), color: 'text' };
    case 'aired':
      return { text: formatTime(event.startAt), color: 'textSubdued' };
    case 'live':
      return { text: formatClock(event, t), color: 'live' };
    case 'halftime':
      return { text: t('sports:phases.halftime'), color: 'live' };
    default: {
      const hasResultType = phase === 'finished' && event.resultType;
      const key = hasResultType
        ? `resultTypes.${event.resultType}`
        : `phases.${phase}`;
      return { text: t(`sports:${key}`), color: 'textSubdued' };
    }
  }
}

/** The one sentence that a screen reader says for a row. */
export function describeEvent(event, title, status) {
  const score =
    event.homeScore === null ? null : `${event.homeScore}-${event.awayScore}`;
  return [title, score, status.text].filter(Boolean).join(', ');
}
