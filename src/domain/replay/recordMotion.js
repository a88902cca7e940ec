import { composed, rotationAbout } from '../motion/rotation';
import { between, nearest } from '../motion/series';
import { FRAME_MS, traceOf } from '../motion/trace';
import { levelStepAt } from '../swing/measures';
import { encodeFrames } from './frames';
import { windowAround } from './window';

const VERTICAL = { x: 0, y: 1, z: 0 };

/** What a replay stores of a clip: its frames as a blob, and which of them is the peak. */
export function recordMotion(clip, { peakMs, contactMs, rangeRadS }) {
  const trace = traceOf(clip, { peakMs, rangeRadS });
  const toNet = levelStepAt(trace, contactMs);
  const onCourt = rotationAbout(VERTICAL, Math.atan2(toNet.x, -toNet.z));

  const { fromMs, toMs } = windowAround(trace, peakMs);
  const kept = between(trace, fromMs, toMs);
  const frames = kept.map(({ turn, orientation }, index) => ({
    tMs: index * FRAME_MS,
    orientation: Object.values(composed(onCourt, orientation)),
    turnRate: turn,
  }));
  return { blob: encodeFrames(frames), peakIndex: kept.indexOf(nearest(kept, peakMs)) };
}
