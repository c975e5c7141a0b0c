import { createSelector, createSlice } from '@reduxjs/toolkit';
import maxBy from 'lodash/maxBy';
import { NO_ENTITLEMENT } from '../../services/billing';
import { selectUser } from '../account/slice';
import { selectNow } from '../device/slice';
import { stateRestored } from '../persistence/actions';
import { getExpiryTime, isEntitlementActive } from './entitlements';

function startTransaction(state, type) {
  state.pendingTransaction ??= type;
  state.outcome = null;
}

export const plusSlice = createSlice({
  name: 'plus',
  initialState: {
    // What this device's store last reported, and the last report that was active.
    entitlement: NO_ENTITLEMENT,
    lastPurchase: null,
    /** @type {{ status: 'loading' | 'available' | 'unavailable' | 'failed', localizedPrice?: string }} */
    product: { status: 'loading' },
    /** @type {'purchase' | 'restore' | null} */
    pendingTransaction: null,
    // How the last transaction ended: a key under `plus:outcomes`.
    outcome: null,
  },
  reducers: {
    entitlementReceived(state, { payload }) {
      state.entitlement = payload;
      state.lastPurchase = payload.plusActive ? payload : state.lastPurchase;
    },
    productRequested(state) {
      state.product = { status: 'loading' };
      state.outcome = null;
    },
    productReceived(state, action) {
      state.product = action.payload;
    },
    purchaseRequested: state => startTransaction(state, 'purchase'),
    restoreRequested: state => startTransaction(state, 'restore'),
    transactionEnded(state, action) {
      state.pendingTransaction = null;
      state.outcome = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, action) => ({
      ...state,
      ...action.payload.plus,
    })),
  selectors: {
    selectProduct: state => state.product,
    selectPendingTransaction: state => state.pendingTransaction,
    selectTransactionOutcome: state => state.outcome,
  },
});

export const {
  entitlementReceived,
  productRequested,
  productReceived,
  purchaseRequested,
  restoreRequested,
  transactionEnded,
} = plusSlice.actions;
export const {
  selectProduct,
  selectPendingTransaction,
  selectTransactionOutcome,
} = plusSlice.selectors;

export const selectDevicePurchases = createSelector(
  [state => state.plus.entitlement, state => state.plus.lastPurchase],
  (entitlement, lastPurchase) => ({ entitlement, lastPurchase }),
);

/** Of the device's and the account's entitlements, the active one that lasts longer. */
export const selectActiveEntitlement = createSelector(
  [state => state.plus.entitlement, selectUser, selectNow],
  (entitlement, user, now) =>
    maxBy(
      [entitlement, user ?? NO_ENTITLEMENT].filter(candidate =>
        isEntitlementActive(candidate, now),
      ),
      getExpiryTime,
    ),
);

export const selectIsPlusActive = state =>
  selectActiveEntitlement(state) !== undefined;
