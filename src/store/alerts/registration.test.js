import {
  choosePushOutcome,
  createAlertRoutes,
  dispatchAndSettle,
  startPermittedStore,
} from '../../../testing/alerts';
import { startStore } from '../../../testing/startStore';
import { signedIn } from '../account/slice';
import { connectivityChanged, foregroundChanged } from '../device/slice';
import { favoriteAdded } from '../records/favorites';
import { settingsChanged } from '../records/settings';
import {
  permissionRequested,
  selectCanReceivePushes,
  selectPermission,
} from './slice';

const followTeam = () =>
  favoriteAdded({ targetType: 'team', targetId: 'galatasaray' });

let registrations;
let routes;

beforeEach(() => {
  registrations = [];
  routes = createAlertRoutes({ registrations });
});

test('without the permission, nothing leaves the device', async () => {
  const { store, services } = await startStore({ routes });

  await dispatchAndSettle(store, followTeam());

  expect(services.requests.filter(name => name in routes)).toEqual([]);
});

test('a guest registers its teams but not its leagues', async () => {
  const { store } = await startPermittedStore({ routes });

  await dispatchAndSettle(
    store,
    followTeam(),
    favoriteAdded({ targetType: 'competition', targetId: 'super-lig' }),
  );

  expect(registrations.at(-1).rules).toEqual({
    followedTeamIds: ['galatasaray'],
    preferences: [],
  });
});

test('signing in registers again, without rules', async () => {
  const { store } = await startPermittedStore({ routes });

  await dispatchAndSettle(store, signedIn({ id: 'user' }));

  expect(registrations.map(body => 'rules' in body)).toEqual([true, false]);
});

test('a change of language is registered', async () => {
  const { store } = await startPermittedStore({ routes });

  await dispatchAndSettle(store, settingsChanged({ language: 'tr' }));

  expect(registrations.at(-1).language).toBe('tr');
});

test('an unrelated setting causes no request', async () => {
  const { store } = await startPermittedStore({ routes });

  await dispatchAndSettle(store, settingsChanged({ theme: 'dark' }));

  expect(registrations).toHaveLength(1);
});

test('a relaunch keeps the install id and the token', async () => {
  (await startPermittedStore({ routes })).stop();

  await startStore({ routes });

  expect(registrations).toEqual([registrations[0], registrations[0]]);
});

test('an offline edit is registered on reconnection', async () => {
  const { store } = await startPermittedStore({ routes });
  await dispatchAndSettle(store, connectivityChanged(false), followTeam());

  await dispatchAndSettle(store, connectivityChanged(true));

  expect(registrations.map(body => body.rules.followedTeamIds)).toEqual([
    [],
    ['galatasaray'],
  ]);
});

test('a failed registration is retried', async () => {
  const { services } = await startPermittedStore({ routes: {} });

  Object.assign(services.routes, routes);
  await jest.advanceTimersByTimeAsync(3000);

  expect(registrations).toHaveLength(1);
});

test('a permission revoked in the background unregisters the install', async () => {
  const { store, services } = await startPermittedStore({ routes });
  await choosePushOutcome(services, 'deny');

  await dispatchAndSettle(store, foregroundChanged(true));

  expect(services.requests).toContain(
    `DELETE /devices/${registrations[0].installId}`,
  );
});

test('a denial is remembered after a relaunch', async () => {
  const firstRun = await startStore({ routes });
  await choosePushOutcome(firstRun.services, 'deny');
  await dispatchAndSettle(firstRun.store, permissionRequested());
  firstRun.stop();

  const { store } = await startStore({ routes });

  expect(selectPermission(store.getState())).toBe('denied');
});

test('a server without a gateway means that pushes are unavailable', async () => {
  const { store } = await startPermittedStore({
    routes: createAlertRoutes({ isPushEnabled: false }),
  });

  expect(selectCanReceivePushes(store.getState())).toBe(false);
});
