import { greatest, groups, mean } from 'd3-array';
import { isTouchStroke, STROKES } from '../sports';

export const fastestOf = (swings) => greatest(swings, (swing) => swing.headSpeedMps) ?? null;

export const averageOf = (swings) => ({
  headSpeedMps: mean(swings, (swing) => swing.headSpeedMps),
  ballSpeedMps: mean(swings, (swing) => swing.ballSpeedMps),
  // One clipped swing makes the mean a lower bound too.
  saturated: swings.some((swing) => swing.saturated),
});

/** Whether speed was the point of a swing. */
export const isScored = ({ stroke }) => !isTouchStroke(stroke);

/** How many swings were `tries` at hit speed, and how many of those were `hits`. */
export function hitScoreOf(swings) {
  const tries = swings.filter(isScored);
  return { tries: tries.length, hits: tries.filter((swing) => swing.hit).length };
}

/** `[stroke, swings]` for each stroke that was played, in the picker's order. */
export const byStroke = (swings) =>
  groups(swings, (swing) => swing.stroke).sort(
    ([a], [b]) => STROKES.indexOf(a) - STROKES.indexOf(b),
  );
