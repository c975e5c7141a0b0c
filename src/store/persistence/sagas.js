import { all, call, getContext, put, select } from 'redux-saga/effects';
import { runWithRestarts, waitForState } from '../effects';
import { toastShown } from '../toast/slice';
import { stateRestored } from './actions';

/**
 * One stored value. `select` must keep its result's identity until the data changes.
 * @typedef {{ key: string, version: number, select: Function, isValid: Function }} PersistedEntry
 */

function parseEntry(entry, text) {
  try {
    const { version, data } = JSON.parse(text);
    return version === entry.version && entry.isValid(data) ? data : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Restores `entries` and returns those that may be written. An unreadable value is copied to
 * `<key>.unreadable` first. If storage itself fails, nothing is written over it.
 */
export function* restoreState(entries) {
  const storage = yield getContext('storage');
  const restored = {};
  try {
    const texts = yield call(
      [storage, 'getMany'],
      entries.map(entry => entry.key),
    );
    for (const entry of entries.filter(({ key }) => texts[key])) {
      const data = parseEntry(entry, texts[entry.key]);
      if (data === undefined) {
        yield call(
          [storage, 'setItem'],
          `${entry.key}.unreadable`,
          texts[entry.key],
        );
      } else {
        restored[entry.key] = data;
      }
    }
    return entries;
  } catch {
    yield put(toastShown({ messageKey: 'common:storageFailed' }));
    return [];
  } finally {
    yield put(stateRestored(restored));
  }
}

function* saveEntryChanges(entry) {
  const storage = yield getContext('storage');
  let data = yield select(entry.select);
  const hasChanged = state => entry.select(state) !== data;
  while (true) {
    yield call(waitForState, hasChanged);
    data = yield select(entry.select);
    try {
      yield call(
        [storage, 'setItem'],
        entry.key,
        JSON.stringify({ version: entry.version, data }),
      );
    } catch {
      yield put(toastShown({ messageKey: 'common:storageFailed' }));
    }
  }
}

export function* saveStateChanges(entries) {
  yield all(
    entries.map(entry => call(runWithRestarts, saveEntryChanges, entry)),
  );
}
