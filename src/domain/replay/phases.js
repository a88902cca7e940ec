import { FRAME_MS } from '../motion/trace';
import { END_RAD_S } from '../swing/bursts';

// A racket turns about this far in each part of a stroke.
const BACKSWING_RAD = 2;
const FORWARD_SWING_RAD = 3;
const FOLLOW_THROUGH_RAD = 2.8;
const RECOVERY_RAD = 2;

/**
 * Finds the parts of a stroke from how far the racket has turned. For each frame, `progress` is
 * 0 at ready, 1 at the end of the backswing, 2 at contact, 3 at the finish and 4 at ready again.
 */
export function phasesOf(angVels, peakIndex) {
  const turned = [0];
  for (const angVel of angVels.slice(1)) turned.push(turned.at(-1) + (angVel * FRAME_MS) / 1000);

  function edgeOfSwing(step, maxRad) {
    const isInSwing = (index) =>
      angVels[index] >= END_RAD_S && Math.abs(turned[index] - turned[peakIndex]) <= maxRad;
    let index = peakIndex;
    while (isInSwing(index + step)) index += step;
    return index;
  }

  const backIndex = edgeOfSwing(-1, FORWARD_SWING_RAD);
  const finishIndex = edgeOfSwing(1, FOLLOW_THROUGH_RAD);
  const [back, contact, finish] = [turned[backIndex], turned[peakIndex], turned[finishIndex]];

  const progress = turned.map((rad, index) => {
    if (index === peakIndex) return 2;
    if (index <= backIndex) return Math.max(0, 1 - (back - rad) / BACKSWING_RAD);
    if (index < peakIndex) return 1 + (rad - back) / (contact - back);
    if (index <= finishIndex) return 2 + (rad - contact) / (finish - contact);
    return Math.min(4, 3 + (rad - finish) / RECOVERY_RAD);
  });
  return { backIndex, finishIndex, progress };
}
