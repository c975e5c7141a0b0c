/** The sum of both legs if `event` is the second leg after `previous`, else null. */
export function getAggregate(event, previous) {
  const isKnockout =
    /^(playoff|round_of_\d+|quarter_final|semi_final|final)$/.test(event.round);
  const isSecondLeg =
    isKnockout &&
    previous?.seasonId === event.seasonId &&
    previous.round === event.round &&
    previous.homeTeamId === event.awayTeamId &&
    previous.homeScore !== null;
  return isSecondLeg
    ? {
        home: (event.homeScore ?? 0) + previous.awayScore,
        away: (event.awayScore ?? 0) + previous.homeScore,
      }
    : null;
}
