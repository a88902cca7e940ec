import { bisector } from 'd3-array';

// A series is an array of `{ tMs, ... }` in order of time: readings, samples, frames or poses.

const byTime = bisector((entry) => entry.tMs);

/** The entries from `fromMs` to `toMs`, both included. */
export const between = (series, fromMs, toMs) =>
  series.slice(byTime.left(series, fromMs), byTime.right(series, toMs));

export const around = (series, tMs, withinMs) => between(series, tMs - withinMs, tMs + withinMs);

export const nearest = (series, tMs) => series[byTime.center(series, tMs)];

/** The value at any moment: `mix(before, after, share)` of the entries on either side of it. */
export function valueAt(series, tMs, mix) {
  const index = byTime.right(series, tMs);
  const before = series[index - 1] ?? series[0];
  const after = series[index] ?? before;
  return mix(before, after, after === before ? 0 : (tMs - before.tMs) / (after.tMs - before.tMs));
}
