import { createSlice } from '@reduxjs/toolkit';
import { stateRestored } from '../persistence/actions';

/** @typedef {'apple' | 'google' | 'signOut' | 'deletion'} Operation */

const IDLE = { pendingOperation: null, failure: null };

function startOperation(state, operation) {
  state.pendingOperation ??= operation;
  state.failure = null;
}

export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    /** @type {import('../../api/account').User | null} */
    user: null,
    // Until the keychain has been read, requests carry no token even though `user` is set.
    isSessionRestored: false,
    ...IDLE,
  },
  reducers: {
    sessionRestored(state) {
      state.isSessionRestored = true;
    },
    /** The payload is the provider. */
    signInRequested: (state, action) => startOperation(state, action.payload),
    /** With `{ discardsEdits: true }`, edits that cannot be uploaded do not prevent it. */
    signOutRequested: state => startOperation(state, 'signOut'),
    deletionRequested: state => startOperation(state, 'deletion'),
    /** The payload is the reason, a key under `account:failures`. */
    operationFailed(state, action) {
      state.failure = {
        operation: state.pendingOperation,
        reason: action.payload,
      };
      state.pendingOperation = null;
    },
    operationCancelled: state => ({ ...state, ...IDLE }),
    failureDismissed(state) {
      state.failure = null;
    },
    signedIn: (state, action) => ({ ...state, ...IDLE, user: action.payload }),
    profileReceived(state, action) {
      if (state.user?.id === action.payload.id) {
        Object.assign(state.user, action.payload);
      }
    },
    /** The payload is the id of the user whose token was refused. The records stay on the device. */
    sessionExpired: state => ({ ...state, ...IDLE, user: null }),
    /** After sign-out or deletion. The account's records leave the device. */
    signedOut: state => ({ ...state, ...IDLE, user: null }),
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, action) => {
      state.user = action.payload.user ?? null;
    }),
  selectors: {
    selectUser: state => state.user,
    selectIsSessionRestored: state => state.isSessionRestored,
    /** The id of the user whose token requests now carry, or null. */
    selectSessionUserId: state =>
      state.isSessionRestored && state.user ? state.user.id : null,
    selectPendingOperation: state => state.pendingOperation,
    selectAccountFailure: state => state.failure,
  },
});

export const {
  sessionRestored,
  signInRequested,
  signOutRequested,
  deletionRequested,
  operationFailed,
  operationCancelled,
  failureDismissed,
  signedIn,
  profileReceived,
  sessionExpired,
  signedOut,
} = accountSlice.actions;
export const {
  selectUser,
  selectIsSessionRestored,
  selectSessionUserId,
  selectPendingOperation,
  selectAccountFailure,
} = accountSlice.selectors;
