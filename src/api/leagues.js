import { createQuery } from './query';

/** @typedef {import('./schema').components['schemas']['SeasonSummary']} Season */
/** @typedef {import('./schema').components['schemas']['StandingRow']} StandingRow */
/** @typedef {import('./schema').components['schemas']['BracketTie']} BracketTie */

/** Answers with {@link import('./schema').components['schemas']['CompetitionDetail']}. */
export const createCompetitionQuery = competitionId =>
  createQuery(`/competitions/${competitionId}`);

/**
 * @param {Season} season
 * @param {'standings' | 'fixtures' | 'bracket'} view
 */
export const createSeasonQuery = (season, view) =>
  createQuery(
    `/competitions/${season.competitionId}/seasons/${season.id}/${view}`,
  );

/** Answers with {@link import('./schema').components['schemas']['TeamDetail']}. */
export const createTeamQuery = teamId => createQuery(`/teams/${teamId}`);

/** Each sport's "Diğer" holds unrelated schedule-only events; it is not a league to follow. */
export const isNamedCompetition = competition =>
  !competition.id.startsWith('other-');
