import { range } from '../math';
import { encodeFrames } from './frames';
import { trackOrientation, turnTowardNet } from './orientation';
import { FRAME_MS, turnRateAt } from './resample';
import { unclip } from './unclip';
import { WINDOW_MS } from './window';

/** What a replay stores of a capture: its frames as a blob, and which of them is the peak. */
export function recordMotion({ samples, up, window, peakMs, rangeRadS }) {
  const turns = unclip(samples, rangeRadS);
  const orientationAt = trackOrientation(turns, up);
  const towardNet = turnTowardNet(orientationAt, peakMs);

  const peakIndex = Math.round((peakMs - window.fromMs) / FRAME_MS);
  const startMs = peakMs - peakIndex * FRAME_MS;
  const lengthMs = Math.min(WINDOW_MS, samples.at(-1).tMs - startMs);

  const frames = range(Math.round(lengthMs / FRAME_MS) + 1).map((index) => {
    const tMs = index * FRAME_MS;
    return {
      tMs,
      orientation: orientationAt(startMs + tMs)
        .premultiply(towardNet)
        .toArray(),
      turnRate: turnRateAt(turns, startMs + tMs),
    };
  });
  return { samples: encodeFrames(frames), peakIndex };
}
