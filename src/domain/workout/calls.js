import { pairs } from 'd3-array';
import { GROUNDSTROKES } from '../sports';
import { isTrueToName } from '../swing/swing';

/** Of called swings: how many `calls` there were, how many were answered `right`, and the longest run. */
export function callScoreOf(swings) {
  let run = 0;
  let longestRun = 0;
  for (const swing of swings) {
    run = isTrueToName(swing) ? run + 1 : 0;
    longestRun = Math.max(longestRun, run);
  }
  return { calls: swings.length, right: swings.filter(isTrueToName).length, longestRun };
}

const isOnWrongSide = (swing) =>
  [swing.stroke, swing.measuredStroke].every((stroke) => GROUNDSTROKES.includes(stroke)) &&
  !isTrueToName(swing);

/** Whether a block's latest swing is the first to be the second in a row on the wrong side. */
export const needsReminding = (swings) =>
  swings.length > 1 &&
  pairs(swings).findIndex((pair) => pair.every(isOnWrongSide)) === swings.length - 2;
