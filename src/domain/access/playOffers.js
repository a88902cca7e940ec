import dayjs from 'dayjs';
import { PRODUCT_IDS } from './entitlement';

const ENDLESS_RECURRENCE = 1;
const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Adds an ISO 8601 period, such as "P1M" or "P1W3D". */
function addPeriod(at, period) {
  let moment = dayjs(at);
  for (const [, amount, unit] of period.matchAll(/(\d+)([DWMY])/g)) {
    moment = moment.add(Number(amount), PERIOD_UNITS[unit]);
  }
  return moment.valueOf();
}

const freePhaseOf = (offer) => offer.phases.find((phase) => phase.priceMicros === 0);

/**
 * The offer to sell for one of Play's products, or null if there is none. Play lists only offers
 * that this player may take, so a free phase means that they can still have the trial.
 */
export function chooseOffer({ productId, offers }, now) {
  // The paywall states a trial and one price. An offer with a further phase would make it lie.
  const trial = offers.find((offer) => offer.phases.length === 2 && freePhaseOf(offer));
  const offer = trial ?? offers.find(({ offerId }) => offerId === null);
  const paidPhase = offer?.phases.find((phase) => phase.recurrenceMode === ENDLESS_RECURRENCE);
  if (!paidPhase) return null;

  const trialEndsAt = trial ? addPeriod(now, freePhaseOf(trial).period) : now;
  return {
    productId,
    offerToken: offer.offerToken,
    price: paidPhase.formattedPrice,
    priceMicros: paidPhase.priceMicros,
    trialDays: dayjs(trialEndsAt).diff(now, 'day'),
  };
}

/** What a year saves on twelve months, in whole percent rounded down. Zero if either is not on sale. */
export function yearlySavingOf(products) {
  const [yearly, monthly] = [PRODUCT_IDS.yearly, PRODUCT_IDS.monthly].map((id) =>
    products.find(({ productId }) => productId === id),
  );
  if (!yearly || !monthly) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly.priceMicros) / (12 * monthly.priceMicros)));
}
