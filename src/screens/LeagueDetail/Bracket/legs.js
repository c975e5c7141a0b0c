import { formatDate, getEventDateKey } from '../../../utils/dates';
import { translateKey } from '../../../utils/names';

/** More legs than this are a series, whose games do not fit on one line. */
const MAX_LISTED_LEG_COUNT = 2;

export const formatScore = score => `${score.home}-${score.away}`;

export const formatLegDate = (leg, t) =>
  formatDate(getEventDateKey(leg), 'dayMonth', t);

/** A leg's score with the sides in the tie's order, or why it has none. */
function formatLeg(tie, leg, t) {
  if (leg.homeScore === null) {
    return leg.status === 'postponed'
      ? t('sports:phases.postponed')
      : formatLegDate(leg, t);
  }
  const goals = [leg.homeScore, leg.awayScore];
  const score = (
    leg.homeTeamId === tie.homeTeamId ? goals : goals.reverse()
  ).join('-');
  return leg.resultType === 'extra_time'
    ? t('leagues:bracket.afterExtraTime', { score })
    : score;
}

/**
 * The line under a tie's teams: "2-1 · 1-2 · Pen. 4-2". A single leg's score already stands
 * beside the teams, so its line has the date and how it ended.
 */
export function formatLegs(tie, legs, t) {
  const lastLeg = legs.at(-1);
  const penalties =
    tie.shootoutScore &&
    t('leagues:bracket.penalties', { score: formatScore(tie.shootoutScore) });
  const ending =
    lastLeg.resultType &&
    translateKey('sports:resultTypes', lastLeg.resultType, t);
  const parts =
    legs.length === MAX_LISTED_LEG_COUNT
      ? [...legs.map(leg => formatLeg(tie, leg, t)), penalties]
      : [
          [...new Set([legs[0], lastLeg])]
            .map(leg => formatLegDate(leg, t))
            .join(' – '),
          penalties ?? ending,
        ];
  return parts.filter(Boolean).join(' · ');
}
