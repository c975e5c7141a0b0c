import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { getPeriodName } from '../../../sports/periods';
import { getOpposingSide } from '../../../sports/results';

const isKick = incident => incident.type.startsWith('shootout_');

/** An own goal is drawn on the side for which it counts. */
export const getDisplaySide = ({ type, teamSide }) =>
  type === 'own_goal' && teamSide
    ? getOpposingSide(teamSide)
    : (teamSide ?? 'home');

/** All overtime periods count as one. Stoppage time stays in its period, as 45+2' has minute 45. */
function getPeriodNumber({ period, minute }, { count, minutes }) {
  return Math.min(
    period || Math.max(Math.ceil(minute / minutes), 1),
    count + 1,
  );
}

function sumScores(scores) {
  return scores.length > 0
    ? { home: sumBy(scores, 'home'), away: sumBy(scores, 'away') }
    : null;
}

function addShootoutScores(kicks) {
  const score = { home: 0, away: 0 };
  return kicks.map(kick => {
    if (kick.type !== 'shootout_goal' || kick.isCancelled) {
      return kick;
    }
    score[getDisplaySide(kick)] += 1;
    return { ...kick, score: { ...score } };
  });
}

/** Returns `{ title, score, incidents }` for each period that has either, all newest first. */
export function groupIncidents(event, incidents, periods, t) {
  const plays = incidents.filter(
    incident => !isKick(incident) && incident.type !== 'period_end',
  );
  const groups = times(periods.count + 1, index => ({
    title: getPeriodName(index + 1, periods, 'name', t),
    score: sumScores(
      event.periodScores.slice(
        index,
        index < periods.count ? index + 1 : undefined,
      ),
    ),
    incidents: plays.filter(
      incident => getPeriodNumber(incident, periods) === index + 1,
    ),
  }));
  groups.push({
    title: t('match:timeline.shootout'),
    score: event.shootoutScore,
    incidents: addShootoutScores(incidents.filter(isKick)),
  });
  return groups
    .filter(group => group.score || group.incidents.length > 0)
    .map(group => ({ ...group, incidents: [...group.incidents].reverse() }))
    .reverse();
}
