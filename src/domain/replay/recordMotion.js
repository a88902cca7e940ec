import { composed, rotated, rotationAbout } from '../motion/rotation';
import { between, nearest } from '../motion/series';
import { traceOf } from '../motion/trace';
import { CLIP_MS } from '../motion/tracker';
import { minus, UP } from '../motion/vector';
import { levelStepAt } from '../swing/measures';
import { encodeMotion } from './frames';
import { msNeededAfter, windowAround } from './window';

/**
 * What a replay stores of a clip: its motion as a blob, turned so that the net lies toward -z, and
 * which frame is the peak.
 */
export function recordMotion(clip, { peakMs, contactMs, rangeRadS }) {
  const needed = between(clip, peakMs - CLIP_MS.before, peakMs + msNeededAfter(clip, peakMs));
  const trace = traceOf(needed, { peakMs, rangeRadS, ...windowAround(needed, peakMs) });

  const contact = nearest(trace, contactMs);
  const toNet = levelStepAt(trace, contactMs);
  const onCourt = rotationAbout(UP, Math.atan2(toNet.x, -toNet.z));
  const frames = trace.map(({ turn, orientation, hand }) => ({
    turn,
    orientation: composed(onCourt, orientation),
    hand: rotated(minus(hand, contact.hand), onCourt),
  }));

  return {
    blob: encodeMotion({ frames, contactIndex: trace.indexOf(contact) }),
    peakIndex: trace.indexOf(nearest(trace, peakMs)),
  };
}
