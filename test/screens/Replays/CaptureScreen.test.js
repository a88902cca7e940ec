import { holdStill, inSequence, repeated } from '../../../dev/motion/motion';
import { flick } from '../../../dev/motion/moves';
import { slowPush } from '../../../dev/motion/strokes';
import { launchApp, lockPhone, wait } from '../../support/app';
import {
  fillDisk,
  find,
  pushAndLook,
  recordReplay,
  startCapture,
  storedCount,
  storedValue,
  tap,
} from '../../support/player';

test('"Ready" follows the countdown', async () => {
  const phone = await launchApp();

  await startCapture();

  expect(phone.speech.started).toEqual(['Ready']);
});

test('no stroke in 15 seconds saves and spends nothing', async () => {
  const phone = await launchApp();
  await startCapture();
  await wait(15_000);

  expect(find('No stroke in 15 seconds')).toBeVisible();
  expect(find('5 demo replays left')).toBeVisible();
  expect(storedCount(phone, 'sessions')).toBe(0);
});

test('a capture takes one stroke, which counts toward the goal', async () => {
  const phone = await launchApp();
  await recordReplay(
    phone,
    repeated(3, 600, () => flick(20, 400)),
  );
  await tap('Back');
  expect(find('Today: 1 of 20 swings')).toBeVisible();
});

test.each([
  [22, 59],
  [10, 27],
])(
  'a small move is not taken for the stroke of %i rad/s that comes 3 s later',
  async (peak, kmh) => {
    await recordReplay(
      await launchApp(),
      inSequence(flick(-7, 500), holdStill(3000), flick(peak, 400), holdStill(1000)),
    );
    expect(find(`Ball (est.): ${kmh} km/h`)).toBeVisible();
  },
);

test('a slow push is captured too', async () => {
  await recordReplay(await launchApp(), slowPush());
  expect(find('Ball (est.): 24 km/h')).toBeVisible();
});

describe.each([
  ['Cancel', () => tap('Cancel')],
  ['leaving the app', lockPhone],
])('%s after a small move', (_, interrupt) => {
  test('saves and spends nothing', async () => {
    const phone = await launchApp();
    await startCapture();
    await pushAndLook(phone);

    await interrupt(phone);
    await wait(6000);

    expect(storedCount(phone, 'swings') + storedCount(phone, 'replays')).toBe(0);
    expect(storedValue(phone, 'allowance').replaysLeft).toBe(5);
  });
});

test('a hit is kept if the phone is locked just after it', async () => {
  const phone = await launchApp();
  await startCapture();
  phone.sensors.play(flick(20, 400));
  await wait(500);

  await lockPhone(phone);

  expect(storedCount(phone, 'replays')).toBe(1);
});

test('a replay that could not be saved is saved once there is room', async () => {
  const phone = await launchApp();
  fillDisk(phone);
  await recordReplay(phone);

  phone.disk.setFull(false);
  await wait(3000);

  expect(find('Tennis forehand')).toBeVisible();
});

test('with no replays left, Shot Analysis opens the paywall', async () => {
  await launchApp({ demo: { replaysLeft: 0 } });
  await tap('Shot Analysis');
  expect(find('You’ve used your demo replays')).toBeVisible();
});
