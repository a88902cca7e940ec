import { clamp, lerp, range } from '../math';
import { isClipped } from '../swing/speed';
import { turnRateAt } from './resample';

// The slope into and out of a clipped run is measured over this long, to ride out sensor noise.
const SLOPE_MS = 10;
const MAX_ESTIMATE_RATIO = 2;

/** The samples on either side of each run of clipped ones, as [before, after] indexes. */
function clippedRuns(samples, axis, rangeRadS) {
  const whole = range(samples.length).filter(
    (index) => !isClipped(samples[index][axis], rangeRadS),
  );
  return whole
    .slice(1)
    .map((after, order) => [whole[order], after])
    .filter(([before, after]) => after > before + 1);
}

/** The cubic that leaves `from` and meets `to` at the slopes that the samples have there. */
function arcBetween(samples, axis, from, to) {
  const spanMs = to.tMs - from.tMs;
  const rise = ((from[axis] - turnRateAt(samples, from.tMs - SLOPE_MS)[axis]) * spanMs) / SLOPE_MS;
  const fall = ((turnRateAt(samples, to.tMs + SLOPE_MS)[axis] - to[axis]) * spanMs) / SLOPE_MS;

  return (tMs) => {
    const share = (tMs - from.tMs) / spanMs;
    const bulge = share * (1 - share) * (rise * (1 - share) - fall * share);
    return lerp(from[axis], to[axis], share * share * (3 - 2 * share)) + bulge;
  };
}

/** Estimates the turn that was lost where an axis clipped. For the drawing only, never a speed. */
export function unclip(samples, rangeRadS) {
  const restored = samples.map((sample) => ({ ...sample }));

  for (const axis of ['x', 'y', 'z']) {
    for (const [before, after] of clippedRuns(samples, axis, rangeRadS)) {
      const arc = arcBetween(samples, axis, samples[before], samples[after]);
      for (const sample of restored.slice(before + 1, after)) {
        sample[axis] *= clamp(arc(sample.tMs) / sample[axis], 1, MAX_ESTIMATE_RATIO);
      }
    }
  }
  return restored;
}
