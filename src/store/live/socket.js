import random from 'lodash/random';
import { buffers, eventChannel } from 'redux-saga';
import {
  call,
  cancel,
  delay,
  fork,
  getContext,
  put,
  race,
  take,
} from 'redux-saga/effects';
import { selectIsForeground, selectIsOnline } from '../device/slice';
import { waitForState } from '../effects';
import { eventStatesReceived } from '../entities/slice';
import { queriesInvalidated } from '../queries/slice';

/** The server sends a heartbeat every 15 s. */
const SILENCE_TIMEOUT_MS = 35_000;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** A list may be 1 s stale, so an earlier refetch could miss a change that was not pushed. */
const REFETCH_DELAY_RANGE_MS = [1000, 3000];
const CLOSED = { type: 'closed' };

const selectCanConnect = state =>
  selectIsForeground(state) && selectIsOnline(state);

/** @returns {import('../../api/schema').components['schemas']['LiveMessage']} */
function parseMessage(data) {
  try {
    return JSON.parse(data) ?? CLOSED;
  } catch {
    return CLOSED;
  }
}

function openMessageChannel(openSocket) {
  return eventChannel(emit => {
    const socket = openSocket('/live');
    socket.onmessage = ({ data }) => emit(parseMessage(data));
    socket.onclose = () => emit(CLOSED);
    return () => socket.close();
  }, buffers.expanding());
}

/** The jitter spreads the requests of all the clients that a server restart disconnected. */
function* refetchVisibleQueries() {
  yield delay(random(...REFETCH_DELAY_RANGE_MS));
  yield put(queriesInvalidated());
}

/** Runs one connection until it closes or falls silent. Returns whether it was established. */
function* runConnection() {
  const channel = openMessageChannel(yield getContext('openSocket'));
  let refetchTask = null;
  try {
    while (true) {
      const [message = CLOSED] = yield race([
        take(channel),
        delay(SILENCE_TIMEOUT_MS),
      ]);
      if (message === CLOSED) {
        break;
      }
      if (message.type === 'events') {
        yield put(eventStatesReceived(message.events));
      }
      if (
        !refetchTask ||
        (message.type === 'refetch' && !refetchTask.isRunning())
      ) {
        refetchTask = yield fork(refetchVisibleQueries);
      }
    }
  } finally {
    channel.close();
  }
  if (refetchTask) {
    yield cancel(refetchTask);
  }
  return refetchTask !== null;
}

function* reconnectWithBackoff() {
  let maxDelayMs = FIRST_RECONNECT_DELAY_MS;
  while (true) {
    const wasEstablished = yield call(runConnection);
    maxDelayMs = wasEstablished
      ? FIRST_RECONNECT_DELAY_MS
      : Math.min(2 * maxDelayMs, MAX_RECONNECT_DELAY_MS);
    yield delay(random(maxDelayMs / 2, maxDelayMs));
  }
}

/** Holds the `/live` socket while the app is in the foreground and online. */
export function* maintainSocket() {
  while (true) {
    yield call(waitForState, selectCanConnect);
    yield race([
      call(reconnectWithBackoff),
      call(waitForState, state => !selectCanConnect(state)),
    ]);
  }
}
