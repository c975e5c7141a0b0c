import { createSelector } from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { call, delay, getContext, put, race, select } from 'redux-saga/effects';
import { v4 as createUuid } from 'uuid';
import { registerDevice, unregisterDevice } from '../../api/devices';
import { callAuthorized } from '../account/session';
import { selectIsSessionRestored, selectSessionUserId } from '../account/slice';
import { selectIsOnline } from '../device/slice';
import { waitForState } from '../effects';
import { KEEP_EQUAL_RESULT } from '../memoization';
import { ALERT_TYPES } from './precedence';
import { selectAlertRules, selectLanguage } from './selectors';
import {
  registrationFailed,
  registrationRemoved,
  registrationStarted,
  registrationSucceeded,
  selectStoredAlertState,
  selectSystemState,
} from './slice';

/** Joins a burst of edits into one request. */
const DEBOUNCE_MS = 300;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;
/** The server's limit. Past it, the least recently edited event preferences are left out. */
const MAX_PREFERENCE_COUNT = 2000;

/** Only target ids and flags leave a guest's device. */
const createGuestRules = ({ followedTeamIds, preferences }) => ({
  followedTeamIds,
  preferences: sortBy(Object.values(preferences), [
    ({ scope }) => scope !== 'event',
    'updatedAt',
  ])
    .slice(-MAX_PREFERENCE_COUNT)
    .map(preference => pick(preference, ['scope', 'targetId', ...ALERT_TYPES])),
});

/** What the server should hold for this install, or null if it should hold nothing. */
const selectRegistration = createSelector(
  [selectSystemState, selectLanguage, selectSessionUserId, selectAlertRules],
  (system, language, userId, rules) =>
    system.token
      ? {
          userId,
          device: {
            pushToken: system.token,
            language,
            ...(!userId && { rules: createGuestRules(rules) }),
          },
        }
      : null,
  KEEP_EQUAL_RESULT,
);

function* sendRegistration(registration) {
  const stored = yield select(selectStoredAlertState);
  if (registration) {
    const { platform } = yield getContext('push');
    const install = stored.install ?? {
      id: createUuid(),
      secret: createUuid(),
    };
    yield put(registrationStarted(install));
    const result = yield call(callAuthorized, registerDevice, install, {
      ...registration.device,
      platform,
    });
    yield put(registrationSucceeded(result));
  } else if (stored.isRegistered) {
    yield call(unregisterDevice, yield getContext('api'), stored.install);
    yield put(registrationRemoved());
  }
}

/** Keeps the server's registration equal to `selectRegistration`, one request at a time. */
export function* maintainRegistration() {
  yield call(
    waitForState,
    state => selectSystemState(state) && selectIsSessionRestored(state),
  );
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  while (true) {
    yield call(waitForState, selectIsOnline);
    const registration = yield select(selectRegistration);
    const hasChanged = state => selectRegistration(state) !== registration;
    try {
      yield call(sendRegistration, registration);
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      yield call(waitForState, hasChanged);
    } catch {
      yield put(registrationFailed());
      yield race([
        delay(retryDelayMs),
        call(
          waitForState,
          state => hasChanged(state) || !selectIsOnline(state),
        ),
      ]);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    yield delay(DEBOUNCE_MS);
  }
}
