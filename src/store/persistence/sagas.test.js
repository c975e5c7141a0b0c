import { createTestServices } from '../../../testing/services';
import { startStore } from '../../../testing/startStore';
import { favoriteAdded } from '../records/favorites';
import { selectFavoriteIds } from '../records/selectors';
import { settingsChanged } from '../records/settings';

async function storeUserData() {
  const { store, services, stop } = await startStore();
  store.dispatch(
    favoriteAdded({ targetType: 'team', targetId: 'galatasaray' }),
  );
  store.dispatch(settingsChanged({ theme: 'dark' }));
  await jest.advanceTimersByTimeAsync(0);
  stop();
  return services;
}

const listFavoriteTeams = store => selectFavoriteIds(store.getState()).team;

test('favourites and settings survive a relaunch', async () => {
  await storeUserData();

  const { store } = await startStore();

  expect([listFavoriteTeams(store), store.getState().settings.theme]).toEqual([
    ['galatasaray'],
    'dark',
  ]);
});

test('a corrupt cache does not cost the favourites', async () => {
  const { cacheStorage } = await storeUserData();
  await cacheStorage.setMany({ index: '[{', '/health?': '[{' });

  const { store } = await startStore();

  expect(listFavoriteTeams(store)).toEqual(['galatasaray']);
});

test('one unreadable entry does not cost the others', async () => {
  const { storage } = await storeUserData();
  await storage.setItem('settings', '{"version":1,"data":7}');

  const { store } = await startStore();

  expect(listFavoriteTeams(store)).toEqual(['galatasaray']);
});

test('an unreadable entry is kept under another key', async () => {
  const { storage } = createTestServices();
  await storage.setItem('favorites', '{"version":99}');

  await startStore();

  expect(await storage.getItem('favorites.unreadable')).toBe('{"version":99}');
});

test('nothing is written over storage that could not be read', async () => {
  const storage = {
    getMany: () => Promise.reject(new Error('I/O error')),
    getItem: async () => null,
    setItem: jest.fn(),
  };
  const { store } = await startStore({ storage });

  store.dispatch(settingsChanged({ theme: 'dark' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.setItem).not.toHaveBeenCalledWith(
    'settings',
    expect.anything(),
  );
});
