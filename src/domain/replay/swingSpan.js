import { extent } from 'd3-array';
import { between } from '../motion/series';
import { lengthOf } from '../motion/vector';

const LONGEST_MS = { before: 320, after: 380 };
const SLOW_SHARE = 0.2;

/** The frames of the swing itself: from the end of the backswing to the finish. */
export function swingSpanOf(frames, peak, contact) {
  const [firstMs, lastMs] = extent([peak.tMs, contact.tMs]);
  const isSlow = ({ turn }) => lengthOf(turn) < SLOW_SHARE * lengthOf(peak.turn);
  const before = between(frames, firstMs - LONGEST_MS.before, firstMs);
  const after = between(frames, lastMs, lastMs + LONGEST_MS.after);

  return between(
    frames,
    (before.findLast(isSlow) ?? before[0]).tMs,
    (after.find(isSlow) ?? after.at(-1)).tMs,
  );
}
