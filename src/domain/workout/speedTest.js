import { median } from 'd3-array';
import { speedsOf } from '../swing/speed';
import { isTrueToName } from '../swing/swing';
import { easy, flatOut, MIXED, reps } from './blocks';

/** With fewer swings of a side that measured as that side, it has no result. */
export const MIN_TEST_SWINGS = 3;

export const TEST_BLOCKS = [reps('forehand', 5, 25), reps('backhand', 5, 0)].map((block) => ({
  ...flatOut(block),
  isTest: true,
}));

export const SPEED_TEST = {
  kind: 'test',
  name: 'Speed Test',
  tip: 'Warm up, then swing as fast as you can with a safe grip.',
  blocks: [
    easy(reps('forehand', 6, 10)),
    easy(reps('backhand', 6, 10)),
    reps(MIXED, 6, 25),
    ...TEST_BLOCKS,
  ],
};

function medianOf(swings) {
  const slowestFirst = [...swings].sort((a, b) => a.headSpeedMps - b.headSpeedMps);
  // A clipped swing above the middle could only have been further above it.
  const saturated = slowestFirst.some(
    (swing, index) => swing.saturated && index <= swings.length / 2,
  );
  return speedsOf(
    median(swings, (swing) => swing.headSpeedMps),
    swings[0].sport,
    saturated,
  );
}

/** One side's result among a session's swings: their median speed, or null. */
export function testResultOf(swings, stroke) {
  const valid = swings.filter(
    (swing) => swing.isTest && swing.stroke === stroke && isTrueToName(swing),
  );
  return valid.length >= MIN_TEST_SWINGS ? medianOf(valid) : null;
}
