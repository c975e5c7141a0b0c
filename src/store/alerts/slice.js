import { createAction, createSlice } from '@reduxjs/toolkit';
import { stateRestored } from '../persistence/actions';

const MAX_MESSAGE_ID_COUNT = 200;

/** Shows the system's permission prompt, if the system still allows one. */
export const permissionRequested = createAction('alerts/permissionRequested');
export const permissionCheckRequested = createAction(
  'alerts/permissionCheckRequested',
);
export const systemSettingsRequested = createAction(
  'alerts/systemSettingsRequested',
);
/** The payload is a {@link import('../../services/push').PushMessage}. */
export const messageReceived = createAction('alerts/messageReceived');
/** The payload is the id of the notification's event. */
export const notificationTapped = createAction('alerts/notificationTapped');

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: {
    // `{ isPermitted, token }`, or null until the system has answered.
    system: null,
    hasRegistrationFailed: false,
    // Events that were deleted on the server but are still in the store.
    missingEventIds: [],
    // What the previous run's reminders were planned from.
    restoredEntities: {},
    stored: {
      // Android does not distinguish "never asked" from "denied".
      wasPermissionRequested: false,
      // `{ id, secret }`, created for the first registration.
      install: null,
      // Whether the server may hold a registration of this install.
      isRegistered: false,
      isServerPushEnabled: true,
      displayedMessageIds: [],
    },
  },
  reducers: {
    systemStateRead(state, { payload: { isPermitted, token, wasRequested } }) {
      state.system = { isPermitted, token };
      state.stored.wasPermissionRequested ||= wasRequested || isPermitted;
    },
    registrationStarted(state, { payload: install }) {
      Object.assign(state.stored, { install, isRegistered: true });
    },
    registrationSucceeded(state, { payload: registration }) {
      state.stored.isServerPushEnabled = registration.isPushEnabled;
      state.hasRegistrationFailed = false;
    },
    registrationFailed(state) {
      state.hasRegistrationFailed = true;
    },
    registrationRemoved(state) {
      state.stored.isRegistered = false;
      state.hasRegistrationFailed = false;
    },
    messageDisplayed({ stored }, { payload: id }) {
      stored.displayedMessageIds = [...stored.displayedMessageIds, id].slice(
        -MAX_MESSAGE_ID_COUNT,
      );
    },
    missingEventsFound(state, { payload: eventIds }) {
      state.missingEventIds.push(...eventIds);
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, action) => {
      Object.assign(state.stored, action.payload.alerts);
      state.restoredEntities = action.payload.reminderEntities ?? {};
    }),
  selectors: {
    selectStoredAlertState: state => state.stored,
    selectSystemState: state => state.system,
    selectIsPermitted: state => state.system?.isPermitted ?? false,
    selectHasRegistrationFailed: state => state.hasRegistrationFailed,
    selectRestoredEntities: state => state.restoredEntities,
    selectMissingEventIds: state => state.missingEventIds,
    /** `granted`, `denied` or `undetermined`. */
    selectPermission(state) {
      if (state.system?.isPermitted) {
        return 'granted';
      }
      return state.system && state.stored.wasPermissionRequested
        ? 'denied'
        : 'undetermined';
    },
    /** Whether a push can reach this device. Reminders do not need one. */
    selectCanReceivePushes: state =>
      Boolean(state.system?.token) && state.stored.isServerPushEnabled,
  },
});

export const {
  systemStateRead,
  registrationStarted,
  registrationSucceeded,
  registrationFailed,
  registrationRemoved,
  messageDisplayed,
  missingEventsFound,
} = alertsSlice.actions;
export const {
  selectStoredAlertState,
  selectSystemState,
  selectIsPermitted,
  selectHasRegistrationFailed,
  selectRestoredEntities,
  selectMissingEventIds,
  selectPermission,
  selectCanReceivePushes,
} = alertsSlice.selectors;
