import dayjs from 'dayjs';
import { BillingError, NO_PRO, PRODUCT_IDS } from '../src/domain/access/entitlement';
import { RENEWAL_UNITS } from '../src/domain/access/playPurchases';
import { createEmitter } from '../src/helpers/emitter.helper';

export const STORE_MODES = [
  'new',
  'trial',
  'active',
  'expired',
  'offline',
  'slow',
  'refusing',
  'cancelled',
  'pending',
];

const DELAY_MS = 300;
const SLOW_DELAY_MS = 8000;
const TRIAL_DAYS = 7;

/**
 * `Billing` with no Google Play. The modes "new", "trial", "active" and "expired" set what the
 * player owns. The others change how the store answers, and leave that as it is.
 */
export function createFakeBilling(clock, startMode = 'new') {
  const changes = createEmitter();
  let mode;
  let owned = NO_PRO;
  let hasHadTrial = false;

  function subscribe(productId, inTrial) {
    const [amount, unit] = inTrial ? [TRIAL_DAYS, 'day'] : [1, RENEWAL_UNITS[productId]];
    const expiresAt = dayjs(clock.now()).add(amount, unit).valueOf();
    owned = { ...NO_PRO, isPro: true, productId, expiresAt, inTrial };
    hasHadTrial = true;
  }

  function setMode(nextMode) {
    mode = nextMode;
    if (mode === 'trial' || mode === 'active') subscribe(PRODUCT_IDS.yearly, mode === 'trial');
    if (mode === 'new' || mode === 'expired') {
      owned = NO_PRO;
      hasHadTrial = mode === 'expired';
    }
  }

  // The answer is the one that held when the question was asked, however late it comes.
  async function answer(value) {
    const isOffline = mode === 'offline';
    await new Promise((resolve) => setTimeout(resolve, mode === 'slow' ? SLOW_DELAY_MS : DELAY_MS));
    if (isOffline) throw new BillingError('unreachable');
    return value;
  }

  setMode(startMode);

  return {
    getProducts: () =>
      answer([
        { productId: PRODUCT_IDS.monthly, price: '€4.99', priceMicros: 4_990_000, trialDays: 0 },
        {
          productId: PRODUCT_IDS.yearly,
          price: '€29.99',
          priceMicros: 29_990_000,
          trialDays: hasHadTrial ? 0 : TRIAL_DAYS,
        },
      ]),
    getEntitlement: () => answer(owned),
    restore: () => answer(owned),
    onChange: changes.subscribe,

    async purchase(productId, signal) {
      await answer();
      if (mode === 'refusing') throw new BillingError('refused');
      if (mode === 'cancelled' || signal?.aborted) throw new BillingError('cancelled');
      if (mode === 'pending') owned = { ...NO_PRO, isPending: true };
      else subscribe(productId, productId === PRODUCT_IDS.yearly && !hasHadTrial);
      return owned;
    },

    setMode,
    own(entitlement) {
      owned = entitlement;
      hasHadTrial = true;
    },
    /** As Play does when a purchase changes while the app is open. */
    announceChange: changes.emit,
  };
}
