/**
 * A public read. `key` identifies it in the store and in the offline cache. A response that
 * lacks one of the arrays in `requiredLists` is refused.
 *
 * @typedef {object} Query
 * @property {string} key
 * @property {string} path
 * @property {Record<string, string>} params
 * @property {string[]} requiredLists
 */

/** The arrays of every response that lists events. */
export const EVENT_LISTS = ['events', 'teams', 'competitions', 'channels'];

/** @returns {Query} */
export function createQuery(path, requiredLists, params = {}) {
  const pairs = Object.entries(params).map(pair => pair.join('='));
  return { key: `${path}?${pairs.join('&')}`, path, params, requiredLists };
}
