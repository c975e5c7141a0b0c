import {
  displayMessages,
  maintainChannels,
  openTappedEvents,
} from './notifications';
import { watchPermission, watchSettingsRequests } from './permission';
import { maintainRegistration } from './registration';
import { selectReminderEntities } from './reminderPlan';
import { refreshReminderEvents, scheduleReminders } from './reminders';
import { alertsSlice, selectStoredAlertState } from './slice';

export const alertsDomain = {
  reducers: { alerts: alertsSlice.reducer },
  sagas: [
    watchPermission,
    watchSettingsRequests,
    maintainChannels,
    maintainRegistration,
    displayMessages,
    openTappedEvents,
    refreshReminderEvents,
    scheduleReminders,
  ],
  persistence: [
    {
      key: 'alerts',
      version: 1,
      select: selectStoredAlertState,
      isValid: data => Array.isArray(data.displayedMessageIds),
    },
    {
      key: 'reminderEntities',
      version: 1,
      select: selectReminderEntities,
      isValid: data =>
        [data.events, data.teams, data.competitions, data.channels].every(
          Array.isArray,
        ),
    },
  ],
};
