import { range } from '../math';
import { fitParabola } from './parabola';
import { composed, NO_ROTATION, rotated, turned, uprightFrom } from './rotation';
import { valueAt } from './series';
import { unclip } from './unclip';
import { lengthOf, minus, mixed, plus, ZERO } from './vector';

export const FRAME_MS = 10;

const FIT_POINTS = 100;
const CALM_RAD_S = 2;

/** Adds up the turns once and the accelerations twice, with gravity still in them. */
function integrate([first, ...rest]) {
  const steps = [
    { ...first, orientation: NO_ROTATION, felt: first.acceleration, velocity: ZERO, place: ZERO },
  ];

  for (const { tMs, turn, acceleration } of rest) {
    const last = steps.at(-1);
    const seconds = (tMs - last.tMs) / 1000;
    const orientation = turned(last.orientation, mixed(last.turn, turn, 0.5), seconds);
    const felt = rotated(acceleration, orientation);
    const velocity = plus(last.velocity, mixed(last.felt, felt, 0.5), seconds);
    const place = plus(last.place, mixed(last.velocity, velocity, 0.5), seconds);
    steps.push({ tMs, turn, orientation, felt, velocity, place });
  }
  return steps;
}

function mixedSteps(from, to, share) {
  const seconds = (share * (to.tMs - from.tMs)) / 1000;
  return {
    turn: mixed(from.turn, to.turn, share),
    orientation: turned(from.orientation, mixed(from.turn, to.turn, share / 2), seconds),
    place: plus(from.place, mixed(from.velocity, to.velocity, share / 2), seconds),
  };
}

// A calm hand is near the player's body, so it says most about where that is.
function fitGravity(steps, peakMs) {
  const every = Math.ceil(steps.length / FIT_POINTS);
  return fitParabola(
    steps
      .filter((_, index) => index % every === 0)
      .map(({ tMs, place, turn }) => ({
        seconds: (tMs - peakMs) / 1000,
        place,
        weight: 1 / (1 + (lengthOf(turn) / CALM_RAD_S) ** 2),
      })),
  );
}

/**
 * The trace of a clip from `fromMs` to `toMs`: frames of `{ tMs, turn, orientation, hand }`, one of
 * them at the peak, in metres with y up. A player stays in one place, so the parabola that the
 * phone seems to follow is gravity. What is left is the hand's path.
 */
export function traceOf(clip, { peakMs, rangeRadS, fromMs = -Infinity, toMs = Infinity }) {
  const steps = integrate(unclip(clip, rangeRadS));
  const gravity = fitGravity(steps, peakMs);
  const upright = uprightFrom(gravity.bend);

  const framesIn = (spanMs) => Math.max(0, Math.floor(spanMs / FRAME_MS));
  const before = framesIn(peakMs - Math.max(fromMs, clip[0].tMs));
  const after = framesIn(Math.min(toMs, clip.at(-1).tMs) - peakMs);

  return range(before + 1 + after).map((index) => {
    const sincePeakMs = (index - before) * FRAME_MS;
    const { turn, orientation, place } = valueAt(steps, peakMs + sincePeakMs, mixedSteps);
    return {
      tMs: peakMs + sincePeakMs,
      turn,
      orientation: composed(upright, orientation),
      hand: rotated(minus(place, gravity.at(sincePeakMs / 1000)), upright),
    };
  });
}
