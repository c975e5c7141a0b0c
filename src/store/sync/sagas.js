import {
  call,
  delay,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import { postSync } from '../../api/account';
import { callAuthorized, runDuringSessions } from '../account/session';
import { profileReceived, sessionExpired } from '../account/slice';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsForeground,
  selectIsOnline,
} from '../device/slice';
import { waitForState } from '../effects';
import { entitiesReceived } from '../entities/slice';
import { recordsAdopted, recordsReceived } from '../records/syncCases';
import {
  createSyncRequest,
  EDIT_FACTORIES,
  listAdoptionEdits,
  listPendingKeys,
} from './edits';
import {
  editsQueued,
  selectQueue,
  selectQueueOwnerId,
  syncFailed,
  syncRequested,
  syncStarted,
  syncSucceeded,
} from './slice';

// The server's limit on each list of an upload.
const MAX_UPLOAD_LENGTH = 500;
const PULL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;
const SYNC_TRIGGERS = [
  editsQueued,
  syncRequested,
  foregroundChanged,
  connectivityChanged,
].map(action => action.type);

const selectHasQueuedEdits = state => selectQueue(state).length > 0;
const selectCanSync = state =>
  selectIsOnline(state) &&
  (selectIsForeground(state) || selectHasQueuedEdits(state));

/** A guest needs no queue, because sign-in uploads every unowned record. */
export function* queueEdits() {
  yield takeEvery(
    Object.keys(EDIT_FACTORIES),
    function* queueActionEdits(action) {
      if (yield select(selectQueueOwnerId)) {
        yield put(
          editsQueued(yield select(EDIT_FACTORIES[action.type], action)),
        );
      }
    },
  );
}

/** Uploads the head of the queue, applies the response and returns the next cursor. */
function* exchangeRecords(cursor) {
  const edits = (yield select(selectQueue)).slice(0, MAX_UPLOAD_LENGTH);
  yield put(syncStarted());
  const response = yield call(
    callAuthorized,
    postSync,
    createSyncRequest(cursor, edits),
  );
  const pendingKeys = listPendingKeys(
    (yield select(selectQueue)).slice(edits.length),
  );
  yield put(
    entitiesReceived({
      teams: response.teams,
      competitions: response.competitions,
    }),
  );
  yield put(recordsReceived({ ...response, pendingKeys }));
  yield put(profileReceived(response.user));
  yield put(syncSucceeded({ editCount: edits.length, syncedAt: Date.now() }));
  return response.cursor;
}

function* waitForSyncTrigger(timeoutMs) {
  yield race([
    delay(Math.min(timeoutMs, PULL_INTERVAL_MS)),
    take(SYNC_TRIGGERS),
  ]);
}

function* synchronizeSession(userId) {
  yield put(
    recordsAdopted({ userId, edits: yield select(listAdoptionEdits, userId) }),
  );
  // The cursor is not stored. Each launch starts from a snapshot, which also repairs records
  // whose write to storage was interrupted.
  let cursor = null;
  let failureCount = 0;
  while (true) {
    yield call(waitForState, selectCanSync);
    try {
      cursor = yield call(exchangeRecords, cursor);
      failureCount = 0;
      if (!(yield select(selectHasQueuedEdits))) {
        yield call(waitForSyncTrigger, PULL_INTERVAL_MS);
      }
    } catch {
      yield put(syncFailed());
      yield call(waitForSyncTrigger, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
      failureCount += 1;
    }
  }
}

export function* synchronizeRecords() {
  yield call(runDuringSessions, synchronizeSession);
}

/** Tries once to upload the queued edits. Returns whether the queue is now empty. */
export function* flushQueue() {
  yield put(syncRequested());
  yield race([
    call(
      waitForState,
      state => !selectHasQueuedEdits(state) || !selectIsOnline(state),
    ),
    take([syncFailed.type, sessionExpired.type]),
  ]);
  return !(yield select(selectHasQueuedEdits));
}
