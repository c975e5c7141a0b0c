import { DEFAULT_OPTIONS, saveStandInOptions } from '../dev/standInOptions';
import { permissionRequested } from '../src/store/alerts/slice';
import { createEventList, validateFixture } from './fixtures';
import { startStore } from './startStore';

export const choosePushOutcome = (services, pushOutcome) =>
  saveStandInOptions(services.storage, { ...DEFAULT_OPTIONS, pushOutcome });

/** The alert routes of a server that has `events`. `registrations` collects the posted bodies. */
export function createAlertRoutes({
  events = [],
  registrations = [],
  isPushEnabled = true,
} = {}) {
  return {
    'POST /devices': request => {
      const body = validateFixture('DeviceRequest', JSON.parse(request.data));
      registrations.push(body);
      const { installId, platform, language } = body;
      const updatedAt = new Date().toISOString();
      return validateFixture('DeviceRegistration', {
        installId,
        platform,
        language,
        updatedAt,
        userId: null,
        isPushEnabled,
      });
    },
    'POST /reminders/events': () => createEventList(events),
  };
}

export async function dispatchAndSettle(store, ...actions) {
  actions.forEach(store.dispatch);
  await jest.advanceTimersByTimeAsync(1000);
}

/** Starts the store and grants the notification permission. */
export async function startPermittedStore(options) {
  const app = await startStore(options);
  await dispatchAndSettle(app.store, permissionRequested());
  return app;
}
