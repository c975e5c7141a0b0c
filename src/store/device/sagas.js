import {
  call,
  delay,
  fork,
  getContext,
  put,
  race,
  take,
} from 'redux-saga/effects';
import { MINUTE_MS } from '../../utils/dates';
import { dispatchSubscription, waitForState } from '../effects';
import {
  clockTicked,
  connectivityChanged,
  foregroundChanged,
  selectIsForeground,
} from './slice';

export function* monitorDevice() {
  const monitor = yield getContext('deviceMonitor');
  yield fork(
    dispatchSubscription,
    monitor.subscribeToConnectivity,
    connectivityChanged,
  );
  yield fork(
    dispatchSubscription,
    monitor.subscribeToForeground,
    foregroundChanged,
  );
}

/** Ticks at the start of each minute, and on each return to the foreground. */
export function* runClock() {
  while (true) {
    yield race([
      delay(MINUTE_MS - (Date.now() % MINUTE_MS)),
      take(foregroundChanged.match),
    ]);
    yield call(waitForState, selectIsForeground);
    yield put(clockTicked(Date.now()));
  }
}
