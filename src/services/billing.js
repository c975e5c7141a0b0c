/**
 * @typedef {{ plusActive: boolean, plusExpiresAt: string | null }} Entitlement
 *
 * @typedef {object} BillingService A method that fails rejects with a {@link BillingError}.
 * @property {(productId: string) => Promise<{ localizedPrice: string } | null>} getProduct
 *   Resolves to null if the product cannot be bought on this device.
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {(productId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 */

export const NO_ENTITLEMENT = { plusActive: false, plusExpiresAt: null };

export class BillingError extends Error {
  /** @param {'cancelled' | 'refused' | 'unavailable'} reason */
  constructor(reason) {
    super(`The billing request ended with reason "${reason}"`);
    this.reason = reason;
  }
}

/**
 * The release has no store adapter, so it sells nothing and never grants Plus.
 * @returns {BillingService}
 */
export function createBillingService() {
  const rejectAsUnavailable = () =>
    Promise.reject(new BillingError('unavailable'));
  return {
    getProduct: async () => null,
    getEntitlement: async () => NO_ENTITLEMENT,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
  };
}
