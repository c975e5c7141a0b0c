import { createQuery } from './query';

/** Answers with {@link import('./schema').components['schemas']['TeamList']}. */
export const createSuggestedTeamsQuery = sportId =>
  createQuery('/teams', { sport: sportId });
