import { createAction, createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

/** A screen that shows the payload's query became visible, or hidden. */
export const queryShown = createAction('queries/queryShown');
export const queryHidden = createAction('queries/queryHidden');
/** Refetches the visible query whose key is the payload, or all of them, with no indicator. */
export const queriesInvalidated = createAction('queries/queriesInvalidated');

const EMPTY_QUERY_STATE = {
  data: null,
  fetchedAt: null,
  hasFailed: false,
  isNotFound: false,
  isRefreshing: false,
};

const getQueryState = (state, key) => (state[key] ??= { ...EMPTY_QUERY_STATE });

export const queriesSlice = createSlice({
  name: 'queries',
  initialState: {},
  reducers: {
    /** The user pulled to refresh, or tapped retry. */
    refreshRequested(state, { payload: key }) {
      Object.assign(getQueryState(state, key), {
        isRefreshing: true,
        hasFailed: false,
      });
    },
    cachedQueryRead(state, { payload: { key, data, fetchedAt } }) {
      const queryState = getQueryState(state, key);
      if (!queryState.data) {
        Object.assign(queryState, { data, fetchedAt });
      }
    },
    querySucceeded(state, { payload: { key, data, fetchedAt } }) {
      const queryState = getQueryState(state, key);
      Object.assign(queryState, {
        fetchedAt,
        hasFailed: false,
        isRefreshing: false,
      });
      if (!isEqual(queryState.data, data)) {
        queryState.data = data;
      }
    },
    queryFailed(state, { payload: { key, isNotFound } }) {
      Object.assign(getQueryState(state, key), {
        hasFailed: true,
        isNotFound,
        isRefreshing: false,
      });
    },
  },
  selectors: {
    selectQueryState: (state, key) => state[key] ?? EMPTY_QUERY_STATE,
  },
});

export const {
  refreshRequested,
  cachedQueryRead,
  querySucceeded,
  queryFailed,
} = queriesSlice.actions;
export const { selectQueryState } = queriesSlice.selectors;
