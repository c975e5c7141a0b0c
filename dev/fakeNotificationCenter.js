const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export function createEmitter() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Stands in for notifee and the system's tray where there is none. FakeNotifications draws it. */
export function createFakeNotificationCenter() {
  const changes = createEmitter();
  const taps = createEmitter();
  const scheduled = new Map();
  let displayed = [];

  function dismissNotification(id) {
    displayed = displayed.filter(notification => notification.id !== id);
    changes.emit();
  }

  async function displayNotification(notification) {
    displayed = [
      notification,
      ...displayed.filter(({ id }) => id !== notification.id),
    ];
    changes.emit();
  }

  async function cancelReminder(id) {
    clearTimeout(scheduled.get(id)?.timer);
    scheduled.delete(id);
  }

  async function scheduleReminder(reminder) {
    await cancelReminder(reminder.id);
    const fireReminder = () => {
      scheduled.delete(reminder.id);
      displayNotification(reminder);
    };
    const delayMs = Math.min(
      reminder.timestamp - Date.now(),
      MAX_TIMER_DELAY_MS,
    );
    scheduled.set(reminder.id, {
      reminder,
      timer: setTimeout(fireReminder, delayMs),
    });
  }

  return {
    platform: 'android',
    hasPermission: async () => true,
    requestPermission: async () => true,
    openSettings: async () => {},
    createChannels: async () => {},
    onTap: taps.subscribe,
    displayNotification,
    scheduleReminder,
    cancelReminder,
    listReminders: async () =>
      [...scheduled.values()].map(({ reminder }) => reminder),
    tray: {
      subscribe: changes.subscribe,
      listNotifications: () => displayed,
      dismissNotification,
      tapNotification({ id, eventId }) {
        dismissNotification(id);
        taps.emit(eventId);
      },
    },
  };
}
