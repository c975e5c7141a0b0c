import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { signInRequested } from '../src/store/account/slice';
import { selectFavoriteIds } from '../src/store/records/selectors';
import { startStore } from './startStore';

/**
 * Starts a store that uses `server`. A `name` gives it storage of its own, which a later call
 * with that name relaunches from. `dispatch` resolves once the resulting requests have settled.
 */
export async function startDevice(server, { name, ...options } = {}) {
  const ownStorage = name && {
    storage: createAsyncStorage(name),
    keychain: createAsyncStorage(`${name}-keychain`),
  };
  const { store, services, stop } = await startStore({
    routes: server.createRoutes(),
    ...ownStorage,
    ...options,
  });
  return {
    services,
    stop,
    select: selector => selector(store.getState()),
    getTeamIds: () => selectFavoriteIds(store.getState()).team,
    async dispatch(action) {
      store.dispatch(action);
      await jest.advanceTimersByTimeAsync(1);
    },
  };
}

export async function startSignedInDevice(server, options) {
  const device = await startDevice(server, options);
  await device.dispatch(signInRequested('apple'));
  return device;
}

export const getTeamTarget = targetId => ({ targetType: 'team', targetId });
