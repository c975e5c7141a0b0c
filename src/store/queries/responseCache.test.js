import { EVENT_LISTS } from '../../api/query';
import { createEventList } from '../../../testing/fixtures';
import { createTestServices } from '../../../testing/services';
import { readCachedResponse, writeCachedResponse } from './responseCache';

async function writeEntries(entryCount, response = {}) {
  const { cacheStorage } = createTestServices();
  for (let index = 0; index < entryCount; index += 1) {
    await writeCachedResponse(cacheStorage, {
      key: `entry-${index}`,
      response,
      fetchedAt: index,
    });
  }
  return cacheStorage;
}

test('the oldest entry is evicted past 120 entries', async () => {
  const storage = await writeEntries(121);

  expect(await readCachedResponse(storage, 'entry-0')).toBeNull();
  expect(await readCachedResponse(storage, 'entry-1')).toMatchObject({
    fetchedAt: 1,
  });
});

test('the oldest entry is evicted past the total size', async () => {
  const storage = await writeEntries(7, { text: 'x'.repeat(800_000) });

  expect(await readCachedResponse(storage, 'entry-0')).toBeNull();
});

test('a corrupt entry is a cache miss', async () => {
  const storage = await writeEntries(1);

  await storage.setItem('entry-0', '{"version":1,"resp');

  expect(await readCachedResponse(storage, 'entry-0')).toBeNull();
});

test.each([
  ['an HTML page', '<html></html>'],
  ['a response without its lists', { nextDates: {} }],
  [
    'an event without its fields',
    { ...createEventList([]), events: [{ id: 'derby' }] },
  ],
  ['a null team', { ...createEventList([]), teams: [null] }],
])('an entry that holds %s is a cache miss', async (_content, response) => {
  const storage = await writeEntries(1, response);

  expect(await readCachedResponse(storage, 'entry-0', EVENT_LISTS)).toBeNull();
});
