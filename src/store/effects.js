import { buffers, eventChannel } from 'redux-saga';
import { call, delay, put, select, take } from 'redux-saga/effects';

const FIRST_RESTART_DELAY_MS = 1000;
const MAX_RESTART_DELAY_MS = 60_000;

/** Runs `saga(...args)` until it returns. An error restarts it and does not reach other sagas. */
export function* runWithRestarts(saga, ...args) {
  let delayMs = FIRST_RESTART_DELAY_MS;
  while (true) {
    try {
      return yield call(saga, ...args);
    } catch (error) {
      console.error(`Saga ${saga.name} restarts in ${delayMs} ms`, error);
      yield delay(delayMs);
      delayMs = Math.min(2 * delayMs, MAX_RESTART_DELAY_MS);
    }
  }
}

/** Blocks until `selector` returns a truthy value. */
export function* waitForState(selector) {
  while (!(yield select(selector))) {
    yield take('*');
  }
}

/** Dispatches `createAction(value)` for each value that `subscribe(listener)` reports. */
export function* dispatchSubscription(subscribe, createAction) {
  const channel = eventChannel(
    emit => subscribe(value => emit(createAction(value))),
    buffers.expanding(),
  );
  try {
    while (true) {
      yield put(yield take(channel));
    }
  } finally {
    channel.close();
  }
}
