import {
  choosePushOutcome,
  createAlertRoutes,
  dispatchAndSettle,
  startPermittedStore,
} from '../../../testing/alerts';
import { createBroadcast, createEvent } from '../../../testing/fixtures';
import { startStore } from '../../../testing/startStore';
import { MINUTE_MS } from '../../utils/dates';
import { foregroundChanged } from '../device/slice';
import { alertPreferenceChanged } from '../records/alertPreferences';
import { favoriteAdded, favoriteRemoved } from '../records/favorites';
import { settingsChanged } from '../records/settings';

const TEAM = { targetType: 'team', targetId: 'galatasaray' };
const DERBY = createEvent({ broadcasts: [createBroadcast()] });

async function followTeam(events = [DERBY]) {
  const app = await startPermittedStore({
    routes: createAlertRoutes({ events }),
  });
  await dispatchAndSettle(
    app.store,
    settingsChanged({ language: 'tr' }),
    favoriteAdded(TEAM),
  );
  return app;
}

async function returnToApp({ store, services }, events) {
  Object.assign(services.routes, createAlertRoutes({ events }));
  await dispatchAndSettle(
    store,
    foregroundChanged(false),
    foregroundChanged(true),
  );
}

const listReminders = ({ services }) => services.push.listReminders();

test('a followed match is announced 15 minutes ahead, with its channel', async () => {
  expect(await listReminders(await followTeam())).toMatchObject([
    {
      title: '21:00 · Galatasaray – Fenerbahçe',
      body: '15 dk sonra · beIN SPORTS 1',
      eventId: 'derby',
      timestamp: Date.parse('2027-01-17T17:45:00Z'),
    },
  ]);
});

test.each([
  [
    'start time',
    { startAt: '2027-01-18T18:00:00Z' },
    { timestamp: Date.parse('2027-01-18T17:45:00Z') },
  ],
  [
    'channel',
    {
      broadcasts: [createBroadcast({ channelId: 'trt-1', isConfirmed: false })],
    },
    { body: '15 dk sonra · TRT 1 (kanal kesinleşmedi)' },
  ],
])('a new %s reschedules the reminder', async (_name, fields, expected) => {
  const app = await followTeam();

  await returnToApp(app, [{ ...DERBY, ...fields, revision: 2 }]);

  expect(await listReminders(app)).toMatchObject([expected]);
});

test.each([
  ['is postponed', [{ ...DERBY, revision: 2, status: 'postponed' }]],
  [
    'loses its confirmed time',
    [{ ...DERBY, revision: 2, isStartTimeConfirmed: false }],
  ],
  [
    'moves to within 15 minutes',
    [{ ...DERBY, revision: 2, startAt: '2027-01-17T17:10:00Z' }],
  ],
  ['is deleted', []],
])('a match that %s has no reminder', async (_name, events) => {
  const app = await followTeam();

  await returnToApp(app, events);

  expect(await listReminders(app)).toEqual([]);
});

test.each([
  ['unfollowing the team', favoriteRemoved(TEAM)],
  [
    'turning the start alert off',
    alertPreferenceChanged({
      scope: 'event',
      targetId: 'derby',
      flags: { kickoff: false },
    }),
  ],
])('%s cancels the reminder', async (_name, action) => {
  const app = await followTeam();

  await dispatchAndSettle(app.store, action);

  expect(await listReminders(app)).toEqual([]);
});

test('a reminder needs no push token', async () => {
  const app = await followTeam();
  await choosePushOutcome(app.services, 'noToken');

  await returnToApp(app, [DERBY]);

  expect(await listReminders(app)).toHaveLength(1);
});

test('an offline relaunch keeps the reminders', async () => {
  const { services, stop } = await followTeam();
  stop();

  const app = await startStore({ isOnline: false, push: services.push });

  expect(await listReminders(app)).toHaveLength(1);
});

test('only the earliest 50 matches are scheduled', async () => {
  const events = Array.from({ length: 51 }, (_, index) =>
    createEvent({
      id: `match-${index}`,
      startAt: new Date(Date.now() + (200 - index) * MINUTE_MS).toISOString(),
    }),
  );

  const eventIds = (await listReminders(await followTeam(events))).map(
    reminder => reminder.eventId,
  );

  expect(eventIds).toEqual(
    events
      .slice(1)
      .map(event => event.id)
      .reverse(),
  );
});

test('a reminder that has fired is not scheduled again', async () => {
  const app = await followTeam();
  await jest.advanceTimersByTimeAsync(46 * MINUTE_MS);

  await returnToApp(app, [{ ...DERBY, revision: 2, broadcasts: [] }]);

  expect(app.services.push.tray.listNotifications()).toMatchObject([
    { body: '15 dk sonra · beIN SPORTS 1' },
  ]);
});
