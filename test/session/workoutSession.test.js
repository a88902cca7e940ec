import { holdStill, inSequence, repeated } from '../../dev/motion/motion';
import { flick } from '../../dev/motion/moves';
import { dink, slowPush, volley, whip } from '../../dev/motion/strokes';
import { COUNTDOWN_SEC } from '../../src/constants/session.constants';
import { openCore } from '../../src/core';
import { sum } from '../../src/domain/math';
import { BUILT_IN_WORKOUTS } from '../../src/domain/workout/builtInWorkouts';
import { workoutMode } from '../../src/session/modes/workoutMode';
import { createSwingSession } from '../../src/session/swingSession';
import { createPhone } from '../fakes/phone.fake';
import { loadSqlJs } from '../fakes/sqlite.fake';
import { advanceTime, freezeTimeAt } from '../support/time';

const MOTIONS = {
  forehand: () => whip(),
  backhand: () => slowPush('backhand'),
  serve: () => whip('serve'),
  volley,
  dink,
};

const blockOf = (stroke, type, target, restSec = 0) => ({ stroke, type, target, restSec });

async function startWorkout(workout, engineState = 'working') {
  await loadSqlJs();
  freezeTimeAt('2027-03-10 10:00');
  const phone = createPhone();
  phone.speech.engine.state = engineState;
  phone.sensors.configure({ rateHz: 100 });
  const session = createSwingSession(
    await openCore(phone.services),
    workoutMode({ sport: 'tennis', ...workout }),
  );
  await session.open();
  await advanceTime(COUNTDOWN_SEC * 1000);
  return { phone, run: () => session.live.getState().run };
}

async function perform(phone, motion) {
  phone.sensors.play(motion);
  await advanceTime(motion.durationMs + 2000);
}

test.each(BUILT_IN_WORKOUTS)(
  '$name runs to its end and counts exactly its reps',
  async (workout) => {
    const { phone, run } = await startWorkout(workout);
    const played = workout.blocks.map(() => 0);

    while (run().phase !== 'finished') {
      const { phase, index, secondsLeft } = run();
      if (phase === 'work' && (secondsLeft ?? Infinity) > 2) {
        await perform(phone, MOTIONS[workout.blocks[index].stroke](played[index]));
        played[index] += 1;
      } else {
        await advanceTime(1000);
      }
    }

    expect(run().reps).toEqual(
      workout.blocks.map(({ type, target }, index) => (type === 'reps' ? target : played[index])),
    );
    expect(phone.sqlite.query('SELECT sport, swingCount, finishedWorkout FROM sessions')).toEqual([
      { sport: workout.sport, swingCount: sum(played), finishedWorkout: 1 },
    ]);
  },
);

test('with no rest, the last rep’s recovery is not the next block’s first rep', async () => {
  const { phone, run } = await startWorkout({
    blocks: [blockOf('forehand', 'reps', 1), blockOf('dink', 'reps', 5)],
  });
  await perform(phone, whip());
  expect(run().reps).toEqual([1, 0]);
});

test('a slow stroke made before a block was called is not its rep', async () => {
  const { phone, run } = await startWorkout({
    blocks: [blockOf('volley', 'reps', 4), blockOf('serve', 'reps', 1)],
  });
  await perform(phone, repeated(5, 1500, volley));
  expect(run().reps).toEqual([4, 0]);
});

test('the backswing of a stroke that comes too late is no rep', async () => {
  const { phone, run } = await startWorkout({ blocks: [blockOf('forehand', 'timed', 10)] });
  await perform(phone, inSequence(holdStill(9400), whip()));
  expect(run().reps).toEqual([0]);
});

test('planned rests count as practice', async () => {
  const { phone } = await startWorkout({
    blocks: [blockOf('forehand', 'timed', 10, 20), blockOf('serve', 'timed', 10)],
  });
  await perform(phone, inSequence(whip(), holdStill(60_000)));
  expect(phone.sqlite.query('SELECT practiceSec FROM days')).toEqual([
    { practiceSec: expect.closeTo(40) },
  ]);
});

describe('the coach', () => {
  const NO_RESTS = { blocks: [blockOf('forehand', 'reps', 6), blockOf('backhand', 'reps', 6)] };
  const twoASecond = repeated(12, 500, () => flick(18, 300));

  test('talks a player through a timed block and its rest', async () => {
    const { phone } = await startWorkout({
      blocks: [blockOf('volley', 'timed', 20, 5), blockOf('backhand', 'reps', 15)],
    });
    await advanceTime(27_000);

    expect(phone.speech.started).toEqual([
      'Volleys. Twenty seconds. Go.',
      'Halfway.',
      'Three',
      'Two',
      'One',
      'Rest. Next, backhands.',
      'Backhands. Fifteen. Go.',
    ]);
  });

  test('never cuts a block’s call, even with no rest and two swings a second', async () => {
    const { phone } = await startWorkout(NO_RESTS);
    await perform(phone, twoASecond);

    const whole = phone.speech.started.filter((text) => !phone.speech.cut.includes(text));
    expect(whole).toEqual(expect.arrayContaining(['Forehands. Six. Go.', 'Backhands. Six. Go.']));
  });

  test('drops the counts that went stale during a call', async () => {
    const { phone } = await startWorkout(NO_RESTS);
    await perform(phone, twoASecond);

    expect(phone.speech.started).not.toContain('One');
  });

  test('still calls the first block when the speech engine starts late', async () => {
    const { phone } = await startWorkout(NO_RESTS, 'late');
    await advanceTime(1000);
    await advanceTime(1000);
    expect(phone.speech.started).toEqual(['Forehands. Six. Go.']);
  });

  test.each(['missing', 'silent'])(
    'gives way to tones when the speech engine is %s',
    async (engineState) => {
      const { phone } = await startWorkout(
        { blocks: [blockOf('forehand', 'reps', 2), blockOf('serve', 'reps', 1)] },
        engineState,
      );
      await perform(
        phone,
        repeated(3, 3000, () => whip()),
      );

      expect(phone.sounds.tones().slice(COUNTDOWN_SEC)).toEqual(['go', 'tick', 'go', 'chime']);
    },
  );
});
