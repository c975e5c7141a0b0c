import { startStore } from '../../../testing/startStore';
import { searchSaved, selectRecentSearches } from './slice';

async function saveSearches(texts) {
  const { store } = await startStore();
  texts.forEach(text => store.dispatch(searchSaved(text)));
  await jest.advanceTimersByTimeAsync(0);
  return selectRecentSearches(store.getState());
}

test('only the last 10 searches are kept, latest first', async () => {
  expect(await saveSearches([...'abcdefghijk'])).toEqual([...'kjihgfedcb']);
});

test('a search repeated in another spelling moves to the top', async () => {
  expect(await saveSearches(['besiktas', 'inter', 'Beşiktaş '])).toEqual([
    'Beşiktaş',
    'inter',
  ]);
});

test('recent searches survive a relaunch', async () => {
  await saveSearches(['inter']);

  expect(await saveSearches([])).toEqual(['inter']);
});
