import { lerp } from '../math';

export const FRAME_MS = 10;

export function firstIndexAfter(samples, tMs) {
  let [low, high] = [0, samples.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (samples[middle].tMs > tMs) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The rate of turn at any moment, from the samples on either side of it. */
export function turnRateAt(samples, tMs) {
  const index = firstIndexAfter(samples, tMs);
  const before = samples[index - 1] ?? samples[0];
  const after = samples[index] ?? before;
  const share = after === before ? 0 : (tMs - before.tMs) / (after.tMs - before.tMs);

  return {
    x: lerp(before.x, after.x, share),
    y: lerp(before.y, after.y, share),
    z: lerp(before.z, after.z, share),
  };
}
