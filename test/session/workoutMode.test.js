import { holdStill, inSequence } from '../../dev/motion/motion';
import { flick } from '../../dev/motion/moves';
import { rally, whip } from '../../dev/motion/strokes';
import { sum } from '../../src/domain/math';
import { SPORT_IDS } from '../../src/domain/sports';
import { reps, timed } from '../../src/domain/workout/blocks';
import { builtInWorkoutsOf } from '../../src/domain/workout/builtInWorkouts';
import { openWorkout, perform, playThrough } from '../support/coach';

test.each(SPORT_IDS.flatMap(builtInWorkoutsOf))(
  '$sport’s $name runs to its end and counts exactly its reps',
  async (workout) => {
    const playing = await openWorkout(workout);

    const played = await playThrough(playing);

    expect(playing.run().reps).toEqual(played);
    expect(playing.phone.sqlite.query('SELECT swingCount, finishedWorkout FROM sessions')).toEqual([
      { swingCount: sum(played), finishedWorkout: 1 },
    ]);
  },
);

test('with no rest, the last rep’s recovery is not the next block’s first rep', async () => {
  const { phone, run } = await openWorkout({
    blocks: [reps('forehand', 1, 0), reps('dink', 5, 0)],
  });

  await perform(phone, whip());

  expect(run().reps).toEqual([1, 0]);
});

test('the backswing of a stroke that comes too late is no rep', async () => {
  const { phone, run } = await openWorkout({ blocks: [timed('forehand', 10, 0)] });

  await perform(phone, inSequence(holdStill(9400), whip()));

  expect(run().reps).toEqual([0]);
});

test('a slow stroke that peaks just before the end is a rep, though it is counted after', async () => {
  const { phone, run } = await openWorkout({ blocks: [timed('forehand', 10, 0)] });

  await perform(phone, inSequence(holdStill(9600), flick(8, 400)));

  expect(run().reps).toEqual([1]);
});

test('a planned rest counts as practice in full, and never pauses the workout', async () => {
  const { phone } = await openWorkout({
    blocks: [timed('forehand', 10, 200), timed('serve', 10, 0)],
  });

  await perform(phone, whip(), 230_000);

  expect(phone.sqlite.query('SELECT practiceSec FROM days')).toEqual([
    { practiceSec: expect.closeTo(220) },
  ]);
});

test('a mixed block stores each swing under its own name', async () => {
  const { phone } = await openWorkout({ blocks: [reps('mixed', 2, 0)] });

  await perform(phone, rally(2));

  expect(phone.sqlite.query('SELECT stroke FROM swings')).toEqual([
    { stroke: 'forehand' },
    { stroke: 'backhand' },
  ]);
});
