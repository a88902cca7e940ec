import { act, screen } from '@testing-library/react-native';
import { holdStill, inSequence, repeated } from '../../../dev/motion/motion';
import { slowPush, whip } from '../../../dev/motion/strokes';
import { DEMO } from '../../../src/domain/access/allowance';
import { TEST_BLOCKS } from '../../../src/domain/workout/speedTest';
import { comeBackAt, launchApp, openApp, setUpPhone, TODAY, wait } from '../../support/app';
import { openWorkout, playThrough } from '../../support/coach';
import {
  find,
  openTab,
  startSession,
  storedCount,
  storedValue,
  swing,
  tap,
  whips,
} from '../../support/player';
import { openOwnWorkout, repsBlock, startOwnWorkout, timedBlock } from '../../support/workouts';

const TWO_BLOCKS = [repsBlock('backhand', 2, 10), repsBlock('serve', 2)];

test('the list shows the chosen sport’s workouts, with their length', async () => {
  await launchApp();
  await openTab('Workouts');
  await tap('Padel');

  expect(find('Back-Glass Ladder')).toBeVisible();
  expect(find('6 min · 9 blocks')).toBeVisible();
});

test('the demo workout is spent at the first "Go", as the player was told', async () => {
  const phone = await openOwnWorkout(TWO_BLOCKS, { demo: DEMO });
  expect(find('Starting uses your one demo workout.')).toBeVisible();

  await tap('Start');
  expect(storedValue(phone, 'allowance').workoutsLeft).toBe(1);

  await wait(3000);
  expect(storedValue(phone, 'allowance').workoutsLeft).toBe(0);
});

test('with the demo workout used, Start opens the paywall', async () => {
  await startOwnWorkout(TWO_BLOCKS, { demo: { workoutsLeft: 0 } });
  expect(find('You’ve used your demo workout')).toBeVisible();
});

test('a rep is saved at once, with its block’s stroke', async () => {
  const phone = await startOwnWorkout(TWO_BLOCKS);
  await swing(phone, whip());
  expect(phone.sqlite.query('SELECT stroke FROM swings')).toEqual([{ stroke: 'backhand' }]);
});

test('a swing in a rest neither counts nor sounds', async () => {
  const phone = await startOwnWorkout(TWO_BLOCKS);
  await swing(phone, whips(4));
  expect(storedCount(phone, 'swings')).toBe(2);
  expect(phone.sounds.hits()).toHaveLength(2);
});

test('locking the phone at rep 7 and coming back finds it paused at 7', async () => {
  const phone = await startOwnWorkout([repsBlock('forehand', 15)]);
  await swing(phone, whips(7));

  await comeBackAt(phone, `${TODAY} 10:20`);

  expect(find('Paused 7 of 15')).toBeVisible();
});

test('after a pause the coach calls what is left of the block', async () => {
  const phone = await startOwnWorkout([repsBlock('forehand', 15)]);
  await swing(phone, whips(2));
  await tap('Pause');

  await startSession('Resume');

  expect(phone.speech.started.at(-1)).toBe('Forehands. Thirteen. Go.');
});

test('the summary has a line for each block', async () => {
  const phone = await startOwnWorkout([repsBlock('backhand', 5), timedBlock('volley', 10)]);
  await swing(phone, whip());
  await tap('Skip');
  await swing(phone, inSequence(whips(2), holdStill(6000)));

  expect(find('1 of 5 reps')).toBeVisible();
  expect(find('2 swings in 10 s')).toBeVisible();
});

test('a finished workout counts in Stats', async () => {
  const phone = await startOwnWorkout([repsBlock('forehand', 2)]);
  await swing(phone, whips(2));
  await tap('Done');
  await openTab('Stats');
  expect(find('Workout: 1')).toBeVisible();
});

test('a workout ended early counts only its swings', async () => {
  const phone = await startOwnWorkout(TWO_BLOCKS);
  await swing(phone, whips(2));
  await tap('End');
  await tap('Done');
  await openTab('Stats');

  expect(find('Workouts: 0')).toBeVisible();
  expect(find('Swings: 2')).toBeVisible();
});

test('the summary tells a skipped block from one that was not reached', async () => {
  await startOwnWorkout(TWO_BLOCKS);

  await tap('Skip');
  await tap('End');

  expect(screen.getAllByText(/Skipped|Not reached/).map((text) => text.props.children)).toEqual([
    'Skipped',
    'Not reached',
  ]);
});

test('the summary says when a workout will not count', async () => {
  await startOwnWorkout(TWO_BLOCKS);

  await tap('End');

  expect(find(/won’t count as a workout in Stats/)).toBeVisible();
});

test('an easy block has no score', async () => {
  await swing(await startOwnWorkout([{ ...repsBlock('forehand', 1), effort: 'easy' }]), slowPush());

  expect(find('Workout complete')).toBeVisible();
  expect(screen.queryByText(/at hit speed/)).toBeNull();
});

test('the summary gives the calls answered, and the longest run', async () => {
  const phone = await startOwnWorkout([repsBlock('called', 4)]);

  for (const obeys of [true, true, false, true]) {
    const wantsForehand = screen.queryByText('Forehand!') !== null;
    await swing(phone, whip(wantsForehand === obeys ? 'forehand' : 'backhand'));
  }

  expect(find('Calls answered: 3 of 4')).toBeVisible();
  expect(find('Longest run: 2')).toBeVisible();
});

test('a speed test is shown against the first and the last', async () => {
  const phone = await setUpPhone({ store: 'active' });
  for (const peakAngVel of [16, 18]) {
    await playThrough(await openWorkout({ blocks: TEST_BLOCKS }, { phone }), { peakAngVel });
  }
  await openApp(phone);
  await openTab('Workouts');
  await tap('Speed Test');
  await tap('Start');
  while (!screen.queryByLabelText('Forehands 0 of 5')) await tap('Skip');

  await swing(
    phone,
    repeated(5, 2000, () => whip('forehand', 24)),
  );
  await tap('End');

  expect(find('Forehand: first 53, last 59, today 64, change +5')).toBeVisible();
});

test('a timed block shows its unit', async () => {
  await startOwnWorkout([timedBlock('dink', 35)]);

  expect(find('Dinks 35 s left · 0 swings so far')).toBeVisible();
});

test('a card says when its workout was last done', async () => {
  await swing(await startOwnWorkout([repsBlock('forehand', 1)]), whip());

  await tap('Done');

  expect(find('Last done today')).toBeVisible();
});

test('a tapped reminder leaves a paused workout alone', async () => {
  const phone = await startOwnWorkout(TWO_BLOCKS);
  await tap('Pause');

  act(() => phone.reminders.tap());
  await wait(500);

  expect(find('Resume')).toBeVisible();
});
