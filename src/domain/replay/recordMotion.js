import { lengthOf, range } from '../math';
import { encodeFrames } from './frames';
import { trackOrientation, turnTowardNet } from './orientation';
import { FRAME_MS, turnRateAt } from './resample';
import { unclip } from './unclip';
import { WINDOW_MS } from './window';

const CLIPPED_PEAK_MS = 150;

export const fastestOf = (samples) =>
  samples.reduce((peak, sample) => (lengthOf(sample) > lengthOf(peak) ? sample : peak));

/** What a replay stores of a capture: its frames as a blob, and which of them is the peak. */
export function recordMotion({ samples, up, window, peakMs, rangeRadS }) {
  const turns = unclip(samples, rangeRadS);
  const orientationAt = trackOrientation(turns, up);
  // Clipping flattens the top of a stroke, and the estimate shows where it really was.
  const contactMs = fastestOf(
    turns.filter(({ tMs }) => tMs >= peakMs && tMs <= peakMs + CLIPPED_PEAK_MS),
  ).tMs;
  const towardNet = turnTowardNet(orientationAt, contactMs);

  const peakIndex = Math.round((contactMs - window.fromMs) / FRAME_MS);
  const startMs = contactMs - peakIndex * FRAME_MS;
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
  return { blob: encodeFrames(frames), peakIndex };
}
