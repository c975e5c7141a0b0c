import moment from 'moment';
import { NO_ENTITLEMENT } from '../../services/billing';

/** @typedef {import('../../services/billing').Entitlement} Entitlement */

export const getExpiryTime = ({ plusExpiresAt }) =>
  plusExpiresAt ? moment(plusExpiresAt).valueOf() : Infinity;

export const isEntitlementActive = (entitlement, now) =>
  entitlement.plusActive && getExpiryTime(entitlement) > now;

/**
 * Returns what the account's record should become, or null if it needs no change.
 * A store that reports no purchase clears the record only if it came from this device's
 * `lastPurchase`, because the user may have bought Plus in the other platform's store.
 * @returns {Entitlement | null}
 */
export function getEntitlementUpdate({ entitlement, lastPurchase }, user, now) {
  if (isEntitlementActive(entitlement, now)) {
    return user.plusActive && getExpiryTime(user) >= getExpiryTime(entitlement)
      ? null
      : entitlement;
  }
  const isRevoked = !entitlement.plusActive && lastPurchase !== null;
  return isRevoked &&
    user.plusActive &&
    getExpiryTime(user) === getExpiryTime(lastPurchase)
    ? NO_ENTITLEMENT
    : null;
}
