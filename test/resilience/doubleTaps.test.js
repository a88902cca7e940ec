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
  tapHastily,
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

describe('a second tap 200 ms later misses what took the first one’s place', () => {
  const THREE_BLOCKS = [
    repsBlock('forehand', 2, 20),
    repsBlock('backhand', 2),
    repsBlock('serve', 2),
  ];
  const tapping =
    (open, ...names) =>
    async () => {
      await open();
      for (const name of names) await tap(name);
    };
  const openWorkout = () => openOwnWorkout(THREE_BLOCKS);
  const startWorkout = () => startOwnWorkout(THREE_BLOCKS);
  const openSettings = () => launchApp().then(() => openTab('Settings'));
  const endDemo = async () => swing(await startFreeHitting({ demo: { swingsLeft: 1 } }), whip());

  test.each([
    ['Stop', 'Done', 'Keep going', startFreeHitting],
    ['Pause', 'Resume', 'Paused', startFreeHitting],
    ['End', 'Done', 'Keep going', startWorkout],
    ['Skip', 'Skip', 'Rest', startWorkout],
    ['Start', 'End', 'Take your grip', openWorkout],
    ['Record a stroke', 'Cancel', 'Take your grip', tapping(launchApp, 'Shot Analysis')],
    ['Remove block 1', 'Remove block 1', '2. Serve', tapping(openWorkout, 'Edit')],
    ['Done', 'Save', '4. Serve', tapping(openWorkout, 'Edit', 'Add block')],
    ['Done', 'Close', 'Thwock Pro', endDemo],
    ['Stop', 'Keep', 'Redo', tapping(openSettings, 'Hit sounds', 'Record your own', 'Record')],
    ['Hit sounds', 'Back', 'Shuffle', openSettings],
  ])('%s and then %s leaves "%s"', async (first, second, expected, prepare) => {
    await prepare();
    await wait(500);

    await tapHastily(first);
    await tapHastily(second);
    await wait(500);

    expect(find(expected)).toBeVisible();
  });
});
