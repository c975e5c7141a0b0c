import { createAction } from '@reduxjs/toolkit';
import { call, select, takeLatest } from 'redux-saga/effects';
import { createEventDetailQuery } from '../../api/eventDetail';
import { selectEvents } from '../entities/selectors';
import { fetchQuery } from '../queries/fetching';

/** The payload is the id of an event whose visible detail is older than its score. */
export const detailOutdated = createAction('live/detailOutdated');

function* refetchDetail({ payload: eventId }) {
  const { revision } = (yield select(selectEvents))[eventId];
  yield call(fetchQuery, createEventDetailQuery(eventId, revision));
}

export function* refetchOutdatedDetails() {
  yield takeLatest(detailOutdated.match, refetchDetail);
}
