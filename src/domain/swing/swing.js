import { dateOf } from '../progress/dates';
import { AUTO, GROUNDSTROKES, overheadIn } from '../sports';
import { spinOf } from './measures';
import { ballSpeedOf, headSpeedOf } from './speed';

/**
 * The swing that is shown and stored, from what the detector found and what the player picked.
 *
 *   stroke            what it is stored as: the pick, or under Auto what it measured as
 *   measuredStroke    what it measured as. Null, like the next three, in a swing of format 1
 *   spin              "topspin", "flat", "slice", or null for all but groundstrokes
 *   pathDeg, faceDeg  how steeply the head rose, and how far the face was open
 *   saturated         the gyroscope clipped, so the speeds are lower bounds
 *   hit               it sounded
 *   at, date          its peak on the wall clock, and the local date then
 *   timing            its moments on the sensors' clock. These are not stored
 */
export function swingOf({ burst, measures, countedMs }, { id, sport, pick, at }) {
  const { peakMs, soundMs, peakAngVel, saturated } = burst;
  const { name, contactMs, pathDeg, faceDeg } = measures;
  const measuredStroke = name === 'overhead' ? overheadIn(sport) : name;
  const stroke = pick === AUTO ? measuredStroke : pick;
  const headSpeedMps = headSpeedOf(peakAngVel, sport);

  return {
    id,
    sport,
    stroke,
    measuredStroke,
    spin: name === 'overhead' ? null : spinOf({ stroke, pathDeg, faceDeg }),
    pathDeg,
    faceDeg,
    peakAngVel,
    headSpeedMps,
    ballSpeedMps: ballSpeedOf(headSpeedMps, sport),
    saturated,
    hit: soundMs !== null,
    at,
    date: dateOf(at),
    timing: { soundMs, peakMs, contactMs, countedMs },
  };
}

/**
 * Whether a swing may stand for its stroke, in a record, a trend or a test. The sensors cannot tell
 * a volley, a dink or an underarm serve, so there the player's word is enough.
 */
export function isTrueToName({ sport, stroke, measuredStroke }) {
  const canBeTold = GROUNDSTROKES.includes(stroke) || stroke === overheadIn(sport);
  return canBeTold ? measuredStroke === stroke : measuredStroke !== null;
}
