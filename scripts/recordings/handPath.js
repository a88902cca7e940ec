import { COMMON_RANGE_RAD_S, withinRange } from '../../dev/motion/motion';
import { sum } from '../../src/domain/math';
import { rotated, rotationAbout } from '../../src/domain/motion/rotation';
import { around, nearest } from '../../src/domain/motion/series';
import { CLIP_MS } from '../../src/domain/motion/tracker';
import { cross, lengthOf, minus, plus, scaled, UP } from '../../src/domain/motion/vector';
import { recordMotion } from '../../src/domain/replay/recordMotion';
import { replayModelOf } from '../../src/domain/replay/replayModel';

const SCORED_MS = 400;

/** The model of the replay that saving `swing` would give, by way of its blob. */
function modelOfSwing(samples, swing, { hand = 'right', rangeRadS = COMMON_RANGE_RAD_S } = {}) {
  const clip = withinRange(around(samples, swing.timing.peakMs, CLIP_MS.before), rangeRadS);
  const { blob, peakIndex } = recordMotion(clip, { ...swing.timing, rangeRadS });
  return replayModelOf({ ...swing, hand, peakIndex }, blob);
}

/** Where on the court the viewer draws the hand, on the recording's clock. */
export function handPathOf(samples, swing, options) {
  const { poses, peak, stance } = modelOfSwing(samples, swing, options);
  return poses.map(({ tMs, hand }) => ({
    tMs: swing.timing.peakMs + tMs - peak.tMs,
    ...plus(hand, stance),
  }));
}

function centred(points) {
  const centre = scaled(
    points.reduce((total, point) => plus(total, point)),
    1 / points.length,
  );
  return points.map((point) => minus(point, centre));
}

/**
 * The root mean square distance from the drawn hand to the true one near the peak, after the best
 * shift and the best turn about the vertical.
 */
export function pathErrorCmOf(samples, swing) {
  const path = around(handPathOf(samples, swing), swing.timing.peakMs, SCORED_MS);
  const drawn = centred(path);
  const truth = centred(path.map(({ tMs }) => nearest(samples, tMs).trueHand));
  const totalOf = (term) => sum(drawn.map((point, index) => term(point, truth[index])));

  const turn = rotationAbout(
    UP,
    Math.atan2(
      totalOf((a, b) => cross(a, b).y),
      totalOf((a, b) => a.x * b.x + a.z * b.z),
    ),
  );
  return (
    100 * Math.sqrt(totalOf((a, b) => lengthOf(minus(rotated(a, turn), b)) ** 2) / drawn.length)
  );
}
