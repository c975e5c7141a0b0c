import {
  call,
  getContext,
  put,
  select,
  take,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';
import { putEntitlement } from '../../api/account';
import { callAuthorized, runDuringSessions } from '../account/session';
import { profileReceived, selectUser } from '../account/slice';
import { isReturnToForeground } from '../device/slice';
import { syncSucceeded } from '../sync/slice';
import { getEntitlementUpdate, isEntitlementActive } from './entitlements';
import {
  entitlementReceived,
  productReceived,
  productRequested,
  purchaseRequested,
  restoreRequested,
  selectDevicePurchases,
  transactionEnded,
} from './slice';

const PRODUCT_ID = 'naklen.plus.monthly';

function* checkEntitlement() {
  const billing = yield getContext('billing');
  const purchasesBefore = yield select(selectDevicePurchases);
  try {
    const entitlement = yield call([billing, 'getEntitlement']);
    // A transaction that ended in the meantime is more recent than this reply.
    if ((yield select(selectDevicePurchases)) === purchasesBefore) {
      yield put(entitlementReceived(entitlement));
    }
  } catch {
    // The stored entitlement stays valid until it expires.
  }
}

function* loadProduct() {
  const billing = yield getContext('billing');
  try {
    const product = yield call([billing, 'getProduct'], PRODUCT_ID);
    yield put(
      productReceived(
        product
          ? { ...product, status: 'available' }
          : { status: 'unavailable' },
      ),
    );
  } catch {
    yield put(productReceived({ status: 'failed' }));
  }
}

function* runTransaction(action) {
  const billing = yield getContext('billing');
  const isPurchase = purchaseRequested.match(action);
  try {
    const entitlement = yield isPurchase
      ? call([billing, 'purchase'], PRODUCT_ID)
      : call([billing, 'restore']);
    yield put(entitlementReceived(entitlement));
    const [activeOutcome, inactiveOutcome] = isPurchase
      ? ['purchased', 'denied']
      : ['restored', 'nothingToRestore'];
    yield put(
      transactionEnded(
        isEntitlementActive(entitlement, Date.now())
          ? activeOutcome
          : inactiveOutcome,
      ),
    );
  } catch (error) {
    yield put(transactionEnded(error.reason ?? 'failed'));
  }
}

/** Checks at launch and on each return to the foreground, where a renewal or a refund shows. */
export function* runBilling() {
  yield takeLatest(productRequested.match, loadProduct);
  yield takeLeading(
    [purchaseRequested.match, restoreRequested.match],
    runTransaction,
  );
  while (true) {
    yield call(checkEntitlement);
    yield take(isReturnToForeground);
  }
}

function* recordSessionEntitlements() {
  while (true) {
    yield take([entitlementReceived.match, syncSucceeded.match]);
    const update = getEntitlementUpdate(
      yield select(selectDevicePurchases),
      yield select(selectUser),
      Date.now(),
    );
    try {
      if (update) {
        yield put(
          profileReceived(yield call(callAuthorized, putEntitlement, update)),
        );
      }
    } catch {
      // The next successful sync repeats the comparison.
    }
  }
}

export function* recordEntitlements() {
  yield call(runDuringSessions, recordSessionEntitlements);
}
