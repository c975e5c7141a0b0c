import { getSportDefinition } from '../../sports';
import {
  describeFight,
  formatScore,
  getScore,
  hasUnscoredWinner,
} from '../../sports/results';
import { formatTimeOfDay } from '../../utils/dates';
import { getEventTitle, getTeamName, translateKey } from '../../utils/names';

const formatShootout = (score, t) => ({
  text: t('sports:resultTypes.penalties'),
  detail: formatScore(score),
});

function formatPlay(event, t) {
  const { formatClock, periods } = getSportDefinition(event.sportId);
  if (event.shootoutScore) {
    return formatShootout(event.shootoutScore, t);
  }
  if (event.status === 'halftime') {
    return {
      text: t(`sports:phases.${periods?.count ? 'halftime' : 'break'}`),
    };
  }
  return formatClock(event, periods, t);
}

function formatResult({ shootoutScore, resultType, sportId }, t) {
  if (shootoutScore) {
    return formatShootout(shootoutScore, t);
  }
  const text = resultType
    ? translateKey('sports:resultTypes', resultType, t)
    : t(`sports:phases.${getSportDefinition(sportId).finishedKey}`);
  return { text };
}

/** Returns `{ text, detail?, color }` for the time or status of `event` in `phase`. */
export function getStatusLabel(event, phase, t) {
  switch (phase) {
    case 'upcoming':
    case 'onAir':
      return { text: formatTimeOfDay(event.startAt), color: 'text' };
    case 'aired':
      return { text: formatTimeOfDay(event.startAt), color: 'textSubdued' };
    case 'live':
    case 'halftime':
      return {
        text: t('sports:phases.live'),
        ...formatPlay(event, t),
        color: 'live',
      };
    case 'stale':
      return {
        text: t('sports:phases.stale'),
        detail: event.minute === null ? null : formatPlay(event, t)?.text,
        color: 'textSubdued',
      };
    case 'finished':
      return { ...formatResult(event, t), color: 'textSubdued' };
    default:
      return { text: t(`sports:phases.${phase}`), color: 'textSubdued' };
  }
}

export const joinStatusLabel = ({ text, detail }) =>
  detail ? `${text} ${detail}` : text;

/** "Winner: name" where the score does not show it, such as after a retirement; else null. */
export function describeWinner(event, teams, t) {
  return hasUnscoredWinner(event) && teams[event.winner]
    ? t('sports:winner', { name: getTeamName(teams[event.winner], t) })
    : null;
}

/** The one sentence that a screen reader says for a row. `teams` is `{ home, away }`. */
export function describeEvent(event, teams, status, t) {
  return [
    getEventTitle(event, teams.home, teams.away, t),
    event.homeScore !== null && formatScore(getScore(event)),
    joinStatusLabel(status),
    describeWinner(event, teams, t),
    event.fight && describeFight(event.fight, t),
  ]
    .filter(Boolean)
    .join(', ');
}
