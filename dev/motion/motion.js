import { clamp, range, sum } from '../../src/domain/math';
import { rotated, rotationAbout, SHAFT } from '../../src/domain/motion/rotation';
import { GRAVITY_MPS2 } from '../../src/domain/motion/samples';
import {
  cross,
  dot,
  lengthOf,
  minus,
  mixed,
  plus,
  scaled,
  unitOf,
  ZERO,
} from '../../src/domain/motion/vector';

// A motion is `{ durationMs, at(tMs), startUp? }`. `at` gives a moment on the phone's axes: its
// `turn` in rad/s, and either the hand's `push` in m/s², to which gravity is still to be added, or
// the whole `acceleration` that was felt. `startUp` is which way is up as it begins.

/** In the ready pose the racket points at the net, on edge. */
export const READY_UP = { x: 1, y: 0, z: 0 };

export const STILL = { turn: ZERO, push: ZERO };

export const COMMON_RANGE_RAD_S = 34.9;
const ACCELEROMETER_RANGE_MPS2 = 16 * GRAVITY_MPS2;

const GENTLE_TURN_RAD_S = 1.8;
const SAME_POSE_RAD = 0.2;

export const holdStill = (durationMs) => ({ durationMs, at: () => STILL });

/** A phone that turns at `turnAt(tMs)` on the end of a stiff arm, in line with its top edge. */
export function onArm({ durationMs, turnAt, armM = 0.35 }) {
  const arm = scaled(SHAFT, armM);

  function at(tMs) {
    const turn = turnAt(tMs);
    const speedingUp = scaled(minus(turnAt(tMs + 5), turnAt(tMs - 5)), 1000 / 10);
    return { turn, push: plus(cross(speedingUp, arm), cross(turn, cross(turn, arm))) };
  }
  return { durationMs, at };
}

export function inSequence(...motions) {
  return {
    durationMs: sum(motions.map((motion) => motion.durationMs)),
    startUp: motions[0].startUp,
    at(tMs) {
      let startMs = 0;
      for (const motion of motions) {
        if (tMs < startMs + motion.durationMs) return motion.at(tMs - startMs);
        startMs += motion.durationMs;
      }
      return STILL;
    },
  };
}

/** `count` motions, one starting every `everyMs`, or as soon as the one before has ended. */
export const repeated = (count, everyMs, motionAt) =>
  inSequence(
    ...range(count)
      .map((index) => motionAt(index))
      .flatMap((motion) => [motion, holdStill(Math.max(0, everyMs - motion.durationMs))]),
  );

/** `motion`, after a turn from `up` into its starting pose that is too gentle to be a swing. */
export function fromPose(up, motion) {
  const angle = motion.startUp ? Math.acos(clamp(dot(up, motion.startUp), -1, 1)) : 0;
  if (angle < SAME_POSE_RAD) return motion;

  const turn = scaled(unitOf(cross(motion.startUp, up)), GENTLE_TURN_RAD_S);
  return inSequence(
    { durationMs: (1000 * angle) / GENTLE_TURN_RAD_S, at: () => ({ turn, push: ZERO }) },
    holdStill(700),
    motion,
  );
}

/** Where up is on the phone's axes after it has turned at the rate `turn` for `seconds`. */
const upAfter = (up, turn, seconds) => rotated(up, rotationAbout(turn, -lengthOf(turn) * seconds));

export const clippedTo = ({ x, y, z }, limit) => ({
  x: clamp(x, -limit, limit),
  y: clamp(y, -limit, limit),
  z: clamp(z, -limit, limit),
});

/** The samples as a gyroscope of that range would give them. */
export const withinRange = (samples, rangeRadS = COMMON_RANGE_RAD_S) =>
  samples.map((sample) => ({ ...sample, turn: clippedTo(sample.turn, rangeRadS) }));

/** A phone that keeps track of gravity as it turns. `feel` gives its sample of a moment. */
export function createHeldPhone(startUp = READY_UP) {
  let up = startUp;
  let last = null;

  function feel(tMs, { turn, push, acceleration }) {
    if (last) up = upAfter(up, mixed(last.turn, turn, 0.5), (tMs - last.tMs) / 1000);
    last = { tMs, turn };
    return {
      ...last,
      acceleration:
        acceleration ?? clippedTo(plus(push, up, GRAVITY_MPS2), ACCELEROMETER_RANGE_MPS2),
    };
  }
  return { feel, up: () => up };
}

/** What the two sensors would report. */
export function samplesOf(motion, { rateHz = 100, rangeRadS = Infinity } = {}) {
  const phone = createHeldPhone(motion.startUp);
  const timesMs = range(Math.floor((motion.durationMs * rateHz) / 1000) + 1).map(
    (index) => (index * 1000) / rateHz,
  );
  return withinRange(
    timesMs.map((tMs) => phone.feel(tMs, motion.at(tMs))),
    rangeRadS,
  );
}

/** The same swing in the other hand. */
export const mirrored = ({ tMs, turn, acceleration }) => ({
  tMs,
  turn: { x: turn.x, y: -turn.y, z: -turn.z },
  acceleration: { ...acceleration, x: -acceleration.x },
});

const flipped = ({ x, y, z }) => ({ x: -x, y, z: -z });

/** The same swing with the screen facing the other way. */
export const turnedOver = ({ tMs, turn, acceleration }) => ({
  tMs,
  turn: flipped(turn),
  acceleration: flipped(acceleration),
});
