import { pairs } from 'd3-array';
import { clamp, lerp, range } from '../math';
import { isClipped, isSaturated } from '../swing/speed';
import { mixedSamples } from './samples';
import { valueAt } from './series';

// The slope into and out of a clipped run is measured over this long, to ride out sensor noise.
const SLOPE_MS = 10;
const MAX_ESTIMATE_RATIO = 2;

/** The samples on either side of each run of clipped ones, as [before, after] indexes. */
function clippedRuns(samples, axis, rangeRadS) {
  const whole = range(samples.length).filter(
    (index) => !isClipped(samples[index].turn[axis], rangeRadS),
  );
  return pairs(whole).filter(([before, after]) => after > before + 1);
}

/** The cubic that leaves `fromMs` and meets `toMs` at the slopes that the samples have there. */
function arcBetween(samples, axis, fromMs, toMs) {
  const turnAt = (tMs) => valueAt(samples, tMs, mixedSamples).turn[axis];
  const [from, to, spanMs] = [turnAt(fromMs), turnAt(toMs), toMs - fromMs];
  const rise = ((from - turnAt(fromMs - SLOPE_MS)) * spanMs) / SLOPE_MS;
  const fall = ((turnAt(toMs + SLOPE_MS) - to) * spanMs) / SLOPE_MS;

  return (tMs) => {
    const share = (tMs - fromMs) / (spanMs || 1);
    const bulge = share * (1 - share) * (rise * (1 - share) - fall * share);
    return lerp(from, to, share * share * (3 - 2 * share)) + bulge;
  };
}

/** Estimates the turn that was lost where an axis clipped. For the path only, never a speed. */
export function unclip(samples, rangeRadS) {
  if (!samples.some(({ turn }) => isSaturated(turn, rangeRadS))) return samples;
  const restored = [...samples];

  for (const axis of ['x', 'y', 'z']) {
    for (const [before, after] of clippedRuns(samples, axis, rangeRadS)) {
      const arc = arcBetween(samples, axis, samples[before].tMs, samples[after].tMs);
      for (let index = before + 1; index < after; index += 1) {
        const { tMs, turn } = restored[index];
        const estimate = turn[axis] * clamp(arc(tMs) / turn[axis], 1, MAX_ESTIMATE_RATIO);
        restored[index] = { ...restored[index], turn: { ...turn, [axis]: estimate } };
      }
    }
  }
  return restored;
}
