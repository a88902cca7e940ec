import { ballSpeedOf, headSpeedOf } from '../swing/speed';

// Where eight in ten recorded tennis strokes lie. docs/replays.md has the sources. We know of none
// for what is left out, so the viewer shows no range there.
const TENNIS = {
  forehand: { angVel: [14, 32], pathDeg: [-16, 19], faceDeg: [-10, 22] },
  backhand: { angVel: [12, 31], pathDeg: [5, 28] },
  serve: { angVel: [22, 39] },
  volley: { pathDeg: [-36, -2] },
};

/** A `[from, to]` for those of `ballSpeedMps`, `pathDeg` and `faceDeg` that have one. */
export function usualRangesOf({ sport, stroke }) {
  const { angVel, ...angles } = (sport === 'tennis' && TENNIS[stroke]) || {};
  return {
    ...angles,
    ballSpeedMps: angVel?.map((each) => ballSpeedOf(headSpeedOf(each, sport), sport)),
  };
}
