const PER_METRE_A_SECOND = { kmh: 3.6, mph: 3600 / 1609.344 };

export const inUnits = (speedMps, units) => speedMps * PER_METRE_A_SECOND[units];

/** The number that is shown for a swing's speed. A saturated one is a lower bound, so rounds down. */
export function shownSpeedOf(speeds, units, field = 'ballSpeedMps') {
  const speed = inUnits(speeds[field], units);
  return speeds.saturated ? Math.floor(speed) : Math.round(speed);
}
