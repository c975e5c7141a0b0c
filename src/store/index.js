import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { call, fork, put } from 'redux-saga/effects';
import { accountDomain } from './account';
import { alertsDomain } from './alerts';
import { deviceDomain } from './device';
import { appStarted } from './device/slice';
import { runWithRestarts } from './effects';
import { entitiesDomain } from './entities';
import { liveDomain } from './live';
import { onboardingDomain } from './onboarding';
import { restoreState, saveStateChanges } from './persistence/sagas';
import { plusDomain } from './plus';
import { queriesDomain } from './queries';
import { recordsDomain } from './records';
import { searchDomain } from './search';
import { syncDomain } from './sync';
import { toastDomain } from './toast';

/** A domain is `{ reducers?, sagas?, persistence? }`; see docs/architecture.md. */
const DOMAINS = [
  deviceDomain,
  entitiesDomain,
  queriesDomain,
  recordsDomain,
  toastDomain,
  onboardingDomain,
  liveDomain,
  searchDomain,
  accountDomain,
  syncDomain,
  plusDomain,
  alertsDomain,
];

function* runRootSaga() {
  const entries = DOMAINS.flatMap(domain => domain.persistence ?? []);
  const writableEntries = yield call(restoreState, entries);
  yield fork(saveStateChanges, writableEntries);
  for (const saga of DOMAINS.flatMap(domain => domain.sagas ?? [])) {
    yield fork(runWithRestarts, saga);
  }
  yield put(appStarted());
}

/** Sagas read `services` through `getContext`, by name. `start` returns their stop function. */
export function createAppStore(services) {
  const sagaMiddleware = createSagaMiddleware({ context: services });
  const store = configureStore({
    reducer: Object.assign({}, ...DOMAINS.map(domain => domain.reducers)),
    // Both development checks walk every entity on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
  });
  function start() {
    const rootTask = sagaMiddleware.run(runRootSaga);
    return () => rootTask.cancel();
  }
  return { ...store, start };
}
