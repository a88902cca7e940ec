const PER_METRE_A_SECOND = { kmh: 3.6, mph: 3600 / 1609.344 };

export const inUnits = (speedMps, units) => speedMps * PER_METRE_A_SECOND[units];

/** The number that is shown for a swing's speed. A saturated one is a lower bound, so rounds down. */
export function shownSpeedOf(speeds, units, field = 'ballSpeedMps') {
  const speed = inUnits(speeds[field], units);
  return speeds.saturated ? Math.floor(speed) : Math.round(speed);
}

/** How far the shown speed has risen. Null if either is missing or only a lower bound. */
export function speedChangeOf(before, after, units, field) {
  if (!before || !after || before.saturated || after.saturated) return null;
  return shownSpeedOf(after, units, field) - shownSpeedOf(before, units, field);
}
