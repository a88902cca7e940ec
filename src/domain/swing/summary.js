import { sum } from '../math';

/** A Rally has no threshold, and so no hits. */
export const hasHits = (sessionKind) => sessionKind !== 'rally';

export const fasterOf = (best, swing) =>
  best && best.headSpeedMs >= swing.headSpeedMs ? best : swing;

/** The figures for a session with at least one swing. */
export function summarise(swings) {
  const meanOf = (field) => sum(swings.map((swing) => swing[field])) / swings.length;

  return {
    count: swings.length,
    hitRate: swings.filter((swing) => swing.hit).length / swings.length,
    best: swings.reduce(fasterOf),
    average: {
      headSpeedMs: meanOf('headSpeedMs'),
      ballSpeedMs: meanOf('ballSpeedMs'),
      // One clipped swing makes the mean a lower bound too.
      saturated: swings.some((swing) => swing.saturated),
    },
  };
}
