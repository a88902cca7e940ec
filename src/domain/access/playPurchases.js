import dayjs from 'dayjs';
import { NO_PRO, PRODUCT_IDS } from './entitlement';

const PURCHASED = 1;
const PENDING = 2;

export const RENEWAL_UNITS = { [PRODUCT_IDS.yearly]: 'year', [PRODUCT_IDS.monthly]: 'month' };

const proProductOf = (purchase) => purchase.productIds.find((id) => id in RENEWAL_UNITS);

export const isPaid = (purchase) =>
  purchase.state === PURCHASED && !purchase.isSuspended && proProductOf(purchase) !== undefined;

function nextRenewalAt(firstPaymentAt, unit, now) {
  if (now < firstPaymentAt.valueOf()) return firstPaymentAt.valueOf();
  return firstPaymentAt.add(dayjs(now).diff(firstPaymentAt, unit) + 1, unit).valueOf();
}

/**
 * The entitlement that Play's purchases give. A purchase carries neither its expiry nor its trial,
 * so `expiresAt` is an estimate, and `trial` is what this phone noted when it bought one.
 */
export function entitlementFrom(purchases, trial, now) {
  const purchase = purchases.find(isPaid);
  if (!purchase) return { ...NO_PRO, isPending: purchases.some(({ state }) => state === PENDING) };

  const productId = proProductOf(purchase);
  const trialDays = trial?.purchasedAt === purchase.purchasedAt ? trial.days : 0;
  const firstPaymentAt = dayjs(purchase.purchasedAt).add(trialDays, 'day');

  return {
    isPro: true,
    productId,
    expiresAt: nextRenewalAt(firstPaymentAt, RENEWAL_UNITS[productId], now),
    inTrial: trialDays > 0 && now < firstPaymentAt.valueOf(),
    isPending: false,
  };
}
