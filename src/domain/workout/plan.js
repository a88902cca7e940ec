import { GROUNDSTROKES, overheadIn } from '../sports';
import { CALLED, easy, flatOut, MIXED, reps, timed } from './blocks';
import { TEST_BLOCKS } from './speedTest';

export const SESSIONS_A_WEEK = 3;

const WARM_UP = [
  easy(reps('forehand', 8, 10)),
  easy(reps('backhand', 8, 10)),
  easy(reps(MIXED, 8, 20)),
];

const bothSides = (count, restSec) => GROUNDSTROKES.map((stroke) => reps(stroke, count, restSec));

// Each test follows the same work, so that their results can be compared.
const testSession = (focus, { touch }) => ({
  focus,
  tip: 'It ends with the speed test. Stop if anything hurts.',
  blocks: [reps(touch, 12, 15), ...bothSides(8, 15), easy(reps(MIXED, 6, 30)), ...TEST_BLOCKS],
});

const sideSession = (stroke, { touch }) => ({
  focus: `The ${stroke}`,
  tip: 'Keep the same shape as the pace goes up.',
  blocks: [
    reps(stroke, 12, 20),
    reps(stroke, 12, 20),
    reps(touch, 12, 20),
    flatOut(reps(stroke, 5, 25)),
    easy(reps(MIXED, 8, 0)),
  ],
});

const callsSession = (focus, count, { touch }) => ({
  focus,
  tip: 'Come back to ready after each swing, and wait for the call.',
  blocks: [
    reps(CALLED, count, 25),
    reps(touch, 14, 20),
    reps(CALLED, count, 25),
    timed(MIXED, 40, 0),
  ],
});

const sessionsWith = (strokes) => [
  testSession('Your first test', strokes),
  sideSession('forehand', strokes),
  testSession('A second test', strokes),
  sideSession('backhand', strokes),
  callsSession('Called balls', 14, strokes),
  testSession('The halfway test', strokes),
  {
    focus: 'Serve and net',
    tip: 'Check the ceiling, and take your time between serves.',
    blocks: [
      easy(reps('serve', 6, 20)),
      reps('serve', 8, 25),
      reps('volley', 12, 20),
      reps(strokes.overhead, 6, 25),
      reps(strokes.touch, 12, 0),
    ],
  },
  {
    focus: 'Long rallies',
    tip: 'Find a rhythm that you can hold to the end.',
    blocks: [
      timed(MIXED, 45, 25),
      timed(strokes.touch, 30, 20),
      timed(MIXED, 60, 30),
      timed(strokes.touch, 30, 20),
      timed(MIXED, 45, 0),
    ],
  },
  testSession('The third-week test', strokes),
  {
    focus: 'Changing pace',
    tip: 'Stay just as loose when you go flat out.',
    blocks: [
      ...bothSides(10, 20),
      ...bothSides(6, 30).map(flatOut),
      reps(strokes.touch, 12, 20),
      flatOut(reps(MIXED, 6, 25)),
      easy(reps(MIXED, 8, 0)),
    ],
  },
  callsSession('Match play', 24, strokes),
  testSession('Your last test', strokes),
];

/** The four-week plan's twelve workouts. `planId` marks them as part of one go through it. */
export const planWorkoutsOf = (sport, planId) =>
  sessionsWith({
    touch: sport === 'pickleball' ? 'dink' : 'volley',
    overhead: overheadIn(sport),
  }).map((session, index) => ({
    ...session,
    sport,
    planId,
    id: `${sport}-plan-${index + 1}`,
    kind: 'plan',
    name: `Plan session ${index + 1}`,
    builtIn: true,
    blocks: [...WARM_UP, ...session.blocks],
  }));

/** Where a stored plan stands. It goes by the sessions that are `done`, not by the calendar. */
export function planProgressOf({ id, sport, done }) {
  const workouts = planWorkoutsOf(sport, id);
  const doneCount =
    workouts.findLastIndex((workout) => done.some(({ workoutId }) => workoutId === workout.id)) + 1;
  return {
    id,
    workouts,
    doneCount,
    next: workouts[doneCount] ?? null,
    lastDate: done.at(-1)?.date ?? null,
  };
}
