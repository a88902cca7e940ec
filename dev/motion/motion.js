import { clamp, range, sum } from '../../src/domain/math';

// A motion is `{ durationMs, at(tMs), startUp? }`: the phone's rate of turn over time, in rad/s,
// and the direction of "up" in the phone's axes as it begins.

export const NO_TURN = { x: 0, y: 0, z: 0 };

export const holdStill = (durationMs) => ({ durationMs, at: () => NO_TURN });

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
      return NO_TURN;
    },
  };
}

/** `count` motions, one starting every `everyMs`, or as soon as the one before has ended. */
export const repeated = (count, everyMs, motionAt) =>
  inSequence(
    ...range(count)
      .map(motionAt)
      .flatMap((motion) => [motion, holdStill(Math.max(0, everyMs - motion.durationMs))]),
  );

export const clippedTo = ({ x, y, z }, rangeRadS) => ({
  x: clamp(x, -rangeRadS, rangeRadS),
  y: clamp(y, -rangeRadS, rangeRadS),
  z: clamp(z, -rangeRadS, rangeRadS),
});

/** What a gyroscope would report. */
export const samplesOf = (motion, { rateHz = 100, rangeRadS = Infinity } = {}) =>
  range(Math.floor((motion.durationMs * rateHz) / 1000) + 1).map((index) => {
    const tMs = (index * 1000) / rateHz;
    return { tMs, ...clippedTo(motion.at(tMs), rangeRadS) };
  });
