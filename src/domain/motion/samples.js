import { valueAt } from './series';
import { mixed } from './vector';

// A reading, `{ tMs, x, y, z }`, comes from one sensor. A sample, `{ tMs, turn, acceleration }`,
// joins both: rad/s, and m/s² with gravity, which points up at rest. All are on the phone's axes.

export const GRAVITY_MPS2 = 9.81;

// About a second's worth. The other sensor has stalled if it is further behind than that.
const MAX_WAITING = 125;
// A path needs about 100 samples a second. Only the peak and the sound gain from more.
const MIN_STEP_MS = 7;

export const mixedSamples = (from, to, share) => ({
  turn: mixed(from.turn, to.turn, share),
  acceleration: mixed(from.acceleration, to.acceleration, share),
});

/** The sensors report apart, and either can be ahead. This pairs each turn with its acceleration. */
export function createSensorJoin(onSample) {
  const turns = [];
  const accelerations = [];
  let lastTurnMs = -Infinity;

  function add(readings, reading) {
    readings.push(reading);
    if (readings.length > MAX_WAITING) readings.shift();

    while (turns.length > 0 && turns[0].tMs <= accelerations.at(-1)?.tMs) {
      const turn = turns.shift();
      while (accelerations[1]?.tMs <= turn.tMs) accelerations.shift();
      onSample({ tMs: turn.tMs, turn, acceleration: valueAt(accelerations, turn.tMs, mixed) });
    }
  }

  return {
    addAcceleration: (acceleration) => add(accelerations, acceleration),
    addTurn(turn) {
      if (turn.tMs - lastTurnMs < MIN_STEP_MS) return;
      lastTurnMs = turn.tMs;
      add(turns, turn);
    },
  };
}
