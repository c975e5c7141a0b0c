import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { choosePushOutcome, createAlertRoutes } from '../../../testing/alerts';
import { createEvent } from '../../../testing/fixtures';
import { createEventDetail } from '../../../testing/liveFixtures';
import {
  openScreen,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/services';

const FOLLOWED = {
  favorites: {
    'team:galatasaray': {
      targetType: 'team',
      targetId: 'galatasaray',
      sortIndex: 0,
      updatedAt: '2027-01-01T00:00:00Z',
    },
  },
};

async function openSheet({ eventFields, pushOutcome = 'grant', stored } = {}) {
  const event = createEvent(eventFields);
  const routes = {
    ...createAlertRoutes({ events: [event] }),
    'GET /events/derby': createEventDetail(event),
  };
  const services = await renderApp({ routes, stored });
  await choosePushOutcome(services, pushOutcome);
  await openScreen('MatchDetail', { eventId: event.id });
  await pressControl('button', /^Alerts off/);
  return services;
}

const listSwitches = checked =>
  screen
    .queryAllByRole('switch', { checked })
    .map(row => row.props.accessibilityLabel);

test('a followed match shows its inherited types', async () => {
  await openSheet({ stored: FOLLOWED });

  expect(listSwitches(true)).toEqual([
    'Alerts for this match',
    'Match start, Default setting',
    'Goal, Default setting',
    'Half-time, Default setting',
    'Full-time, Default setting',
  ]);
});

test('volleyball offers sets instead of goals', async () => {
  await openSheet({ eventFields: { sportId: 'volleyball' } });

  expect(listSwitches(false)).toEqual([
    'Alerts for this match',
    'Match start',
    'End of set',
    'Full-time',
  ]);
});

test('a changed type is marked as overridden', async () => {
  await openSheet({ stored: FOLLOWED });

  await pressControl('switch', /^Goal/);

  expect(listSwitches(false)).toEqual(['Goal, Set for this match']);
});

test('resetting restores the inherited types', async () => {
  await openSheet({ stored: FOLLOWED });
  await pressControl('switch', /^Goal/);

  await pressControl('button', 'Reset custom settings');

  expect(listSwitches(false)).toEqual([]);
});

test('one type of an unfollowed match turns on alone', async () => {
  await openSheet();

  await pressControl('switch', 'Goal');

  expect(listSwitches(true)).toEqual([
    'Alerts for this match',
    'Goal, Set for this match',
  ]);
});

test('the main switch mutes a followed match', async () => {
  await openSheet({ stored: FOLLOWED });

  await pressControl('switch', 'Alerts for this match');

  expect(listSwitches(true)).toEqual([]);
});

test.each([
  ['without a push token', { pushOutcome: 'noToken' }],
  ['for a schedule-only event', { eventFields: { isScheduleOnly: true } }],
])('%s, only the reminder is offered', async (_name, options) => {
  await openSheet({ ...options, stored: FOLLOWED });

  expect(listSwitches()).toEqual([
    'Reminder, 15 min before the start, with the channel',
  ]);
});

test('after a denial, the sheet offers system settings instead of switches', async () => {
  await openSheet({ pushOutcome: 'deny', stored: FOLLOWED });

  expect(
    screen.getByRole('button', { name: 'Open system settings' }),
  ).toBeOnTheScreen();
  expect(listSwitches()).toEqual([]);
});

test('a notification that launches the app opens its match', async () => {
  const onTap = listener => {
    listener('derby');
    return () => {};
  };

  await renderApp({ push: { ...createTestServices().push, onTap } });

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'MatchDetail',
    params: { eventId: 'derby' },
  });
});

test('offline, the sheet says that changes wait for a connection', async () => {
  const { deviceMonitor } = await openSheet();

  await act(async () => deviceMonitor.setOnline(false));

  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});
