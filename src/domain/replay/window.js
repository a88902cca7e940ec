import { between } from '../motion/series';
import { lengthOf } from '../motion/vector';

export const WINDOW_MS = 2500;

// The follow-through has this long after the peak, even if that costs the start of the wind-up.
const FINISH_MS = 800;
// The path is truest once the hand has come back toward the body.
const RECOVERY_MS = 1200;
const MOVING_RAD_S = 1;
// A hold at the top of the backswing is shorter than this. A longer one is not part of the stroke.
const PAUSE_MS = 600;

/** The stretch of the samples, `{ fromMs, toMs }`, that a replay keeps of the stroke at `peakMs`. */
export function windowAround(samples, peakMs) {
  let motionStartMs = peakMs;
  for (const sample of between(samples, peakMs - WINDOW_MS, peakMs).reverse()) {
    if (motionStartMs - sample.tMs > PAUSE_MS) break;
    if (lengthOf(sample.turn) >= MOVING_RAD_S) motionStartMs = sample.tMs;
  }

  const fromMs = Math.max(motionStartMs, peakMs + FINISH_MS - WINDOW_MS);
  return { fromMs, toMs: fromMs + WINDOW_MS };
}

/** How long after its peak a stroke's replay needs samples. */
export const msNeededAfter = (samples, peakMs) =>
  Math.max(RECOVERY_MS, windowAround(samples, peakMs).toMs - peakMs);
