import { lengthOf } from '../motion/vector';
import { isSaturated } from './speed';

export const END_RAD_S = 2;

// Nothing in the first moments of a turn is measured, so a knock leaves no sound, swing or record.
const KNOCK_MS = 50;

/** A burst ends this long after its peak. Any hump in that time is part of it. */
export const FOLLOW_THROUGH_MS = 400;

/**
 * Cuts the gyroscope's readings into bursts of turning. A stroke is one burst, and so are its
 * backswing and its recovery. `onMeasure` follows an open burst reading by reading.
 */
export function createBurstFinder({ rangeRadS, onMeasure, onEnd }) {
  let burst = null;
  let turningSinceMs = null;
  let lastAngVel = 0;

  function measure(turn, angVel, floors) {
    burst ??= { floors, peakMs: turn.tMs, peakAngVel: 0, saturated: false, soundMs: null };
    // A clipped reading is too low, so it outranks the whole ones before it as the peak.
    const startsClipping = !burst.saturated && isSaturated(turn, rangeRadS);
    if (startsClipping || angVel > burst.peakAngVel) burst.peakMs = turn.tMs;
    burst.peakAngVel = Math.max(burst.peakAngVel, angVel);
    burst.saturated ||= startsClipping;
    onMeasure(burst, turn);
  }

  function end() {
    const ended = burst;
    burst = null;
    if (ended) onEnd(ended);
  }

  function push(turn, floors) {
    if (burst && turn.tMs - burst.peakMs >= FOLLOW_THROUGH_MS) end();

    const angVel = lengthOf(turn);
    const isFast = angVel > floors.angVel;
    if (isFast) turningSinceMs ??= turn.tMs;
    else if (angVel < END_RAD_S) turningSinceMs = null;

    // A flowing rally may never slow down, so it is speeding up that opens the next burst.
    const isTurning = isFast && turn.tMs - turningSinceMs >= KNOCK_MS;
    if (isTurning && (burst || angVel > lastAngVel)) measure(turn, angVel, floors);
    lastAngVel = isTurning ? angVel : 0;
  }

  return { push, end };
}
