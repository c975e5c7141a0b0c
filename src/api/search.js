import { createQuery } from './query';

/** Answers with {@link import('./schema').components['schemas']['SearchResults']}. */
export const createSearchQuery = text =>
  createQuery('/search', ['teams', 'competitions'], { q: text });

/** Answers with {@link import('./schema').components['schemas']['TeamList']}. */
export const createSuggestedTeamsQuery = sportId =>
  createQuery('/teams', ['teams'], sportId ? { sport: sportId } : {});
