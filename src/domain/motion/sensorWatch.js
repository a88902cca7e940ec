import { lengthOf } from './vector';

// No phone's sensor reads this much, in rad/s or in m/s².
const MAX_READING = 1000;
// Readings further apart than this are not one motion.
const MAX_STEP_MS = 500;

const STEPS_TO_JUDGE = 8;
export const SLOWEST_STEP_MS = 40;

const follows = (tMs, earlierMs) => tMs >= earlierMs && tMs - earlierMs <= MAX_STEP_MS;

/** Checks one sensor's readings, and knows from them whether it works. */
export function createSensorWatch() {
  let lastMs = null;
  let usualStepMs = 0;
  let strayMs = NaN;
  let arrivedMs = -Infinity;

  // One stray timestamp is a glitch. When the next one follows it, time has really jumped.
  function verdictOn(reading) {
    if (!(lengthOf(reading) < MAX_READING && Number.isFinite(reading.tMs))) return 'bad';
    if (lastMs === null || follows(reading.tMs, lastMs)) return 'good';
    return follows(reading.tMs, strayMs) ? 'jumped' : 'bad';
  }

  return {
    /** "good", "bad" for a reading to drop, or "jumped" for one to start afresh from. */
    check(reading, nowMs) {
      const verdict = verdictOn(reading);
      strayMs = verdict === 'bad' ? reading.tMs : NaN;
      if (verdict === 'bad') return verdict;

      const stepMs = verdict === 'good' ? reading.tMs - (lastMs ?? reading.tMs) : 0;
      usualStepMs += (stepMs - usualStepMs) / STEPS_TO_JUDGE;
      lastMs = reading.tMs;
      arrivedMs = nowMs;
      return verdict;
    },

    /** "stalled", "slow" or null. */
    faultAt(nowMs) {
      if (nowMs - arrivedMs > MAX_STEP_MS) return 'stalled';
      return usualStepMs > SLOWEST_STEP_MS ? 'slow' : null;
    },
  };
}
