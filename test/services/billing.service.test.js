import * as fc from 'fast-check';
import { NO_PRO, PRODUCT_IDS } from '../../src/domain/access/entitlement';
import { DAY_MS, HOUR_MS } from '../../src/domain/progress/dates';
import { createBilling } from '../../src/services/billing.service';
import { createPhone } from '../fakes/phone.fake';
import { BASE_OFFER, createFakePlay, trialOffer } from '../fakes/play.fake';
import { expectWarnings } from '../support/warnings';

const BOUGHT_AT = Date.parse('2027-01-31T10:00Z');

function setUp() {
  const clock = { at: BOUGHT_AT, now: () => clock.at };
  const play = createFakePlay(clock);
  return { clock, play, billing: createBilling(play, createPhone({ clock }).services) };
}

describe('products', () => {
  test.each(['P7D', 'P1W'])(
    'a free phase of %s is a 7-day trial, at the price that follows it',
    async (period) => {
      const { play, billing } = setUp();
      play.offers = [BASE_OFFER, trialOffer(period)];
      expect(await billing.getProducts()).toMatchObject([{ price: '€29.99', trialDays: 7 }]);
    },
  );

  test('there is no trial unless Play offers one', async () => {
    const { play, billing } = setUp();
    play.offers = [BASE_OFFER];
    expect(await billing.getProducts()).toMatchObject([{ trialDays: 0 }]);
  });

  test('a failed connection is tried again', async () => {
    const { play, billing } = setUp();
    play.codes.connect = 2;
    await expect(billing.getProducts()).rejects.toMatchObject({ reason: 'unreachable' });

    play.codes.connect = 0;
    expect(await billing.getProducts()).toHaveLength(1);
  });

  test('a build without the native module sells nothing', async () => {
    await expect(createBilling(null, createPhone().services).getProducts()).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });
});

describe('buying', () => {
  test('a trial gives Pro until its seventh day', async () => {
    expect(await setUp().billing.purchase(PRODUCT_IDS.yearly)).toMatchObject({
      isPro: true,
      inTrial: true,
      expiresAt: BOUGHT_AT + 7 * DAY_MS,
    });
  });

  test('a purchase is acknowledged', async () => {
    const { play, billing } = setUp();
    await billing.purchase(PRODUCT_IDS.yearly);
    expect(play.purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  test.each([
    ['sheet', 1, 'cancelled'],
    ['sheet', 3, 'refused'],
    ['sheet', 12, 'unreachable'],
    ['launch', 5, 'refused'],
  ])('%s code %i is "%s"', async (step, code, reason) => {
    const { play, billing } = setUp();
    play.codes[step] = code;
    await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toMatchObject({ reason });
  });

  test('"already owned" restores the purchase', async () => {
    const { play, billing } = setUp();
    play.launchPurchase = async () => {
      play.own();
      return { code: 7 };
    };
    expect(await billing.purchase(PRODUCT_IDS.yearly)).toMatchObject({ isPro: true });
  });

  test('no sheet opens for a player who has left the paywall', async () => {
    const { play, billing } = setUp();
    await expect(billing.purchase(PRODUCT_IDS.yearly, { aborted: true })).rejects.toMatchObject({
      reason: 'cancelled',
    });
    expect(play.soldOffers).toEqual([]);
  });

  test('a monthly subscriber is not sold the yearly plan on top', async () => {
    const { play, billing } = setUp();
    play.own({ productIds: [PRODUCT_IDS.monthly] });
    await billing.purchase(PRODUCT_IDS.yearly);
    expect(play.soldOffers).toEqual([]);
  });
});

describe('checking', () => {
  test('a pending payment grants nothing and is not acknowledged', async () => {
    const { play, billing } = setUp();
    play.own({ state: 2 });

    expect(await billing.getEntitlement()).toMatchObject({ isPro: false, isPending: true });
    expect(play.purchases).toMatchObject([{ isAcknowledged: false }]);
  });

  test('a suspended subscription grants nothing', async () => {
    const { play, billing } = setUp();
    play.own({ isSuspended: true });
    expect(await billing.getEntitlement()).toEqual(NO_PRO);
  });

  test('an acknowledgement that failed is made at the next check', async () => {
    const { play, billing } = setUp();
    expectWarnings(/unreachable/);
    play.codes.acknowledge = 12;
    await billing.purchase(PRODUCT_IDS.yearly);

    play.codes.acknowledge = 0;
    await billing.getEntitlement();

    expect(play.purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  test('an empty answer is not believed while Play is offline', async () => {
    const { play, billing } = setUp();
    play.codes.products = 12;
    await expect(billing.getEntitlement()).rejects.toMatchObject({ reason: 'unreachable' });
  });

  test('a purchase in Play’s offline cache does not extend Pro', async () => {
    const { play, billing } = setUp();
    play.own();
    play.codes.products = 12;
    await expect(billing.getEntitlement()).rejects.toMatchObject({ reason: 'unreachable' });
  });

  test('after the trial, the expiry is a year from the trial’s end', async () => {
    const { clock, billing } = setUp();
    await billing.purchase(PRODUCT_IDS.yearly);
    clock.at += 8 * DAY_MS;

    expect(await billing.getEntitlement()).toMatchObject({
      inTrial: false,
      expiresAt: Date.parse('2028-02-07T10:00Z'),
    });
  });

  test('a monthly plan always expires within the coming month', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(24 * 800), async (hours) => {
        const { clock, play, billing } = setUp();
        play.own({ productIds: [PRODUCT_IDS.monthly] });
        clock.at += hours * HOUR_MS;

        const leftMs = (await billing.restore()).expiresAt - clock.at;
        expect(leftMs).toBeGreaterThan(0);
        expect(leftMs).toBeLessThan(32 * DAY_MS);
      }),
    ));
});
