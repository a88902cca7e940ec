import { clamp } from '../math';
import { dot, lengthOf } from './vector';

// A phone in the air feels nothing but its own tumbling, as its sensor lies a little off centre.
const OFF_CENTRE_M = 0.025;
const WEIGHTLESS_MPS2 = { still: 4.5, tumbling: 15 };

// The drop into a stroke can be weightless too, but not for this long.
const FLIGHT_MS = 250;
// The hardest turn is the catch or the landing, and a phone bounces.
const LANDING_MS = 1000;

const isWeightless = ({ turn, acceleration }) =>
  lengthOf(acceleration) <
  clamp(OFF_CENTRE_M * dot(turn, turn), WEIGHTLESS_MPS2.still, WEIGHTLESS_MPS2.tumbling);

/** Knows whether the phone is in the air, or has only just come down. */
export function createFallWatch() {
  let heldMs = null;
  let flewMs = -Infinity;

  return {
    add(sample) {
      if (heldMs === null || !isWeightless(sample)) heldMs = sample.tMs;
      if (sample.tMs - heldMs > FLIGHT_MS) flewMs = sample.tMs;
    },
    isFallingAt: (tMs) => tMs - flewMs < LANDING_MS,
  };
}
