import { PRODUCT_IDS } from '../../src/domain/access/entitlement';
import { createEmitter } from '../../src/helpers/emitter.helper';

const PAID = {
  formattedPrice: '€29.99',
  priceMicros: 29_990_000,
  period: 'P1Y',
  recurrenceMode: 1,
};

export const BASE_OFFER = { offerId: null, offerToken: 'base', phases: [PAID] };

export const trialOffer = (period) => ({
  offerId: 'trial',
  offerToken: 'trial',
  phases: [{ formattedPrice: 'Free', priceMicros: 0, period, recurrenceMode: 2 }, PAID],
});

/** modules/play-billing. Each call answers with its code in `codes`, where 0 is OK. */
export function createFakePlay(clock) {
  const updates = createEmitter();

  const play = {
    codes: { connect: 0, products: 0, purchases: 0, launch: 0, sheet: 0, acknowledge: 0 },
    offers: [BASE_OFFER, trialOffer('P7D')],
    purchases: [],
    soldOffers: [],

    own(fields) {
      const purchase = {
        productIds: [PRODUCT_IDS.yearly],
        token: 'token',
        state: 1,
        purchasedAt: clock.now(),
        isAcknowledged: false,
        isSuspended: false,
      };
      play.purchases = [{ ...purchase, ...fields }];
    },

    addListener: (_name, listener) => ({ remove: updates.subscribe(listener) }),
    connect: async () => ({ code: play.codes.connect }),
    queryProducts: async () => ({
      code: play.codes.products,
      products: [{ productId: PRODUCT_IDS.yearly, offers: play.offers }],
    }),
    queryPurchases: async () => ({ code: play.codes.purchases, purchases: play.purchases }),

    async launchPurchase(_productId, offerToken) {
      const { launch, sheet } = play.codes;
      if (launch === 0 && sheet === 0) {
        play.soldOffers.push(offerToken);
        play.own();
      }
      if (launch === 0) {
        setImmediate(() => updates.emit({ code: sheet, purchases: play.purchases }));
      }
      return { code: launch };
    },

    async acknowledge() {
      play.purchases[0].isAcknowledged = play.codes.acknowledge === 0;
      return { code: play.codes.acknowledge };
    },
  };
  return play;
}
