import { degreesOf } from '../math';
import { cross, dot, lengthOf } from '../motion/vector';

// Each rule takes ended bursts. A burst's `travel` is the hand's fastest level velocity in it.

/** The least that a stroke turns, moves the hand and pulls. The dink's are a guess. */
export const floorsFor = (pick) =>
  pick === 'dink'
    ? { angVel: 2.5, handSpeedMps: 1, pullMps2: 3 }
    : { angVel: 4, handSpeedMps: 2, pullMps2: 12 };

// No backswing or recovery pulls this hard.
const SURE_PULL_MPS2 = 60;

export const WIND_UP = { withinMs: 1200, weakerBy: 1.8 };
const WAY_BACK = { withinMs: 3000, weakerBy: 1.2, overDeg: 120 };
const ALIKE = { withinMs: 8000, underDeg: 35, handSpeedShare: 0.5 };

/** How hard a swing pulls on the arm: the one measure of its strength, from both sensors. */
const pullOf = (burst) => burst.peakAngVel * lengthOf(burst.travel);

const msApart = (a, b) => Math.abs(a.peakMs - b.peakMs);

const degreesApart = (a, b) =>
  degreesOf(Math.atan2(lengthOf(cross(a.travel, b.travel)), dot(a.travel, b.travel)));

const isLesser = (burst, stroke, { withinMs, weakerBy }) =>
  msApart(burst, stroke) <= withinMs && weakerBy * pullOf(burst) < pullOf(stroke);

/** Twirling, raising and carrying the phone do not. */
export const carriesTheHand = (burst) =>
  lengthOf(burst.travel) >= burst.floors.handSpeedMps && pullOf(burst) >= burst.floors.pullMps2;

export const isSurelyAStroke = (burst) => burst.soundMs !== null || pullOf(burst) >= SURE_PULL_MPS2;

const isWindUpOrTailOf = (burst, stroke) => isLesser(burst, stroke, WIND_UP);

const isWayBackOf = (burst, stroke) =>
  isLesser(burst, stroke, WAY_BACK) && degreesApart(burst, stroke) > WAY_BACK.overDeg;

export const belongsTo = (burst, stroke) =>
  isWindUpOrTailOf(burst, stroke) || isWayBackOf(burst, stroke);

/** A player's strokes, on either side, all go toward the net, and at something like one pace. */
export const isLike = (burst, stroke) =>
  msApart(burst, stroke) <= ALIKE.withinMs &&
  degreesApart(burst, stroke) < ALIKE.underDeg &&
  lengthOf(burst.travel) >= ALIKE.handSpeedShare * lengthOf(stroke.travel);
