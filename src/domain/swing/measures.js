import { greatest } from 'd3-array';
import { sum } from '../math';
import { FACE, rotated, SHAFT } from '../motion/rotation';
import { around, nearest } from '../motion/series';
import { FRAME_MS, traceOf } from '../motion/trace';
import { dot, lengthOf, minus, plus, riseDegOf, scaled, unitOf } from '../motion/vector';
import { GROUNDSTROKES, SPORTS } from '../sports';

// The fastest turn is often not the hit: it can be the drop from a loop, or the roll afterwards.
const CONTACT_NEAR_PEAK_MS = 300;
const NEEDED_MS = 500;
const THROUGH_CONTACT_MS = 100;
const OVERHEAD_DEG = 15;
const SPIN_DEG = 30;

export const SPINS = ['topspin', 'flat', 'slice'];

/** How far the hand moves over the floor from the frame before `tMs` to the one after. */
export function levelStepAt(trace, tMs) {
  const step = minus(nearest(trace, tMs + FRAME_MS).hand, nearest(trace, tMs - FRAME_MS).hand);
  return { ...step, y: 0 };
}

/** Contact is when the hand moves fastest over the floor, and the net lies that way. */
const contactOf = (trace, peakMs) =>
  greatest(around(trace, peakMs, CONTACT_NEAR_PEAK_MS), ({ tMs }) =>
    lengthOf(levelStepAt(trace, tMs)),
  );

/** How far the hand is above the centre that its path curves round, between two moments. */
function archDegOf(trace, fromMs, toMs) {
  const top = nearest(trace, (fromMs + toMs) / 2).hand;
  const [rise, fall] = [fromMs, toMs].map((tMs) => unitOf(minus(top, nearest(trace, tMs).hand)));
  return riseDegOf(plus(rise, fall));
}

// A loop arches into its peak and a high slice through contact. Only an overhead does both.
function isOverhead(trace, peakMs, contactMs) {
  const intoPeakDeg = archDegOf(trace, peakMs - 250, peakMs + 100);
  const throughContactDeg = archDegOf(trace, contactMs - 200, contactMs + 200);
  return (intoPeakDeg + throughContactDeg) / 2 > OVERHEAD_DEG;
}

/** Seen from above, as a right-hander's forehand does. */
export const turnsAnticlockwise = (trace, contactMs) =>
  sum(
    around(trace, contactMs, THROUGH_CONTACT_MS).map(
      ({ turn, orientation }) => rotated(turn, orientation).y,
    ),
  ) > 0;

function nameOf(trace, { peakMs, contactMs, hand }) {
  if (isOverhead(trace, peakMs, contactMs)) return 'overhead';
  return turnsAnticlockwise(trace, contactMs) === (hand === 'right') ? 'forehand' : 'backhand';
}

/** How steeply the racket's head rises through contact. */
function pathDegOf(trace, contactMs, sport) {
  const [from, to] = [-THROUGH_CONTACT_MS, THROUGH_CONTACT_MS].map((offsetMs) => {
    const { hand, orientation } = nearest(trace, contactMs + offsetMs);
    return plus(hand, rotated(SHAFT, orientation), SPORTS[sport].sweetSpotM);
  });
  return riseDegOf(minus(to, from));
}

/** Either side of the racket can hit. The one toward the net does. */
export function hittingFaceOf(orientation, toNet) {
  const face = rotated(FACE, orientation);
  return dot(face, toNet) < 0 ? scaled(face, -1) : face;
}

/** What a stroke's clip tells of it. Its `name` is "forehand", "backhand" or "overhead". */
export function measuresOf(clip, { peakMs, rangeRadS, sport, hand }) {
  const trace = traceOf(clip, {
    peakMs,
    rangeRadS,
    fromMs: peakMs - NEEDED_MS,
    toMs: peakMs + NEEDED_MS,
  });
  const { tMs: contactMs, orientation } = contactOf(trace, peakMs);

  return {
    contactMs,
    name: nameOf(trace, { peakMs, contactMs, hand }),
    pathDeg: pathDegOf(trace, contactMs, sport),
    faceDeg: riseDegOf(hittingFaceOf(orientation, levelStepAt(trace, contactMs))),
  };
}

/** Strings that travel up across the ball give topspin. Only groundstrokes are given a spin. */
export function spinOf({ stroke, pathDeg, faceDeg }) {
  if (!GROUNDSTROKES.includes(stroke) || pathDeg === null) return null;
  if (Math.abs(pathDeg - faceDeg) <= SPIN_DEG) return 'flat';
  return pathDeg > faceDeg ? 'topspin' : 'slice';
}
