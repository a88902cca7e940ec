import { z } from 'zod';
import { DAY_MS } from '../progress/dates';

const GRACE_MS = 3 * DAY_MS;

export const PRODUCT_IDS = { yearly: 'thwock_pro_yearly', monthly: 'thwock_pro_monthly' };

export const NO_PRO = {
  isPro: false,
  productId: null,
  expiresAt: null,
  inTrial: false,
  isPending: false,
};

export const entitlementSchema = z.object({
  isPro: z.boolean().catch(false),
  productId: z.string().nullable().catch(null),
  expiresAt: z.number().nullable().catch(null),
  inTrial: z.boolean().catch(false),
  isPending: z.boolean().catch(false),
  hadPro: z.boolean().catch(false),
  lastCheckedAt: z.number().catch(0),
});

// Each answer from the store replaces the cache, so only an unreachable store uses up the grace.
export const isProAt = ({ isPro, expiresAt, lastCheckedAt }, now) =>
  isPro && now <= (expiresAt ?? lastCheckedAt) + GRACE_MS;

/**
 * "pro", "demo" for a player who never had it, "ended" once the store has said so, or "unconfirmed"
 * when the grace has run out with no word from the store.
 */
export function standingAt(entitlement, now) {
  if (entitlement.isPro) return isProAt(entitlement, now) ? 'pro' : 'unconfirmed';
  return entitlement.hadPro ? 'ended' : 'demo';
}

/** How `Billing` says no. `reason` is "cancelled", "refused" or "unreachable". */
export class BillingError extends Error {
  constructor(reason) {
    super(`Billing failed: ${reason}`);
    this.reason = reason;
  }
}
