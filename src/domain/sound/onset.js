import { clamp } from '../math';

export const MAX_TAKE_MS = 3000;

const SILENCE_DB = -35;
const ONSET_BELOW_PEAK_DB = 12;
const METER_FLOOR_DB = -60;

/**
 * Where the sound in a take begins, or null if the take is silent. Each level, `{ tMs, db }`, is
 * the peak since the one before, so the sound began after the reading that precedes it.
 */
export function onsetMsOf(levels) {
  const peakDb = Math.max(...levels.map((level) => level.db));
  if (peakDb < SILENCE_DB) return null;

  const firstLoud = levels.findIndex((level) => level.db >= peakDb - ONSET_BELOW_PEAK_DB);
  return levels[firstLoud - 1]?.tMs ?? 0;
}

/** How full a level meter is, from 0 to 1. */
export const loudnessOf = (db) => clamp(1 - db / METER_FLOOR_DB, 0, 1);
