import { call, getContext, put, select, take } from 'redux-saga/effects';
import {
  deleteAccount,
  isUnauthorizedError,
  postSignIn,
} from '../../api/account';
import { resolveLanguage } from '../../i18n';
import { selectSettings } from '../records/selectors';
import { flushQueue } from '../sync/sagas';
import { toastShown } from '../toast/slice';
import { callAuthorized, saveSessionToken } from './session';
import {
  deletionRequested,
  operationCancelled,
  operationFailed,
  selectUser,
  signedIn,
  signedOut,
  signInRequested,
  signOutRequested,
} from './slice';

const REASONS_BY_STATUS = {
  401: 'refused',
  422: 'refused',
  429: 'rateLimited',
};
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

function getFailureReason(error) {
  if (!error.isAxiosError) {
    return 'providerFailed';
  }
  if (TIMEOUT_CODES.includes(error.code)) {
    return 'timeout';
  }
  return REASONS_BY_STATUS[error.response?.status] ?? 'unreachable';
}

function* signIn({ payload: provider }) {
  const identity = yield getContext('identity');
  try {
    const credential = yield call([identity, 'requestCredential'], provider);
    if (!credential) {
      yield put(operationCancelled());
      return;
    }
    const { token, user } = yield call(
      postSignIn,
      yield getContext('api'),
      provider,
      credential,
    );
    yield put(toastShown({ messageKey: 'account:signedIn' }));
    yield call(saveSessionToken, token);
    yield put(signedIn(user));
  } catch (error) {
    yield put(operationFailed(getFailureReason(error)));
  }
}

function* returnToGuest(messageKey) {
  yield call(saveSessionToken, null);
  yield put(signedOut());
  yield put(toastShown({ messageKey }));
}

function* signOut({ payload }) {
  if (payload?.discardsEdits || (yield call(flushQueue))) {
    yield call(returnToGuest, 'account:signedOut');
  } else if (yield select(selectUser)) {
    yield put(operationFailed('unsyncedEdits'));
  }
}

function* eraseAccount() {
  const { language } = yield select(selectSettings);
  try {
    yield call(callAuthorized, deleteAccount, resolveLanguage(language));
    yield call(returnToGuest, 'account:deleted');
  } catch (error) {
    if (!isUnauthorizedError(error)) {
      yield put(operationFailed('deletionFailed'));
    }
  }
}

const OPERATIONS = {
  [signInRequested.type]: signIn,
  [signOutRequested.type]: signOut,
  [deletionRequested.type]: eraseAccount,
};

/** One operation runs at a time. None is cancelled in the background, where Android's sheets put the app. */
export function* runAccountOperations() {
  while (true) {
    const action = yield take(Object.keys(OPERATIONS));
    yield call(OPERATIONS[action.type], action);
  }
}
