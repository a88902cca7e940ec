import { isSaturated } from '../swing/speed';
import { inverseOf, NO_ROTATION, rotated, turned } from './rotation';
import { GRAVITY_MPS2 } from './samples';
import { dot, lengthOf, minus, mixed, plus, scaled, unitOf, ZERO } from './vector';

// A reckoning is what the samples so far say of the phone: its `orientation`, and `gravity` and the
// hand's `velocity` in the room. A player stays in one place, so a velocity that lasts is an error.
// It leaks away, and corrects gravity as it does.

// Gravity is a poor guess at first and after a clipped turn, so the memory starts short and grows.
const MEMORY_SEC = { first: 0.4, gainPerSec: 0.4, full: 1.5 };
const DAMPING = 1.4;

const REST = { turnRadS: 0.3, offGravityMps2: 1, forMs: 200 };

const isAtRest = ({ turn, acceleration }) =>
  lengthOf(turn) < REST.turnRadS &&
  Math.abs(lengthOf(acceleration) - GRAVITY_MPS2) < REST.offGravityMps2;

export const firstReckoning = (sample) => ({
  tMs: sample.tMs,
  sample,
  startMs: sample.tMs,
  movedMs: sample.tMs,
  orientation: NO_ROTATION,
  gravity: scaled(unitOf(sample.acceleration), GRAVITY_MPS2),
  velocity: ZERO,
});

export function reckoningAfter(last, sample, rangeRadS) {
  const { tMs } = sample;
  const startMs = isSaturated(sample.turn, rangeRadS) ? tMs : last.startMs;
  const seconds = (tMs - last.tMs) / 1000;
  const orientation = turned(last.orientation, mixed(last.sample.turn, sample.turn, 0.5), seconds);
  const felt = rotated(sample.acceleration, orientation);
  const movedMs = isAtRest(sample) ? last.movedMs : tMs;

  // A clipped impact leaves a false velocity, so a phone at rest starts afresh.
  if (tMs - movedMs >= REST.forMs) {
    return { tMs, sample, startMs, movedMs, orientation, gravity: felt, velocity: ZERO };
  }

  const { first, gainPerSec, full } = MEMORY_SEC;
  const memorySec = Math.min(full, first + (gainPerSec * (tMs - startMs)) / 1000);
  const change = plus(minus(felt, last.gravity), last.velocity, -DAMPING / memorySec);
  const velocity = plus(last.velocity, change, seconds);
  const gravity = plus(last.gravity, velocity, seconds / memorySec ** 2);
  return { tMs, sample, startMs, movedMs, orientation, gravity, velocity };
}

/** Which way is up, on the phone's own axes. */
export const upOf = ({ gravity, orientation }) => rotated(unitOf(gravity), inverseOf(orientation));

/** The hand's velocity without its rise or fall. */
export function levelVelocityOf({ gravity, velocity }) {
  const up = unitOf(gravity);
  return plus(velocity, up, -dot(velocity, up));
}
