import {
  call,
  cancel,
  delay,
  fork,
  getContext,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';
import { fetchLiveEvents } from '../../api/events';
import { isInPlay } from '../../utils/eventPhase';
import { selectIsForeground, selectIsOnline } from '../device/slice';
import { runWithRestarts, waitForState } from '../effects';
import { selectEvents } from '../entities/selectors';
import { eventStatesReceived } from '../entities/slice';
import { fetchQuery, readCachedQuery } from './fetching';
import {
  queriesInvalidated,
  queryHidden,
  queryShown,
  refreshRequested,
  selectQueryState,
} from './slice';

const LIVE_INTERVAL_MS = 15_000;
const LIVE_POLLS_PER_REFETCH = 4;

function selectLiveEventIds(state, key) {
  const eventIds = selectQueryState(state, key).data?.eventIds ?? [];
  return eventIds.filter(id => isInPlay(selectEvents(state)[id]));
}

/** Updates the query's live events. Returns false if only a full refetch can describe them. */
function* pollLiveEvents(key) {
  const liveEventIds = yield select(selectLiveEventIds, key);
  if (liveEventIds.length === 0) {
    return true;
  }
  try {
    const eventStates = yield call(fetchLiveEvents, yield getContext('api'));
    yield put(eventStatesReceived(eventStates));
    const stillLiveIds = new Set(eventStates.map(eventState => eventState.id));
    return liveEventIds.every(id => stillLiveIds.has(id));
  } catch {
    return false;
  }
}

/** Fetches the query, then polls its live events every 15 s until 60 s have passed. */
function* runPollingCycle(query) {
  yield call(fetchQuery, query);
  for (let pollCount = 1; ; pollCount += 1) {
    yield delay(LIVE_INTERVAL_MS);
    if (
      pollCount === LIVE_POLLS_PER_REFETCH ||
      !(yield call(pollLiveEvents, query.key))
    ) {
      return;
    }
  }
}

function* pollQuery(query) {
  const { key } = query;
  if (!(yield select(selectQueryState, key)).data) {
    yield fork(readCachedQuery, query);
  }
  const isRefetchAction = action =>
    (refreshRequested.match(action) || queriesInvalidated.match(action)) &&
    (action.payload ?? key) === key;
  while (true) {
    yield call(waitForState, selectIsForeground);
    const wasOnline = yield select(selectIsOnline);
    yield race([
      call(runPollingCycle, query),
      take(isRefetchAction),
      call(
        waitForState,
        state =>
          !selectIsForeground(state) || selectIsOnline(state) !== wasOnline,
      ),
    ]);
  }
}

/** Polls each query for as long as at least one visible screen shows it. */
export function* pollVisibleQueries() {
  const pollers = new Map();
  while (true) {
    const action = yield take([queryShown.match, queryHidden.match]);
    const query = action.payload;
    const poller = pollers.get(query.key) ?? {
      viewerCount: 0,
      task: yield fork(runWithRestarts, pollQuery, query),
    };
    poller.viewerCount += queryShown.match(action) ? 1 : -1;
    pollers.set(query.key, poller);
    if (poller.viewerCount <= 0) {
      pollers.delete(query.key);
      yield cancel(poller.task);
    }
  }
}
