import { call, select, take } from 'redux-saga/effects';
import { HEALTH_QUERY } from '../../api/catalog';
import { fetchQuery, readCachedQuery } from './fetching';
import { querySucceeded, selectQueryState } from './slice';

export const selectIsDemo = state =>
  selectQueryState(state, HEALTH_QUERY.key).data?.isDemo ?? false;

/** Asks once per launch whether the server has demo data; after a failure, once it answers again. */
export function* loadServerInfo() {
  yield call(readCachedQuery, HEALTH_QUERY);
  yield call(fetchQuery, HEALTH_QUERY);
  while ((yield select(selectQueryState, HEALTH_QUERY.key)).hasFailed) {
    yield take(querySucceeded.match);
    yield call(fetchQuery, HEALTH_QUERY);
  }
}
