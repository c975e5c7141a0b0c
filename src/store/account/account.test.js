import { AxiosError } from 'axios';
import {
  DEFAULT_OPTIONS,
  saveStandInOptions,
} from '../../../dev/standInOptions';
import {
  createAccountServer,
  createFailingRoute,
} from '../../../testing/accountServer';
import {
  getTeamTarget,
  startDevice,
  startSignedInDevice,
} from '../../../testing/startDevice';
import { favoriteAdded } from '../records/favorites';
import { syncRequested } from '../sync/slice';
import {
  deletionRequested,
  selectAccountFailure,
  selectPendingOperation,
  selectUser,
  signInRequested,
  signOutRequested,
} from './slice';

const starArsenal = () => favoriteAdded(getTeamTarget('arsenal'));
const getBearer = device =>
  device.services.api.defaults.headers.common.Authorization;

let server;
beforeEach(() => {
  server = createAccountServer();
});

describe('sign-in', () => {
  test('later requests carry the session token', async () => {
    expect(getBearer(await startSignedInDevice(server))).toBe(
      'Bearer token-of-user-1',
    );
  });

  test('the token is in the keychain and not in storage', async () => {
    const { keychain, storage } = (await startSignedInDevice(server)).services;

    const storedValues = await storage.getMany(await storage.getAllKeys());

    expect(await keychain.getItem('sessionToken')).toBe('token-of-user-1');
    expect(JSON.stringify(storedValues)).not.toContain('token-of-user-1');
  });

  test('the session survives a relaunch', async () => {
    (await startSignedInDevice(server)).stop();

    expect(getBearer(await startDevice(server))).toBe('Bearer token-of-user-1');
  });

  test('a token left in the keychain by a previous install is not used', async () => {
    const firstInstall = await startSignedInDevice(server);
    firstInstall.stop();
    await firstInstall.services.storage.clear();

    expect(getBearer(await startDevice(server))).toBeUndefined();
  });

  test.each([
    [401, 'refused'],
    [429, 'rateLimited'],
    [503, 'unreachable'],
  ])('status %i keeps the guest and reports "%s"', async (status, reason) => {
    const routes = {
      ...server.createRoutes(),
      'POST /auth/apple': createFailingRoute(status),
    };

    const device = await startSignedInDevice(server, { routes });

    expect(device.select(selectUser)).toBeNull();
    expect(device.select(selectAccountFailure)).toEqual({
      operation: 'apple',
      reason,
    });
  });

  test('a timeout is reported as one', async () => {
    const device = await startDevice(server);
    device.services.api.defaults.adapter = () =>
      Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED));

    await device.dispatch(signInRequested('apple'));

    expect(device.select(selectAccountFailure).reason).toBe('timeout');
  });

  test('a cancelled sheet ends the operation with no failure', async () => {
    const device = await startDevice(server);
    await saveStandInOptions(device.services.storage, {
      ...DEFAULT_OPTIONS,
      identityOutcome: 'cancel',
    });

    await device.dispatch(signInRequested('apple'));

    expect(device.select(selectPendingOperation)).toBeNull();
    expect(device.select(selectAccountFailure)).toBeNull();
  });

  test('a sheet that puts the app in the background still signs in', async () => {
    const device = await startDevice(server);
    await saveStandInOptions(device.services.storage, {
      ...DEFAULT_OPTIONS,
      identityOutcome: 'slow',
    });

    await device.dispatch(signInRequested('apple'));
    device.services.deviceMonitor.setForeground(false);
    await jest.advanceTimersByTimeAsync(5000);

    expect(device.select(selectUser)).toEqual(server.user);
  });
});

test('a 401 clears the token and keeps the records', async () => {
  const device = await startSignedInDevice(server);
  await device.dispatch(starArsenal());
  device.services.routes['POST /sync'] = createFailingRoute(401);

  await device.dispatch(syncRequested());

  expect(device.select(selectUser)).toBeNull();
  expect(await device.services.keychain.getItem('sessionToken')).toBeNull();
  expect(device.getTeamIds()).toEqual(['arsenal']);
});

describe('sign-out with an edit that failed to upload', () => {
  let device;
  beforeEach(async () => {
    device = await startSignedInDevice(server);
    device.services.routes['POST /sync'] = createFailingRoute(503);
    await device.dispatch(starArsenal());
  });

  test('uploads the edit, then removes it from the device', async () => {
    Object.assign(device.services.routes, server.createRoutes());

    await device.dispatch(signOutRequested());

    expect(Object.keys(server.favorites)).toEqual(['team:arsenal']);
    expect(device.getTeamIds()).toEqual([]);
    expect(getBearer(device)).toBeUndefined();
  });

  test('stays signed in while the upload still fails', async () => {
    await device.dispatch(signOutRequested());

    expect(device.select(selectUser)).toEqual(server.user);
    expect(device.select(selectAccountFailure).reason).toBe('unsyncedEdits');
  });

  test('proceeds when the user discards the edit', async () => {
    await device.dispatch(signOutRequested({ discardsEdits: true }));

    expect(device.select(selectUser)).toBeNull();
  });
});

describe('account deletion', () => {
  test('returns to a guest with no records', async () => {
    const device = await startSignedInDevice(server);
    await device.dispatch(starArsenal());

    await device.dispatch(deletionRequested());

    expect(device.services.requests).toContain('DELETE /me');
    expect(device.select(selectUser)).toBeNull();
    expect(device.getTeamIds()).toEqual([]);
  });

  test('keeps the session when the server fails', async () => {
    const device = await startSignedInDevice(server);
    device.services.routes['DELETE /me'] = createFailingRoute(503);

    await device.dispatch(deletionRequested());

    expect(device.select(selectUser)).toEqual(server.user);
    expect(device.select(selectAccountFailure).reason).toBe('deletionFailed');
  });
});
