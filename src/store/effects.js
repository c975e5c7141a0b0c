import { buffers, eventChannel } from 'redux-saga';
import { put, select, take } from 'redux-saga/effects';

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
