import { createQuery } from './query';

/** @typedef {import('./schema').components['schemas']['TeamSummary']} Team */
/** @typedef {import('./schema').components['schemas']['CompetitionSummary']} Competition */
/** @typedef {import('./schema').components['schemas']['ChannelSummary']} Channel */

export const CHANNELS_QUERY = createQuery('/channels', ['channels']);
export const COMPETITIONS_QUERY = createQuery('/competitions', [
  'competitions',
]);

/** Answers with {@link import('./schema').components['schemas']['Health']}. */
export const HEALTH_QUERY = createQuery('/health', []);
