import { z } from 'zod';
import { BillingError, PRODUCT_IDS } from '../domain/access/entitlement';
import { chooseOffer } from '../domain/access/playOffers';
import { entitlementFrom, isPaid } from '../domain/access/playPurchases';
import { createSavedObject } from '../storage/savedObject';

const OK = 0;
const USER_CANCELED = 1;
const ITEM_ALREADY_OWNED = 7;
// Timed out, disconnected, service unavailable and network error.
const UNREACHABLE_CODES = [-3, -1, 2, 12];

const trialSchema = z.object({ purchasedAt: z.number().catch(0), days: z.number().catch(0) });

function requireOk(answer) {
  if (answer.code === OK) return answer;
  if (answer.code === USER_CANCELED) throw new BillingError('cancelled');
  throw new BillingError(UNREACHABLE_CODES.includes(answer.code) ? 'unreachable' : 'refused');
}

/** `Billing` on Google Play. `play` is modules/play-billing, or null in a build that lacks it. */
export function createBilling(play, services) {
  const { clock, crashReports } = services;
  const savedTrial = createSavedObject(services, 'trial', trialSchema);
  let connection = null;

  // Once set up, the client reconnects by itself.
  async function connect() {
    if (!play) throw new BillingError('unreachable');
    connection ??= play.connect();
    try {
      requireOk(await connection);
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  async function getProducts() {
    await connect();
    const { products } = requireOk(await play.queryProducts(Object.values(PRODUCT_IDS)));
    return products.map((product) => chooseOffer(product, clock.now())).filter(Boolean);
  }

  async function entitlementOf(purchases) {
    // Google refunds a purchase that is not acknowledged in three days. Each check tries again.
    for (const { token } of purchases.filter((each) => isPaid(each) && !each.isAcknowledged)) {
      play.acknowledge(token).then(requireOk).catch(crashReports.report);
    }
    const trial = await savedTrial.load().catch(crashReports.report);
    return entitlementFrom(purchases, trial, clock.now());
  }

  async function askPlay() {
    await connect();
    const { purchases } = requireOk(await play.queryPurchases());
    const entitlement = await entitlementOf(purchases);
    // Offline, Play answers from a cache that can be empty or stale. A product query then fails.
    return { entitlement, products: await getProducts() };
  }

  const getEntitlement = async () => (await askPlay()).entitlement;

  function onChange(listener) {
    const subscription = play?.addListener('onPurchasesUpdated', listener);
    return () => subscription?.remove();
  }

  // Launching says only whether Play's sheet opened. What the player did comes as an event.
  function showPurchaseSheet({ productId, offerToken }) {
    let unsubscribe;
    return new Promise((resolve, reject) => {
      unsubscribe = onChange(resolve);
      play.launchPurchase(productId, offerToken).then((launch) => {
        if (launch.code !== OK) resolve(launch);
      }, reject);
    }).finally(() => unsubscribe());
  }

  /** `signal` aborts when the player has left the paywall, so that no sheet follows them. */
  async function purchase(productId, signal) {
    // The plans are separate products, so Play itself would sell one on top of the other.
    const { entitlement: owned, products } = await askPlay();
    if (owned.isPro || owned.isPending) return owned;

    const offer = products.find((each) => each.productId === productId);
    if (!offer) throw new BillingError('refused');
    if (signal?.aborted) throw new BillingError('cancelled');

    const outcome = await showPurchaseSheet(offer);
    if (outcome.code === ITEM_ALREADY_OWNED) return getEntitlement();

    const { purchases } = requireOk(outcome);
    if (offer.trialDays > 0 && purchases.length > 0) {
      await savedTrial
        .save({ purchasedAt: purchases[0].purchasedAt, days: offer.trialDays })
        .catch(crashReports.report);
    }
    return entitlementOf(purchases);
  }

  return { getProducts, purchase, restore: getEntitlement, getEntitlement, onChange };
}
