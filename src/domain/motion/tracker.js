import { greatest } from 'd3-array';
import { createFallWatch } from './fallWatch';
import { firstReckoning, levelVelocityOf, reckoningAfter, upOf } from './reckoning';
import { createSensorJoin } from './samples';
import { between } from './series';
import { lengthOf, ZERO } from './vector';

/** A stroke's clip is its samples from this long before its peak to this long after. */
export const CLIP_MS = { before: 4000, after: 2500 };

const KEPT_MS = CLIP_MS.before + CLIP_MS.after;
const MAX_LAG_MS = 500;
const STILL_RAD_S = 1;

/** Follows the phone through both sensors' readings, and remembers the last few seconds. */
export function createTracker(rangeRadS) {
  const falls = createFallWatch();
  let reckonings = [];
  let latest = null;
  let turnedMs = -Infinity;
  const filling = [];

  function add(sample) {
    const { tMs } = sample;
    latest = latest ? reckoningAfter(latest, sample, rangeRadS) : firstReckoning(sample);
    reckonings.push(latest);
    // Forgetting a second at a time is cheaper than a sample at a time.
    if (tMs - reckonings[0].tMs > KEPT_MS + 1000) {
      reckonings = between(reckonings, tMs - KEPT_MS, tMs);
    }

    falls.add(sample);
    if (lengthOf(sample.turn) >= STILL_RAD_S) turnedMs = tMs;
    while (filling[0]?.untilMs < tMs) filling.shift();
    for (const { clip } of filling) clip.push(sample);
  }

  const { addTurn, addAcceleration } = createSensorJoin(add);

  return {
    addTurn,
    addAcceleration,
    isFallingAt: falls.isFallingAt,
    isFollowingAt: (tMs) => latest !== null && tMs - latest.tMs < MAX_LAG_MS,
    up: () => latest && upOf(latest),
    stillForMs: () => (latest ? latest.tMs - turnedMs : Infinity),
    handSpeedMps: () => (latest ? lengthOf(latest.velocity) : 0),

    /** The hand's fastest level velocity in a stretch of time. */
    travelBetween: (fromMs, toMs) =>
      greatest(between(reckonings, fromMs, toMs).map(levelVelocityOf), lengthOf) ?? ZERO,

    /** The clip of the stroke at `peakMs`, so far. The rest is added to it as it comes. */
    startClip(peakMs) {
      const untilMs = peakMs + CLIP_MS.after;
      const clip = between(reckonings, peakMs - CLIP_MS.before, untilMs).map(
        ({ sample }) => sample,
      );
      filling.push({ clip, untilMs });
      return clip;
    },
  };
}
