import {
  actionChannel,
  call,
  getContext,
  put,
  take,
  takeLeading,
} from 'redux-saga/effects';
import { isReturnToForeground } from '../device/slice';
import { toastShown } from '../toast/slice';
import {
  permissionCheckRequested,
  permissionRequested,
  systemSettingsRequested,
  systemStateRead,
} from './slice';

function* readSystemState(shouldRequest) {
  const push = yield getContext('push');
  try {
    const isPermitted = yield call(
      shouldRequest ? push.requestPermission : push.hasPermission,
    );
    const token = isPermitted ? yield call(push.getToken) : null;
    yield put(
      systemStateRead({ isPermitted, token, wasRequested: shouldRequest }),
    );
  } catch (error) {
    // The last known state stands until the next return to the foreground.
    console.warn(
      'The notification permission or the push token is unreadable',
      error,
    );
  }
}

/** The user can change the permission in the system's settings, so each return rereads it. */
export function* watchPermission() {
  const requests = yield actionChannel([
    permissionRequested.match,
    permissionCheckRequested.match,
    isReturnToForeground,
  ]);
  yield call(readSystemState, false);
  while (true) {
    yield call(
      readSystemState,
      permissionRequested.match(yield take(requests)),
    );
  }
}

export function* watchSettingsRequests() {
  const push = yield getContext('push');
  yield takeLeading(systemSettingsRequested.match, function* openSettings() {
    try {
      yield call(push.openSettings);
      yield put(permissionCheckRequested());
    } catch {
      yield put(toastShown({ messageKey: 'alerts:permission.settingsFailed' }));
    }
  });
}
