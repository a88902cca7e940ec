import { greatest, groups, mean } from 'd3-array';
import { isTouchStroke, STROKES } from '../sports';

export const fastestOf = (swings) => greatest(swings, (swing) => swing.headSpeedMps) ?? null;

export const averageOf = (swings) => ({
  headSpeedMps: mean(swings, (swing) => swing.headSpeedMps),
  ballSpeedMps: mean(swings, (swing) => swing.ballSpeedMps),
  // One clipped swing makes the mean a lower bound too.
  saturated: swings.some((swing) => swing.saturated),
});

const isInEarnest = ({ effort }) => effort !== 'easy';

/** The average without a workout's easy swings, or null if there are no others. */
export const paceOf = (swings) =>
  swings.some(isInEarnest) ? averageOf(swings.filter(isInEarnest)) : null;

/** Whether speed was the point of a swing. */
export const isScored = (swing) => isInEarnest(swing) && !isTouchStroke(swing.stroke);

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
