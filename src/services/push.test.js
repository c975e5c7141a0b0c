import notifee, { EventType } from '@notifee/react-native';
import { createPushService } from './push';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = { data: { eventId: 'derby' } };
const REMINDER = {
  id: 'reminder-derby',
  channelId: 'reminder',
  title: '21:00 · Galatasaray – Fenerbahçe',
  body: '15 dk sonra',
  eventId: 'derby',
  timestamp: Date.parse('2027-01-17T17:45:00Z'),
};

const emitEvent = (subscribe, type) =>
  subscribe.mock.lastCall[0]({ type, detail: { notification: NOTIFICATION } });

async function listenForTaps(push) {
  const listener = jest.fn();
  push.onTap(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

test.each([
  ['a tap', EventType.PRESS, [['derby']]],
  ['a dismissal', EventType.DISMISSED, []],
])(
  '%s in the foreground reaches the listener only if it is a tap',
  async (_name, type, expectedCalls) => {
    const listener = await listenForTaps(createPushService());

    await emitEvent(notifee.onForegroundEvent, type);

    expect(listener.mock.calls).toEqual(expectedCalls);
  },
);

test('a background tap waits for the listener', async () => {
  const push = createPushService();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  expect(await listenForTaps(push)).toHaveBeenCalledWith('derby');
});

test('the notification that launched the app is reported', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });

  expect(await listenForTaps(createPushService())).toHaveBeenCalledWith(
    'derby',
  );
});

test('a scheduled reminder is listed unchanged', async () => {
  const push = createPushService();
  await push.scheduleReminder(REMINDER);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  notifee.getTriggerNotifications.mockResolvedValue([
    { notification, trigger },
  ]);

  expect(await push.listReminders()).toEqual([REMINDER]);
});
