import { lengthOf } from '../math';
import { isSaturated } from './speed';

const START_RAD_S = 4;
const DINK_START_RAD_S = 2.5;
export const END_RAD_S = 2;

// Nothing in a burst's first moments is measured, so a knock leaves no sound, swing or record.
const KNOCK_MS = 50;

// A flowing rally may never fall to END_RAD_S, so a valley also ends a burst. It has to last,
// because the wrist's lag cuts a brief notch into a stroke. A whip seldom speeds up again, so a
// shallow valley is enough after one.
const VALLEY_MS = 60;
const VALLEY_SHARE = 0.5;
export const CLEARLY_FAST_RAD_S = 14;
const FAST_VALLEY_SHARE = 0.8;
const RISE_FROM_VALLEY = 1.25;

/**
 * Cuts a stream of gyroscope samples into bursts of motion. A stroke is one burst, and so are its
 * backswing and its recovery. `onMeasure` follows an open burst sample by sample.
 */
export function createBurstFinder({ rangeRadS, onMeasure, onEnd }) {
  let burst = null;
  let lastHighMs = 0;
  let valleyAngVel = 0;

  function measure(sample, angVel) {
    // A clipped sample reads too low, so it outranks the whole ones before it as the peak.
    const startsClipping = !burst.saturated && isSaturated(sample, rangeRadS);
    if (startsClipping || angVel > burst.peakAngVel) burst.peak = sample;
    burst.peakAngVel = Math.max(burst.peakAngVel, angVel);
    burst.saturated ||= startsClipping;
    onMeasure(burst, angVel);
  }

  function isInValley(angVel) {
    const share = burst.peakAngVel >= CLEARLY_FAST_RAD_S ? FAST_VALLEY_SHARE : VALLEY_SHARE;
    return angVel < share * burst.peakAngVel;
  }

  function end() {
    const ended = burst;
    burst = null;
    valleyAngVel = Infinity;
    if (ended?.peak) onEnd(ended);
  }

  function push(sample, stroke) {
    const angVel = lengthOf(sample);
    const isMoving = angVel > (stroke === 'dink' ? DINK_START_RAD_S : START_RAD_S);

    if (burst) {
      if (isMoving && sample.tMs - burst.startMs >= KNOCK_MS) measure(sample, angVel);
      if (!isInValley(angVel)) lastHighMs = sample.tMs;
      if (angVel >= END_RAD_S && sample.tMs - lastHighMs < VALLEY_MS) return;
      end();
    }

    valleyAngVel = Math.min(valleyAngVel, angVel);
    if (isMoving && angVel > RISE_FROM_VALLEY * valleyAngVel) {
      burst = { startMs: sample.tMs, peak: null, peakAngVel: 0, saturated: false, soundMs: null };
    }
  }

  return { push, end, openBurst: () => burst };
}
