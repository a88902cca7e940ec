import { holdStill, inSequence } from '../../dev/motion/motion';
import { whip } from '../../dev/motion/strokes';
import { MAX_TAKE_MS } from '../../src/domain/sound/onset';
import { launchApp, wait } from '../support/app';
import {
  doubleTap,
  find,
  openTab,
  startFreeHitting,
  storedCount,
  swing,
  tap,
  type,
} from '../support/player';
import { openBuilder, openOwnWorkout, repsBlock, startOwnWorkout } from '../support/workouts';

test.each(['Free Hitting', 'Rally'])('"%s" starts one session', async (mode) => {
  const phone = await launchApp();
  await doubleTap(mode);
  expect(phone.sensors.listenerCount()).toBe(2);
});

test('"Keep going" resumes once', async () => {
  const phone = await startFreeHitting();
  await tap('Stop');
  await doubleTap('Keep going');
  await wait(3000);
  expect(phone.sounds.tones().filter((tone) => tone === 'go')).toHaveLength(2);
});

test('"Done" goes back one screen', async () => {
  await startOwnWorkout([repsBlock('forehand', 2)]);
  await doubleTap('End');
  await doubleTap('Done');
  expect(find('New workout')).toBeVisible();
});

test('"Start" starts one workout', async () => {
  const phone = await openOwnWorkout([repsBlock('forehand', 2)]);
  await doubleTap('Start');
  expect(phone.sensors.listenerCount()).toBe(2);
});

test('"Record a stroke" saves one replay', async () => {
  const phone = await launchApp();
  await doubleTap('Shot Analysis');
  await doubleTap('Record a stroke');
  await swing(phone, inSequence(holdStill(4000), whip()));
  expect(storedCount(phone, 'replays')).toBe(1);
});

test('the builder adds one block and saves one workout', async () => {
  const phone = await openBuilder();
  type('Name', 'Once');
  await doubleTap('Add block');
  await doubleTap('Done');
  await doubleTap('Save');
  expect(storedCount(phone, 'workoutBlocks')).toBe(1);
});

test('the recorder makes one take and keeps one sound', async () => {
  const phone = await launchApp();
  await openTab('Settings');
  await tap('Hit sounds');
  await tap('Record your own');
  await doubleTap('Record');
  await wait(MAX_TAKE_MS);
  await doubleTap('Keep');
  expect(storedCount(phone, 'sounds')).toBe(1);
  expect(phone.microphone.files.size).toBe(1);
});

test('the paywall buys once', async () => {
  const phone = await launchApp();
  const purchase = jest.spyOn(phone.billing, 'purchase');
  await doubleTap('Left in your demo');
  await doubleTap('Start free trial');
  expect(purchase).toHaveBeenCalledTimes(1);
});
