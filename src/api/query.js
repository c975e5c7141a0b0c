/**
 * A public read. `key` identifies it in the store and in the offline cache.
 * @typedef {{ key: string, path: string, params: Record<string, string> }} Query
 */

/** @returns {Query} */
export function createQuery(path, params = {}) {
  const pairs = Object.entries(params).map(pair => pair.join('='));
  return { key: `${path}?${pairs.join('&')}`, path, params };
}
