import { screen } from '@testing-library/react-native';
import { holdStill, inSequence } from '../../../dev/motion/motion';
import { flick } from '../../../dev/motion/moves';
import { slowPush, whip } from '../../../dev/motion/strokes';
import { comeBackAt, launchApp, launchPro, NO_DEMO, restartApp, TODAY } from '../../support/app';
import {
  find,
  practise,
  pushAndLook,
  startFreeHitting,
  startSession,
  swing,
  tap,
  whips,
} from '../../support/player';

test('a silent swing spends the demo, and a Rally does not', async () => {
  const phone = await launchApp();
  await practise(phone, slowPush(), 'Free Hitting');
  await practise(phone, whips(2), 'Rally');
  expect(find('9 swings · 1 workout · 5 replays')).toBeVisible();
});

test('the last demo swing gets its sound and speed, then a spoken notice', async () => {
  const phone = await startFreeHitting({ demo: { ...NO_DEMO, swingsLeft: 1 } });

  await swing(phone, whips(3));

  expect(phone.sounds.hits()).toHaveLength(1);
  expect(find('Best: 59 km/h')).toBeVisible();
  expect(phone.speech.started).toEqual(['That was your last demo swing.']);
});

test('buying Pro after the last demo swing goes on with Free Hitting', async () => {
  const phone = await startFreeHitting({ demo: { swingsLeft: 1 } });
  await swing(phone, whip());
  await tap('Done');

  await tap('Start free trial');

  expect(find(/Take your grip/)).toBeVisible();
});

test('Pro that arrives during the last summary lets the player go Home', async () => {
  const phone = await startFreeHitting({ demo: { swingsLeft: 1 } });
  await swing(phone, whip());
  phone.billing.setMode('active');
  await comeBackAt(phone, `${TODAY} 11:00`);

  await tap('Done');

  expect(find('Shot Analysis')).toBeVisible();
});

test('a stroke that Stop settles can be the one that ends the demo', async () => {
  await pushAndLook(await startFreeHitting({ demo: { swingsLeft: 1 } }));

  await tap('Stop');

  expect(find('Swing: 1')).toBeVisible();
  expect(screen.queryByText('Keep going')).toBeNull();
});

test('with one demo swing left, a whip that sounds counts before a push that was in doubt', async () => {
  const phone = await startFreeHitting({ demo: { swingsLeft: 1 } });

  await swing(phone, inSequence(flick(8, 400), holdStill(900), flick(20, 400)));

  expect(phone.sqlite.query('SELECT hit FROM swings')).toEqual([{ hit: 1 }]);
});

test.each([
  [{ swingsLeft: 0 }, true],
  [NO_DEMO, false],
])('with %j, Rally shows speeds: %s', async (demo, showsSpeeds) => {
  const phone = await launchApp({ demo });
  await startSession('Rally');

  await swing(phone, whip());

  expect(screen.queryAllByText(/km\/h/).length > 0).toBe(showsSpeeds);
});

test('losing the stored allowance does not give back what was used', async () => {
  const phone = await launchApp();
  await practise(phone, whips(3), 'Free Hitting');

  phone.storage.items.delete('allowance');
  await restartApp(phone);

  expect(find('7 swings · 1 workout · 5 replays')).toBeVisible();
});

test('nothing is spent under Pro', async () => {
  const phone = await launchPro();
  await practise(phone, whips(2), 'Free Hitting');

  phone.billing.setMode('expired');
  await restartApp(phone);
  await tap('Pro has ended');

  expect(find('10 Free Hitting swings')).toBeVisible();
});

test('a session that is running when Pro lapses finishes as it began', async () => {
  const phone = await startFreeHitting({ store: 'active', demo: NO_DEMO });
  phone.billing.setMode('expired');
  await comeBackAt(phone, `${TODAY} 11:00`);

  await startSession('Resume');
  await swing(phone, whips(2));

  expect(find('2 swings')).toBeVisible();
  expect(find('Ball speed: 59 km/h')).toBeVisible();
});

test('a Pro setting comes back with Pro', async () => {
  const phone = await launchApp({ store: 'expired', demo: NO_DEMO, settings: { goalSwings: 35 } });
  expect(find('Today: 0 of 30 swings')).toBeVisible();

  phone.billing.setMode('active');
  await comeBackAt(phone, `${TODAY} 11:00`);

  expect(find('Today: 0 of 35 swings')).toBeVisible();
});

// The trial began on 10 March at 10:00 and lasts seven days.
test.each([
  ['2027-03-20 09:59', false],
  ['2027-03-20 10:01', true],
])('offline at %s, the grace is over: %s', async (time, isOver) => {
  const phone = await launchApp({ store: 'trial' });
  phone.billing.setMode('offline');

  await comeBackAt(phone, time);

  expect(screen.queryByText('Couldn’t confirm Pro') !== null).toBe(isOver);
});
