import { createSelector, createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../account/slice';
import { stateRestored } from '../persistence/actions';
import { recordsAdopted } from '../records/syncCases';

const initialState = {
  // The user to whom the queue belongs. It outlives an expired session.
  ownerId: null,
  /** @type {import('./edits').Edit[]} Oldest first; an edit leaves only once acknowledged. */
  queue: [],
  /** @type {'idle' | 'syncing' | 'failed'} */
  status: 'idle',
  syncedAt: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    editsQueued(state, action) {
      state.queue.push(...action.payload);
    },
    /** Ends the wait before the next sync. */
    syncRequested() {},
    syncStarted(state) {
      state.status = 'syncing';
    },
    syncSucceeded(state, { payload }) {
      state.queue.splice(0, payload.editCount);
      state.status = 'idle';
      state.syncedAt = payload.syncedAt;
    },
    syncFailed(state) {
      state.status = 'failed';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, action) => ({
        ...state,
        ...action.payload.sync,
      }))
      // The owner's queue already holds every edit that the server lacks.
      .addCase(recordsAdopted, (state, { payload: { userId, edits } }) =>
        state.ownerId === userId
          ? { ...state, status: 'idle' }
          : { ...initialState, ownerId: userId, queue: edits },
      )
      .addCase(signedOut, () => initialState),
  selectors: {
    selectQueueOwnerId: state => state.ownerId,
    selectQueue: state => state.queue,
    selectSyncStatus: state => state.status,
    selectSyncedAt: state => state.syncedAt,
  },
});

export const {
  editsQueued,
  syncRequested,
  syncStarted,
  syncSucceeded,
  syncFailed,
} = syncSlice.actions;
export const {
  selectQueueOwnerId,
  selectQueue,
  selectSyncStatus,
  selectSyncedAt,
} = syncSlice.selectors;

export const selectStoredSyncState = createSelector(
  [selectQueueOwnerId, selectQueue, selectSyncedAt],
  (ownerId, queue, syncedAt) => ({ ownerId, queue, syncedAt }),
);
