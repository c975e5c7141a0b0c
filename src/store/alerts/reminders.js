import { createSelector } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { call, delay, getContext, put, race, select } from 'redux-saga/effects';
import { fetchReminderEvents } from '../../api/reminders';
import { MINUTE_MS } from '../../utils/dates';
import { selectIsForeground, selectIsOnline } from '../device/slice';
import { waitForState } from '../effects';
import { cachedEntitiesRead, entitiesReceived } from '../entities/slice';
import { KEEP_EQUAL_RESULT } from '../memoization';
import { selectReminderEntities, selectReminders } from './reminderPlan';
import { selectAlertRules } from './selectors';
import {
  missingEventsFound,
  selectIsPermitted,
  selectRestoredEntities,
  selectSystemState,
} from './slice';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_DELAY_MS = 30_000;
const DEBOUNCE_MS = 500;
const MAX_EVENT_PREFERENCE_COUNT = 150;
const NO_REMINDERS = [];

const selectReminderTargets = createSelector(
  [selectAlertRules],
  ({ followedTeamIds, preferences }) => {
    const records = sortBy(Object.values(preferences), 'updatedAt');
    const listIds = scope =>
      map(
        records.filter(record => record.scope === scope),
        'targetId',
      );
    return {
      teamIds: union(followedTeamIds, listIds('team')).sort(),
      eventIds: listIds('event').slice(-MAX_EVENT_PREFERENCE_COUNT).sort(),
    };
  },
  KEEP_EQUAL_RESULT,
);

const selectCanRefresh = state =>
  selectIsPermitted(state) &&
  selectIsOnline(state) &&
  selectIsForeground(state);

/** Names the planned events too: a postponed one is no longer among its team's next events. */
function* loadReminderEvents({ teamIds, eventIds }) {
  if (teamIds.length === 0 && eventIds.length === 0) {
    return;
  }
  const plannedIds = map((yield select(selectReminderEntities)).events, 'id');
  const targets = { teamIds, eventIds: union(eventIds, plannedIds) };
  const entities = yield call(
    fetchReminderEvents,
    yield getContext('api'),
    targets,
  );
  yield put(entitiesReceived(entities));
  yield put(
    missingEventsFound(difference(plannedIds, map(entities.events, 'id'))),
  );
}

/** Keeps the followed events in the store current while the app is in the foreground. */
export function* refreshReminderEvents() {
  while (true) {
    yield call(waitForState, selectCanRefresh);
    const targets = yield select(selectReminderTargets);
    let delayMs = REFRESH_INTERVAL_MS;
    try {
      yield call(loadReminderEvents, targets);
    } catch {
      delayMs = RETRY_DELAY_MS;
    }
    yield race([
      delay(delayMs),
      call(
        waitForState,
        state =>
          !selectCanRefresh(state) || selectReminderTargets(state) !== targets,
      ),
    ]);
    yield delay(DEBOUNCE_MS);
  }
}

async function replaceReminders(push, reminders) {
  const pendingReminders = await push.listReminders();
  for (const { id, timestamp } of pendingReminders) {
    if (
      !reminders.some(
        reminder => reminder.id === id && reminder.timestamp === timestamp,
      )
    ) {
      await push.cancelReminder(id);
    }
  }
  for (const reminder of reminders) {
    const isPending = pendingReminders.some(pending =>
      isEqual(pending, reminder),
    );
    if (!isPending && reminder.timestamp > Date.now()) {
      await push.scheduleReminder(reminder);
    }
  }
}

const selectPermittedReminders = state =>
  selectIsPermitted(state) ? selectReminders(state) : NO_REMINDERS;

/** Keeps the system's pending reminders equal to `selectReminders`. */
export function* scheduleReminders() {
  const push = yield getContext('push');
  yield put(cachedEntitiesRead(yield select(selectRestoredEntities)));
  yield call(waitForState, selectSystemState);
  while (true) {
    const reminders = yield select(selectPermittedReminders);
    try {
      yield call(replaceReminders, push, reminders);
      yield call(
        waitForState,
        state => selectPermittedReminders(state) !== reminders,
      );
    } catch (error) {
      console.warn('The reminders were not scheduled', error);
      yield delay(RETRY_DELAY_MS);
    }
  }
}
