import sumBy from 'lodash/sumBy';
import { normalizeResponse } from './normalize';

const INDEX_KEY = 'index';
/** Raise it when a response's shape changes incompatibly: other versions are cache misses. */
const CACHE_VERSION = 1;
const MAX_ENTRY_COUNT = 120;
/** In characters, nearly all of one byte. Android cannot read a stored value above 2 MB. */
const MAX_ENTRY_LENGTH = 1_500_000;
const MAX_TOTAL_LENGTH = 5_000_000;

async function readIndex(storage) {
  try {
    const text = await storage.getItem(INDEX_KEY);
    return JSON.parse(text ?? '[]').filter(item => item.length > 0);
  } catch {
    // Entries that no index lists would never be evicted.
    await clearResponseCache(storage);
    return [];
  }
}

/** Returns `{ entities, data, fetchedAt }`, or null for a missing, corrupt or misshapen entry. */
export async function readCachedResponse(storage, key, requiredLists) {
  try {
    const { version, response, fetchedAt } = JSON.parse(
      await storage.getItem(key),
    );
    return version === CACHE_VERSION
      ? { ...normalizeResponse(response, requiredLists), fetchedAt }
      : null;
  } catch {
    return null;
  }
}

export async function readAllCachedResponses(storage) {
  const index = await readIndex(storage);
  const entries = await Promise.all(
    index.map(item => readCachedResponse(storage, item.key)),
  );
  return entries.filter(Boolean);
}

/** Never rejects: storage that cannot be cleared cannot be read either. */
export const clearResponseCache = storage => storage.clear().catch(() => {});

/** Stores a response and evicts the least recently written ones. Calls must not overlap. */
export async function writeCachedResponse(
  storage,
  { key, response, fetchedAt },
) {
  const text = JSON.stringify({ version: CACHE_VERSION, response, fetchedAt });
  if (text.length > MAX_ENTRY_LENGTH) {
    return;
  }
  const index = (await readIndex(storage)).filter(item => item.key !== key);
  index.push({ key, length: text.length });
  const evictedKeys = [];
  while (
    index.length > MAX_ENTRY_COUNT ||
    sumBy(index, 'length') > MAX_TOTAL_LENGTH
  ) {
    evictedKeys.push(index.shift().key);
  }
  await storage.removeMany(evictedKeys);
  await storage.setMany({ [INDEX_KEY]: JSON.stringify(index), [key]: text });
}
