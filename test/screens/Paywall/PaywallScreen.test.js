import { act, screen, within } from '@testing-library/react-native';
import {
  comeBackAt,
  launchApp,
  launchPro,
  NO_DEMO,
  openApp,
  restartApp,
  setUpPhone,
  TODAY,
  wait,
} from '../../support/app';
import { launchWithHistory, swingOn } from '../../support/history';
import { find, storedValue, tap } from '../../support/player';

async function openPaywall(store = 'new') {
  const phone = await launchApp({ demo: NO_DEMO, store });
  await tap('Free Hitting');
  return phone;
}

test('the trial comes with its price, renewal and cancellation terms', async () => {
  await openPaywall();
  expect(
    find(/Free for 7 days, then €29.99 a year.*Renews automatically. Cancel any time/),
  ).toBeVisible();
});

test('the terms follow the chosen plan', async () => {
  await openPaywall();
  await tap('Monthly');
  expect(find(/€4.99 a month, starting today/)).toBeVisible();
});

test('a player who has had the trial is not offered it', async () => {
  await openPaywall('expired');
  expect(find('Subscribe')).toBeVisible();
  expect(screen.queryByText(/Free for/)).toBeNull();
});

test('a purchase takes the player on to what they wanted', async () => {
  await openPaywall();
  await tap('Start free trial');
  expect(find(/Take your grip/)).toBeVisible();
});

test('closing the paywall starts nothing', async () => {
  await openPaywall();
  await tap('Close');
  expect(find('Today: 0 of 20 swings')).toBeVisible();
});

test.each([
  ['refusing', /declined/],
  ['cancelled', /Purchase cancelled/],
  ['pending', /payment is pending/],
  ['offline', /Couldn’t reach Google Play/],
])('a %s store grants nothing, and the paywall says why', async (mode, message) => {
  const phone = await openPaywall();
  phone.billing.setMode(mode);

  await tap('Start free trial');

  expect(find(message)).toBeVisible();
  expect(storedValue(phone, 'entitlement').isPro).toBe(false);
});

test('a pending payment that clears gives Pro at once', async () => {
  const phone = await openPaywall('pending');
  await tap('Start free trial');

  phone.billing.setMode('active');
  act(() => phone.billing.announceChange());
  await wait(500);

  expect(find(/Take your grip/)).toBeVisible();
});

test('prices that failed to load can be tried again', async () => {
  const phone = await openPaywall('offline');
  phone.billing.setMode('new');
  await tap('Try again');
  expect(find('€29.99 a year')).toBeVisible();
});

test('restoring with no subscription says so', async () => {
  await openPaywall();
  await tap('Restore purchases');
  expect(find(/no Pro subscription/)).toBeVisible();
});

test('a paying player sees no offer while the store is slow', async () => {
  const phone = await setUpPhone({ store: 'active', demo: NO_DEMO });
  phone.billing.setMode('slow');
  await openApp(phone);

  await tap('Free Hitting');
  expect(find('Checking your subscription…')).toBeVisible();

  await wait(7000);
  expect(find(/Take your grip/)).toBeVisible();
});

test('the yearly saving comes from the store’s prices, rounded down', async () => {
  await openPaywall();

  expect(find('Save 49%')).toBeVisible();
});

test('it shows the player’s own best speed', async () => {
  await launchWithHistory([swingOn(TODAY)]);

  await tap('Left in your demo');

  expect(find('53 km/h')).toBeVisible();
});

test('it leads on to what is left of the demo', async () => {
  await launchApp({ demo: { swingsLeft: 0 } });
  await tap('Free Hitting');

  await tap('1 workout');

  expect(find('With the coach')).toBeVisible();
});

test('a pending payment that falls through no longer reads as pending', async () => {
  const phone = await openPaywall('pending');
  await tap('Start free trial');

  phone.billing.setMode('new');
  await comeBackAt(phone, `${TODAY} 11:00`);

  expect(find(/didn’t go through/)).toBeVisible();
});

test('restoring spins its own button', async () => {
  (await openPaywall()).billing.setMode('slow');

  await tap('Restore purchases');

  expect(
    within(screen.getByRole('button', { name: 'Restore purchases' })).getByRole('progressbar'),
  ).toBe(screen.getByRole('progressbar'));
});

describe('when Pro has ended', () => {
  async function outlivePro() {
    const phone = await launchPro({ demo: NO_DEMO });
    phone.billing.setMode('expired');
    await restartApp(phone);
    await restartApp(phone);
  }

  test('Home says so', async () => {
    await outlivePro();

    expect(find('Pro has ended')).toBeVisible();
  });

  test('the paywall says that everything is kept', async () => {
    await outlivePro();

    await tap('Free Hitting');

    expect(find('Everything you saved is kept.')).toBeVisible();
  });
});

describe('when Pro could not be confirmed', () => {
  async function outliveGrace() {
    const phone = await launchApp({ store: 'trial', demo: NO_DEMO });
    phone.billing.setMode('offline');
    await comeBackAt(phone, '2027-03-25 10:00');
    await tap('Free Hitting');
    return phone;
  }

  test('the paywall says so, and sells nothing', async () => {
    await outliveGrace();

    expect(find('Couldn’t confirm your Pro')).toBeVisible();
  });

  test('"Try again" checks the subscription', async () => {
    (await outliveGrace()).billing.setMode('active');

    await tap('Try again');

    expect(find(/Take your grip/)).toBeVisible();
  });
});
