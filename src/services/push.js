import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import once from 'lodash/once';
import { Linking, Platform } from 'react-native';

/**
 * A notification replaces the displayed or scheduled one that has the same `id`.
 * @typedef {{ id: string, channelId: string, title: string, body: string, eventId: string }} Notification
 * @typedef {Notification & { timestamp: number }} Reminder
 * @typedef {{ title: string, body: string, data: Record<string, string> }} PushMessage
 */

const isAuthorized = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const createNativeNotification = ({ id, channelId, title, body, eventId }) => ({
  id,
  title,
  body,
  data: { eventId, channelId },
  // Without `pressAction`, a tap does not open the app.
  android: {
    channelId,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default', threadId: eventId },
});

/** Joins notifee's three sources of taps, and holds a tap until there is a listener. */
function createTapSubscription() {
  let listener = null;
  let pendingEventId = null;

  function reportTap(notification) {
    const eventId = notification?.data?.eventId;
    if (eventId && listener) {
      listener(eventId);
    } else if (eventId) {
      pendingEventId = eventId;
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  // Android can report the launching notification again when the store restarts.
  const reportLaunchTap = once(async () =>
    reportTap((await notifee.getInitialNotification())?.notification),
  );

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return function subscribeToTaps(newListener) {
    listener = newListener;
    if (pendingEventId) {
      listener(pendingEventId);
      pendingEventId = null;
    }
    reportLaunchTap();
    return () => {
      listener = null;
    };
  };
}

/** @param {Reminder} reminder */
async function scheduleReminder(reminder) {
  const { android } = await notifee.getNotificationSettings();
  // Android 14 denies exact alarms by default; an inexact one may fire late.
  const type =
    android?.alarm === AndroidNotificationSetting.ENABLED
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(createNativeNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.timestamp,
    alarmManager: { type },
  });
}

/** @returns {Promise<Reminder[]>} */
async function listReminders() {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.map(
    ({ notification: { id, title, body, data }, trigger }) => ({
      id,
      title,
      body,
      channelId: data.channelId,
      eventId: data.eventId,
      timestamp: Number(trigger.timestamp),
    }),
  );
}

/** Call it from the entry point: notifee requires its background handler before any component. */
export function createPushService() {
  return {
    platform: Platform.OS,
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    // These two are the seam for an APNs and FCM adapter. Without one there are only reminders.
    getToken: async () => null,
    onMessage: () => () => {},
    onTap: createTapSubscription(),
    createChannels: channels =>
      notifee.createChannels(
        channels.map(channel => ({
          ...channel,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        })),
      ),
    displayNotification: notification =>
      notifee.displayNotification(createNativeNotification(notification)),
    scheduleReminder,
    listReminders,
    cancelReminder: id => notifee.cancelTriggerNotification(id),
  };
}
