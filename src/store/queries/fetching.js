import {
  actionChannel,
  call,
  delay,
  getContext,
  put,
  select,
  take,
} from 'redux-saga/effects';
import { isTransientError } from '../../api/client';
import { selectIsOnline } from '../device/slice';
import { cachedEntitiesRead, entitiesReceived } from '../entities/slice';
import { normalizeResponse } from './normalize';
import {
  readAllCachedResponses,
  readCachedResponse,
  writeCachedResponse,
} from './responseCache';
import { cachedQueryRead, queryFailed, querySucceeded } from './slice';

const RETRY_DELAYS_MS = [1000, 2000, 4000];

function* requestWithRetries({ path, params }) {
  const api = yield getContext('api');
  const controller = new AbortController();
  try {
    for (let attemptIndex = 0; ; attemptIndex += 1) {
      try {
        const { data } = yield call(api.get, path, {
          params,
          signal: controller.signal,
        });
        return data;
      } catch (error) {
        const canRetry =
          attemptIndex < RETRY_DELAYS_MS.length &&
          isTransientError(error) &&
          (yield select(selectIsOnline));
        if (!canRetry) {
          throw error;
        }
        yield delay(RETRY_DELAYS_MS[attemptIndex]);
      }
    }
  } finally {
    controller.abort();
  }
}

/** Fetches `query` into the store and the offline cache, with 3 retries. */
export function* fetchQuery(query) {
  try {
    const response = yield call(requestWithRetries, query);
    const { entities, data } = normalizeResponse(response, query.requiredLists);
    yield put(entitiesReceived(entities));
    yield put(
      querySucceeded({ key: query.key, data, response, fetchedAt: Date.now() }),
    );
  } catch (error) {
    const isNotFound = error.response?.status === 404;
    yield put(queryFailed({ key: query.key, isNotFound }));
  }
}

export function* readCachedQuery({ key, requiredLists }) {
  const cached = yield call(
    readCachedResponse,
    yield getContext('cacheStorage'),
    key,
    requiredLists,
  );
  if (cached) {
    yield put(cachedEntitiesRead(cached.entities));
    yield put(
      cachedQueryRead({ key, data: cached.data, fetchedAt: cached.fetchedAt }),
    );
  }
}

/** Loads every cached team and competition into the store, for offline search. */
export function* readCachedCatalog() {
  const entries = yield call(
    readAllCachedResponses,
    yield getContext('cacheStorage'),
  );
  const collect = type => entries.flatMap(entry => entry.entities[type] ?? []);
  yield put(
    cachedEntitiesRead({
      teams: collect('teams'),
      competitions: collect('competitions'),
    }),
  );
}

export function* cacheResponses() {
  const storage = yield getContext('cacheStorage');
  const channel = yield actionChannel(querySucceeded.match);
  while (true) {
    const { payload } = yield take(channel);
    // A full disk costs only the offline copy.
    yield call(() => writeCachedResponse(storage, payload).catch(() => {}));
  }
}
