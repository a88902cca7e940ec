import * as fc from 'fast-check';
import { range, sum } from '../../src/domain/math';
import { workoutReducer } from '../../src/reducers/workout.reducer';
import { blockIndexAt, countsAsFinished, initialWorkoutRun } from '../../src/reducers/workoutRun';

const block = (type, target, restSec = 0) => ({ stroke: 'forehand', type, target, restSec });
const at = (nowMs, type, atMs = nowMs) => ({ type, nowMs, atMs });

/** The first block's work begins at time 0. */
const play = (blocks, ...actions) =>
  [at(-3000, 'start'), ...actions].reduce(workoutReducer, initialWorkoutRun(blocks));

test('a 3 s stall does not lengthen a rest', () => {
  const state = play(
    [block('timed', 10, 15), block('reps', 5)],
    at(9900, 'tick'),
    at(13_000, 'tick'),
  );
  expect(state).toMatchObject({ phase: 'rest', secondsLeft: 12 });
});

test('a stroke that peaks in a timed block is its rep, even if it is counted in the rest', () => {
  expect(play([block('timed', 10, 15), block('reps', 5)], at(11_500, 'swing', 9800)).reps).toEqual([
    1, 0,
  ]);
});

test('a stroke that peaks in a rest is no rep, even if it is counted in the next block', () => {
  expect(
    play([block('timed', 10, 15), block('reps', 5)], at(26_000, 'swing', 24_500)).reps,
  ).toEqual([0, 0]);
});

test('a pause keeps the time that was left', () => {
  const state = play(
    [block('timed', 30)],
    at(10_000, 'pause'),
    at(500_000, 'start'),
    at(503_000, 'tick'),
  );
  expect(state).toMatchObject({ phase: 'work', secondsLeft: 20 });
});

test('a tick within the same second gives the same state', () => {
  const state = play([block('timed', 30)], at(100, 'tick'));
  expect(workoutReducer(state, at(200, 'tick'))).toBe(state);
});

test.each([
  [1, false],
  [2, true],
])('reaching the end with %i of 4 reps counts as finished: %s', (reps, counts) => {
  const swings = range(reps).map((index) => at(1000 * (index + 1), 'swing'));
  expect(countsAsFinished(play([block('reps', 4)], ...swings, at(9000, 'skip')))).toBe(counts);
});

test('sitting out a timed workout does not count as finishing it', () => {
  expect(countsAsFinished(play([block('timed', 10)], at(10_000, 'tick')))).toBe(false);
});

describe('in any order of actions', () => {
  const anyBlocks = fc.array(
    fc
      .oneof(
        fc.tuple(fc.constant('reps'), fc.integer({ min: 1, max: 4 }), fc.nat(3)),
        fc.tuple(fc.constant('timed'), fc.integer({ min: 10, max: 12 }), fc.nat(3)),
      )
      .map((parts) => block(...parts)),
    { minLength: 1, maxLength: 5 },
  );
  const anySteps = fc.array(
    fc.record({
      type: fc.constantFrom('swing', 'swing', 'tick', 'pause', 'skip', 'stop', 'start'),
      afterMs: fc.nat(4000),
      lateMs: fc.nat(1800),
    }),
    { size: 'large' },
  );

  function run(blocks, steps) {
    let state = play(blocks);
    let nowMs = 0;
    let counted = 0;
    for (const { type, afterMs, lateMs } of steps) {
      nowMs += afterMs;
      state = workoutReducer(state, at(nowMs, 'tick'));
      if (type === 'swing' && blockIndexAt(state, nowMs - lateMs) !== null) counted += 1;
      state = workoutReducer(state, at(nowMs, type, nowMs - lateMs));
    }
    return { state, nowMs, counted };
  }

  test('no counted swing is lost', () => {
    fc.assert(
      fc.property(anyBlocks, anySteps, (blocks, steps) => {
        const { state, counted } = run(blocks, steps);
        expect(sum(state.reps)).toBe(counted);
      }),
    );
  });

  test('a player who resumes and keeps swinging reaches the end', () => {
    fc.assert(
      fc.property(anyBlocks, anySteps, (blocks, steps) => {
        const { state, nowMs } = run(blocks, steps);
        const swings = range(90).map((second) => at(nowMs + 1000 * (second + 1), 'swing'));

        expect([at(nowMs, 'start'), ...swings].reduce(workoutReducer, state).phase).toBe(
          'finished',
        );
      }),
    );
  });
});

test('a rest of twenty seconds starts at twenty, whatever the clock’s fraction', () => {
  const firstSeconds = range(50).map(
    (step) =>
      play([block('reps', 1, 20), block('reps', 1)], at(247_000 + step / 7, 'swing')).secondsLeft,
  );

  expect(new Set(firstSeconds)).toEqual(new Set([20]));
});
