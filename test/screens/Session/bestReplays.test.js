import { repeated } from '../../../dev/motion/motion';
import { whip } from '../../../dev/motion/strokes';
import { find, startFreeHitting, storedCount, storedValue, swing, tap } from '../../support/player';
import { sceneOnShow } from '../../support/viewer';

async function finishSession(options) {
  const phone = await startFreeHitting(options);
  const strokes = [
    whip('forehand', 18),
    whip('forehand', 26),
    whip('backhand', 20),
    whip('forehand', 20),
  ];
  await swing(
    phone,
    repeated(4, 2500, (index) => strokes[index]),
  );
  await tap('Stop');
  return phone;
}

test('the summary replays the fastest swing of a stroke', async () => {
  await finishSession({ store: 'active' });

  await tap('Fastest forehand');

  expect(find('Ball (est.): 69 km/h')).toBeVisible();
});

test('that replay runs on past the moment at which its swing was counted', async () => {
  await finishSession({ store: 'active' });

  await tap('Fastest backhand');

  expect(sceneOnShow().model.poses.at(-1).tMs).toBeGreaterThanOrEqual(2490);
});

test('saving it counts no second swing', async () => {
  const phone = await finishSession({ store: 'active' });

  await tap('Fastest forehand');

  expect(storedCount(phone, 'swings')).toBe(4);
});

test('in the demo it asks first, and a no spends nothing', async () => {
  const phone = await finishSession();

  await tap('Fastest forehand');
  await tap('Cancel');

  expect(storedValue(phone, 'allowance').replaysLeft).toBe(5);
});

test('in the demo it spends one replay, however often it is watched', async () => {
  const phone = await finishSession();
  await tap('Fastest forehand');
  await tap('Save replay');
  await tap('Back');

  await tap('Fastest forehand');

  expect(find('Tennis forehand')).toBeVisible();
  expect(storedValue(phone, 'allowance').replaysLeft).toBe(4);
});
