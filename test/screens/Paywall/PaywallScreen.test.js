import { act, screen } from '@testing-library/react-native';
import { launchApp, NO_DEMO, openApp, setUpPhone, wait } from '../../support/app';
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
  expect(screen.queryByText(/days free/)).toBeNull();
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
