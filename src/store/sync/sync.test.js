import times from 'lodash/times';
import {
  createAccountServer,
  createFailingRoute,
} from '../../../testing/accountServer';
import {
  getTeamTarget,
  startDevice,
  startSignedInDevice,
} from '../../../testing/startDevice';
import { signInRequested } from '../account/slice';
import { selectTeams } from '../entities/selectors';
import { alertPreferenceChanged } from '../records/alertPreferences';
import {
  favoriteAdded,
  favoriteRemoved,
  favoritesReordered,
} from '../records/favorites';
import { selectSettings } from '../records/selectors';
import { settingsChanged } from '../records/settings';
import { selectQueue, syncRequested } from './slice';

const starTeam = teamId => favoriteAdded(getTeamTarget(teamId));
const removeTeam = teamId => favoriteRemoved(getTeamTarget(teamId));
const startSecondDevice = () => startSignedInDevice(server, { name: 'second' });

let server;
beforeEach(() => {
  server = createAccountServer();
});

describe('a guest who signs in', () => {
  let guest;
  beforeEach(async () => {
    guest = await startDevice(server);
  });

  test('has sent nothing before', async () => {
    await guest.dispatch(starTeam('arsenal'));

    expect(server.syncRequests).toEqual([]);
  });

  test("keeps the device's favourites and gains the account's", async () => {
    await (await startSecondDevice()).dispatch(starTeam('liverpool'));
    await guest.dispatch(starTeam('arsenal'));

    await guest.dispatch(signInRequested('apple'));

    expect(guest.getTeamIds()).toEqual(['arsenal', 'liverpool']);
    expect(guest.select(selectTeams).liverpool.name).toBe('Liverpool');
  });

  test("does not remove the account's favourite with a guest's tombstone", async () => {
    await (await startSecondDevice()).dispatch(starTeam('arsenal'));
    await guest.dispatch(starTeam('arsenal'));
    await guest.dispatch(removeTeam('arsenal'));

    await guest.dispatch(signInRequested('apple'));

    expect(guest.getTeamIds()).toEqual(['arsenal']);
  });

  test('overwrites only the settings that the guest changed', async () => {
    await (
      await startSecondDevice()
    ).dispatch(settingsChanged({ theme: 'dark' }));
    await guest.dispatch(settingsChanged({ sportIds: ['tennis'] }));

    await guest.dispatch(signInRequested('apple'));

    expect(guest.select(selectSettings)).toMatchObject({
      theme: 'dark',
      sportIds: ['tennis'],
    });
  });

  test('keeps every favourite of a merge past the limit, and can add no more', async () => {
    const secondDevice = await startSecondDevice();
    for (const index of times(30)) {
      await secondDevice.dispatch(starTeam(`account-${index}`));
      await guest.dispatch(starTeam(`guest-${index}`));
    }

    await guest.dispatch(signInRequested('apple'));
    await guest.dispatch(starTeam('arsenal'));

    expect(guest.getTeamIds()).toHaveLength(60);
  });

  test('uploads more than 500 records in several requests', async () => {
    for (const index of times(501)) {
      await guest.dispatch(
        alertPreferenceChanged({
          scope: 'event',
          targetId: `event-${index}`,
          flags: { goal: true },
        }),
      );
    }

    await guest.dispatch(signInRequested('apple'));

    expect(
      server.syncRequests.map(request => request.alertPreferences.length),
    ).toEqual([500, 1]);
  });
});

describe('a signed-in device', () => {
  let device;
  beforeEach(async () => {
    device = await startSignedInDevice(server);
  });

  test("receives another device's edit within a minute", async () => {
    await (await startSecondDevice()).dispatch(starTeam('arsenal'));

    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.getTeamIds()).toEqual(['arsenal']);
  });

  test('sends nothing in the background', async () => {
    device.services.deviceMonitor.setForeground(false);

    await jest.advanceTimersByTimeAsync(300_000);

    expect(server.syncRequests).toHaveLength(1);
  });

  test('uploads an offline edit after a relaunch', async () => {
    device.services.deviceMonitor.setOnline(false);
    await device.dispatch(starTeam('arsenal'));
    device.stop();

    const relaunched = await startDevice(server);

    expect(Object.keys(server.favorites)).toEqual(['team:arsenal']);
    expect(relaunched.select(selectQueue)).toEqual([]);
  });

  test('retries a failed upload', async () => {
    device.services.routes['POST /sync'] = createFailingRoute(503);
    await device.dispatch(starTeam('arsenal'));
    Object.assign(device.services.routes, server.createRoutes());

    await jest.advanceTimersByTimeAsync(2000);

    expect(Object.keys(server.favorites)).toEqual(['team:arsenal']);
  });

  test('keeps an edit made while a request is in flight', async () => {
    const respond = server.createRoutes()['POST /sync'];
    device.services.routes['POST /sync'] = request =>
      new Promise(resolve => setTimeout(resolve, 1000, respond(request)));
    await device.dispatch(starTeam('arsenal'));
    await device.dispatch(removeTeam('arsenal'));

    await jest.advanceTimersByTimeAsync(1000);

    expect(device.getTeamIds()).toEqual([]);
  });

  test('passes its order of favourites to another device', async () => {
    await device.dispatch(starTeam('arsenal'));
    await device.dispatch(starTeam('liverpool'));

    await device.dispatch(
      favoritesReordered({
        targetType: 'team',
        targetIds: ['liverpool', 'arsenal'],
      }),
    );

    expect((await startSecondDevice()).getTeamIds()).toEqual([
      'liverpool',
      'arsenal',
    ]);
  });

  test('removes a favourite even when its clock has gone back', async () => {
    await device.dispatch(starTeam('arsenal'));
    jest.setSystemTime(Date.now() - 3_600_000);

    await device.dispatch(removeTeam('arsenal'));

    expect(device.getTeamIds()).toEqual([]);
  });

  test('drops a favourite whose tombstone the server has purged', async () => {
    await device.dispatch(starTeam('arsenal'));
    device.stop();
    server.favorites = {};

    expect((await startDevice(server)).getTeamIds()).toEqual([]);
  });
});

describe('after a 401 that left an edit queued', () => {
  let device;
  beforeEach(async () => {
    device = await startSignedInDevice(server);
    device.services.routes['POST /sync'] = createFailingRoute(401);
    await device.dispatch(starTeam('arsenal'));
    await device.dispatch(starTeam('liverpool'));
  });

  test("the same user uploads that edit and the guest's", async () => {
    Object.assign(device.services.routes, server.createRoutes());

    await device.dispatch(signInRequested('apple'));

    expect(Object.keys(server.favorites)).toEqual([
      'team:arsenal',
      'team:liverpool',
    ]);
  });

  test("another user uploads only the guest's", async () => {
    const otherServer = createAccountServer({ id: 'user-2' });
    Object.assign(device.services.routes, otherServer.createRoutes());

    await device.dispatch(signInRequested('apple'));
    await device.dispatch(syncRequested());

    expect(Object.keys(otherServer.favorites)).toEqual(['team:liverpool']);
    expect(device.getTeamIds()).toEqual(['liverpool']);
  });
});
