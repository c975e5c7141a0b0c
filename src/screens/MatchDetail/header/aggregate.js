const KNOCKOUT_ROUND_PATTERN =
  /^(playoff|round_of_\d+|quarter_final|semi_final|final)$/;

/** Whether `meeting`, an earlier result between the same sides, opened the tie of `event`. */
export const isFirstLegOf = (event, meeting) =>
  KNOCKOUT_ROUND_PATTERN.test(event.round) &&
  meeting.seasonId === event.seasonId &&
  meeting.round === event.round &&
  meeting.homeTeamId === event.awayTeamId &&
  meeting.homeScore !== null;

export const getAggregate = (secondLeg, firstLeg) => ({
  home: (secondLeg.homeScore ?? 0) + firstLeg.awayScore,
  away: (secondLeg.awayScore ?? 0) + firstLeg.homeScore,
});
