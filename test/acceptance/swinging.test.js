import { flick } from '../../dev/motion/moves';
import { slowPush, whip } from '../../dev/motion/strokes';
import { MINUTE_MS } from '../../src/domain/progress/dates';
import { launchApp, TODAY, wait } from '../support/app';
import { find, practise, startFreeHitting, swing, whips } from '../support/player';

test('check 2: a slow push is counted, with no sound and no hit', async () => {
  const phone = await startFreeHitting({ settings: { sport: 'tennis' } });

  await swing(phone, slowPush());

  expect(find('1 swing')).toBeVisible();
  expect(phone.sounds.hits()).toEqual([]);
  expect(phone.sqlite.query('SELECT hit FROM swings')).toEqual([{ hit: 0 }]);
});

test('check 3: a whip plays the hit sound and shows its ball speed', async () => {
  const phone = await startFreeHitting();

  await swing(phone, whip('forehand', 22));

  expect(phone.sounds.hits()).toEqual(['tennis-medium']);
  expect(find('Ball speed: 59 km/h')).toBeVisible();
});

test('check 4: a swing at the sensor’s maximum shows its speed with "≥"', async () => {
  const phone = await startFreeHitting();

  await swing(phone, flick(50, 300));

  expect(find('Ball speed: ≥ 93 km/h')).toBeVisible();
});

test('check 9: at midnight the ring resets and yesterday’s record is kept', async () => {
  const phone = await launchApp({ at: `${TODAY} 23:59` });
  await practise(phone, whips(3));
  expect(find('Today: 3 of 20 swings')).toBeVisible();

  await wait(MINUTE_MS);

  expect(find('Today: 0 of 20 swings')).toBeVisible();
  expect(phone.sqlite.query('SELECT date, swings FROM days')).toEqual([{ date: TODAY, swings: 3 }]);
});
