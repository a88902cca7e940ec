import { holdStill, repeated } from '../../dev/motion/motion';
import { flick } from '../../dev/motion/moves';
import { whip } from '../../dev/motion/strokes';
import { COUNTDOWN_SEC } from '../../src/constants/session.constants';
import { easy, flatOut, reps, timed } from '../../src/domain/workout/blocks';
import { setUpPhone, TODAY } from '../support/app';
import { openWorkout, perform, playThrough } from '../support/coach';
import { addHistory, swingOn } from '../support/history';
import { advanceTime } from '../support/time';

const swingsAt = (shape, peaks) =>
  repeated(peaks.length, 3000, (index) => whip(shape, peaks[index]));

/** All that is said after the opening and the first call. */
async function scriptOf(blocks, motion, options) {
  const { phone } = await openWorkout({ blocks }, options);
  await advanceTime(2000);
  phone.speech.started.length = 0;
  await perform(phone, motion, 4000);
  return phone.speech.started;
}

test('the opening gives the name, the length and the tip, and is heard to its end', async () => {
  const { phone } = await openWorkout({
    name: 'Drill 2',
    tip: 'Stay low, and keep your eyes on the ball.',
    blocks: [timed('volley', 240, 0)],
  });

  expect(phone.speech.started).toEqual([
    'Drill two. Four minutes. Stay low, and keep your eyes on the ball.',
  ]);
  expect(phone.speech.cut).toEqual([]);
});

test('a block is counted down, and its rest says how it went and what is next', async () => {
  expect(
    await scriptOf(
      [reps('forehand', 4, 15), reps('volley', 12, 0)],
      swingsAt('forehand', [18, 20, 20, 20]),
    ),
  ).toEqual([
    'One',
    'Two more',
    'Last one',
    'Average fifty-two. Rest fifteen. Next, twelve volleys.',
  ]);
});

test('an easy block is not scored', async () => {
  expect(await scriptOf([easy(reps('forehand', 1, 15)), timed('dink', 30, 0)], whip())).toEqual([
    'That’s one. Rest fifteen. Next, thirty seconds of dinks.',
  ]);
});

test('a flat-out block speaks each speed, the last one too', async () => {
  expect(await scriptOf([flatOut(reps('forehand', 2, 0))], swingsAt('forehand', [20, 22]))).toEqual(
    ['Fifty-three', 'Fifty-nine', 'Workout complete. Average fifty-six.'],
  );
});

test('a timed block has a halfway mark and its last seconds', async () => {
  expect(
    await scriptOf([timed('volley', 20, 5), reps('backhand', 15, 0)], holdStill(21_000)),
  ).toEqual(['Halfway.', 'Three', 'Two', 'One', 'Rest five.', 'Backhands. Fifteen. Go.']);
});

test('two swings in a row on the wrong side get the stroke again, once a block, and still count', async () => {
  expect(await scriptOf([reps('forehand', 10, 0)], swingsAt('backhand', [20, 20, 20, 20]))).toEqual(
    ['One', 'Forehands!', 'Three', 'Four'],
  );
});

test('a record takes the place of the count', async () => {
  const phone = await setUpPhone();
  await addHistory(phone.sqlite, [swingOn(TODAY)]);

  expect(
    await scriptOf([reps('forehand', 10, 0)], swingsAt('forehand', [18, 22]), { phone }),
  ).toEqual(['One', 'New record! Fifty-nine.']);
});

test('a called block calls a side after each swing, and both come up', async () => {
  expect(
    new Set(await scriptOf([reps('called', 20, 0)], swingsAt('forehand', Array(8).fill(20)))),
  ).toEqual(new Set(['Forehand!', 'Backhand!']));
});

test('the end sets the result against the last time', async () => {
  const workout = { blocks: [reps('forehand', 2, 0)] };
  const first = await openWorkout(workout);
  await playThrough(first, { peakAngVel: 22 });

  await playThrough(await openWorkout(workout, first), { peakAngVel: 20 });

  expect(first.phone.speech.started.at(-1)).toBe(
    'Workout complete. Average fifty-three, down six on last time.',
  );
});

test('a fast player never has a block’s call cut off', async () => {
  const { phone } = await openWorkout({ blocks: [reps('forehand', 6, 0), reps('forehand', 6, 0)] });

  await perform(
    phone,
    repeated(12, 500, () => flick(18, 300)),
  );

  expect(phone.speech.started.filter((text) => text.endsWith('Go.'))).toHaveLength(2);
  expect(phone.speech.cut.filter((text) => text.endsWith('Go.'))).toEqual([]);
});

test.each(['missing', 'silent'])(
  'tones take over when the speech engine is %s',
  async (engineState) => {
    const { phone } = await openWorkout(
      { blocks: [reps('forehand', 2, 0), reps('serve', 1, 0)] },
      { engineState },
    );

    await perform(phone, swingsAt('forehand', [20, 20, 20]));

    expect(phone.sounds.tones().slice(COUNTDOWN_SEC)).toEqual(['go', 'tick', 'go', 'chime']);
  },
);
