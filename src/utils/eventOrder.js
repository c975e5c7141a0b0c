import sortBy from 'lodash/sortBy';

/** By start time; events with an unconfirmed time come last. */
export const sortByStartTime = events =>
  sortBy(events, [
    event => !event.isStartTimeConfirmed,
    event => Date.parse(event.startAt),
  ]);

/** `favoriteIds` is the result of `selectFavoriteIds`. */
export const isFavoriteEvent = (event, favoriteIds) =>
  favoriteIds.competition.includes(event.competitionId) ||
  [
    event.homeTeamId,
    event.awayTeamId,
    ...event.leaders.map(leader => leader.teamId),
  ].some(id => favoriteIds.team.includes(id));
