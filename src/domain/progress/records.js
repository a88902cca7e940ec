import { isTouchStroke } from '../sports';
import { isTrueToName } from '../swing/swing';
import { shownSpeedOf } from '../swing/units';

// A sport's records are its fastest swings, keyed by stroke, and by this for the sport as a whole.
export const ANY_STROKE = 'any';

/** The keys of the records that `swing` beats. Where there is none yet, there is none to beat. */
const keysBeatenBy = (records, swing) =>
  (isTrueToName(swing) ? [ANY_STROKE, swing.stroke] : [ANY_STROKE]).filter(
    (key) => swing.headSpeedMps > records[key]?.headSpeedMps,
  );

export const recordsAfter = (records, swing) => ({
  ...records,
  ...Object.fromEntries(keysBeatenBy(records, swing).map((key) => [key, swing])),
});

/** The key of the record to cheer for `swing`, or null. The number that is shown has to rise. */
export function recordToCallFor(records, swing, units) {
  if (isTouchStroke(swing.stroke)) return null;
  const rises = (key) => shownSpeedOf(swing, units) > shownSpeedOf(records[key], units);
  return keysBeatenBy(records, swing).find(rises) ?? null;
}
