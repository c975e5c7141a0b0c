import { createQuery, EVENT_LISTS } from './query';

/** @typedef {import('./schema').components['schemas']['SeasonSummary']} Season */
/** @typedef {import('./schema').components['schemas']['StandingRow']} StandingRow */
/** @typedef {import('./schema').components['schemas']['BracketTie']} BracketTie */

const SEASON_VIEW_LISTS = {
  standings: ['rows', 'teams'],
  fixtures: [...EVENT_LISTS, 'rounds'],
  bracket: [...EVENT_LISTS, 'ties'],
};

/** Answers with {@link import('./schema').components['schemas']['CompetitionDetail']}. */
export const createCompetitionQuery = competitionId =>
  createQuery(`/competitions/${competitionId}`, [...EVENT_LISTS, 'seasons']);

/**
 * @param {Season} season
 * @param {'standings' | 'fixtures' | 'bracket'} view
 */
export const createSeasonQuery = (season, view) =>
  createQuery(
    `/competitions/${season.competitionId}/seasons/${season.id}/${view}`,
    SEASON_VIEW_LISTS[view],
  );

/** Answers with {@link import('./schema').components['schemas']['TeamDetail']}. */
export const createTeamQuery = teamId =>
  createQuery(`/teams/${teamId}`, [
    ...EVENT_LISTS,
    'upcomingEventIds',
    'recentEventIds',
  ]);

/** Each sport's "Diğer" holds unrelated schedule-only events; it is not a league to follow. */
export const isNamedCompetition = competition =>
  !competition.id.startsWith('other-');
