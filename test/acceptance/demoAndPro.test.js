import { whip } from '../../dev/motion/strokes';
import { launchApp, launchPro, NO_DEMO, restartApp } from '../support/app';
import { find, startFreeHitting, startSession, swing, tap, whips } from '../support/player';

test('check 1: a fresh install shows the whole demo and an empty ring', async () => {
  await launchApp({ saved: {} });

  expect(find('10 swings · 1 workout · 5 replays')).toBeVisible();
  expect(find('Today: 0 of 20 swings')).toBeVisible();
});

test('check 5: after ten demo swings, the next start opens the paywall', async () => {
  const phone = await startFreeHitting();
  await swing(phone, whips(10));
  await tap('Done');
  await tap('Close');

  await tap('Free Hitting');

  expect(find('You’ve used your demo swings')).toBeVisible();
});

test('check 11: cached Pro keeps its features in airplane mode', async () => {
  const phone = await launchPro({ demo: NO_DEMO });
  phone.billing.setMode('offline');
  await restartApp(phone);

  await startSession('Free Hitting');
  await swing(phone, whip());

  expect(find('Ball speed: 59 km/h')).toBeVisible();
});
