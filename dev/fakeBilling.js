import { BillingError, NO_ENTITLEMENT } from '../src/services/billing';
import { readStandInOptions, waitForSlowReply } from './standInOptions';

export const BILLING_OUTCOMES = [
  'grant',
  'deny',
  'cancel',
  'slow',
  'refuse',
  'unavailable',
];

const RECEIPT_KEY = 'development.receipt';
const ERROR_REASONS = {
  cancel: 'cancelled',
  refuse: 'refused',
  unavailable: 'unavailable',
};

/**
 * A sandbox store. The development server keeps each store account's purchase, so that a new
 * install can restore it; the device keeps the receipt.
 * @returns {import('../src/services/billing').BillingService}
 */
export function createFakeBilling({ api, storage }) {
  async function runTransaction(method) {
    const { billingOutcome, username } = await readStandInOptions(storage);
    if (billingOutcome in ERROR_REASONS) {
      throw new BillingError(ERROR_REASONS[billingOutcome]);
    }
    if (billingOutcome === 'deny') {
      return NO_ENTITLEMENT;
    }
    if (billingOutcome === 'slow') {
      await waitForSlowReply();
    }
    const { data } = await api.request({
      method,
      url: `/dev/purchases/${username}`,
    });
    await storage.setItem(RECEIPT_KEY, JSON.stringify(data));
    return data;
  }

  return {
    async getProduct() {
      const { billingOutcome } = await readStandInOptions(storage);
      return billingOutcome === 'unavailable'
        ? null
        : { localizedPrice: '₺49,99' };
    },
    /** Choosing `deny` after a purchase acts as a refund. */
    async getEntitlement() {
      const { billingOutcome } = await readStandInOptions(storage);
      const receipt = JSON.parse(await storage.getItem(RECEIPT_KEY));
      return receipt && billingOutcome !== 'deny' ? receipt : NO_ENTITLEMENT;
    },
    purchase: () => runTransaction('post'),
    restore: () => runTransaction('get'),
  };
}
