import { call, getContext, put, race, select } from 'redux-saga/effects';
import { isUnauthorizedError, setSessionToken } from '../../api/account';
import { waitForState } from '../effects';
import { toastShown } from '../toast/slice';
import {
  selectSessionUserId,
  selectUser,
  sessionExpired,
  sessionRestored,
} from './slice';

const KEYCHAIN_ENTRY_NAME = 'sessionToken';

/** Uses `token` for later requests and launches; null removes it. */
export function* saveSessionToken(token) {
  const keychain = yield getContext('keychain');
  setSessionToken(yield getContext('api'), token);
  try {
    yield token
      ? call([keychain, 'setItem'], KEYCHAIN_ENTRY_NAME, token)
      : call([keychain, 'removeItem'], KEYCHAIN_ENTRY_NAME);
  } catch {
    yield put(toastShown({ messageKey: 'common:storageFailed' }));
  }
}

function* readSessionToken() {
  const keychain = yield getContext('keychain');
  try {
    return yield call([keychain, 'getItem'], KEYCHAIN_ENTRY_NAME);
  } catch {
    return null;
  }
}

function* expireSession(userId) {
  yield call(saveSessionToken, null);
  yield put(toastShown({ messageKey: 'account:sessionExpired' }));
  yield put(sessionExpired(userId));
}

/** A token without a stored user is ignored: the iOS keychain outlives a reinstall. */
export function* restoreSession() {
  const user = yield select(selectUser);
  if (user) {
    const token = yield call(readSessionToken);
    if (token) {
      setSessionToken(yield getContext('api'), token);
    } else {
      yield call(expireSession, user.id);
    }
  }
  yield put(sessionRestored());
}

/** Calls `request(api, ...args)`. A 401 returns the app to guest, and is rethrown. */
export function* callAuthorized(request, ...args) {
  const userId = yield select(selectSessionUserId);
  try {
    return yield call(request, yield getContext('api'), ...args);
  } catch (error) {
    const isCurrentSession =
      userId !== null && userId === (yield select(selectSessionUserId));
    if (isUnauthorizedError(error) && isCurrentSession) {
      yield call(expireSession, userId);
    }
    throw error;
  }
}

/** Runs `saga(userId)` from the start of each session, and cancels it at the session's end. */
export function* runDuringSessions(saga) {
  while (true) {
    yield call(waitForState, selectSessionUserId);
    const userId = yield select(selectSessionUserId);
    yield race([
      call(waitForState, state => selectSessionUserId(state) !== userId),
      call(saga, userId),
    ]);
  }
}
