import { dot } from '../math';

// Peaks this close are humps of one stroke. Even fast volleys are half a second apart.
const SAME_STROKE_MS = 400;

// A backswing or a recovery peaks within this time of its stroke.
const NEIGHBOUR_MS = 1800;
const STRONGER_RATIO = 1.2;
const MUCH_STRONGER_RATIO = 1.6;

// Few backswings are this fast, except a hard hitter's: the last stroke shows who is one.
const CLEARLY_FAST_RAD_S = 12;
const PACE_MEMORY_MS = 6000;

const msBetween = (a, b) => Math.abs(a.peak.tMs - b.peak.tMs);

/** Whether `burst` is the backswing, the recovery or a lesser hump of `neighbour`. */
function belongsTo(burst, neighbour, stroke) {
  const ratio = neighbour.peakAngVel / burst.peakAngVel;
  const apartMs = msBetween(burst, neighbour);
  if (apartMs < SAME_STROKE_MS) return ratio > 1;
  if (apartMs > NEIGHBOUR_MS) return false;

  // Volleys and dinks change sides, so turning the other way says nothing about them.
  const changesSides = stroke === 'volley' || stroke === 'dink';
  const turnsBack = !changesSides && dot(burst.peak, neighbour.peak) < 0;
  return ratio >= (turnsBack ? STRONGER_RATIO : MUCH_STRONGER_RATIO);
}

/** Decides which bursts are strokes, and reports those in order. */
export function createStrokeJudge(onStroke) {
  let recent = [];
  let waiting = [];
  let lastStroke = null;

  const followsLastStroke = (burst, withinMs) =>
    lastStroke !== null && msBetween(burst, lastStroke) < withinMs;

  const isAlreadyCounted = (burst) => followsLastStroke(burst, SAME_STROKE_MS);

  function isClearlyFast(burst) {
    const paceAngVel = followsLastStroke(burst, PACE_MEMORY_MS) ? lastStroke.peakAngVel : 0;
    return burst.peakAngVel >= Math.max(CLEARLY_FAST_RAD_S, paceAngVel / MUCH_STRONGER_RATIO);
  }

  function count(burst) {
    if (burst.soundMs === null && isAlreadyCounted(burst)) return;
    lastStroke = burst;
    onStroke(burst);
  }

  function countWaiting() {
    while (waiting.length > 0) count(waiting.shift());
  }

  function judge(burst, stroke) {
    waiting = waiting.filter((earlier) => !belongsTo(earlier, burst, stroke));
    recent = recent.filter((earlier) => msBetween(earlier, burst) <= NEIGHBOUR_MS);

    if (burst.soundMs !== null || isClearlyFast(burst)) {
      countWaiting();
      count(burst);
    } else if (!recent.some((earlier) => belongsTo(burst, earlier, stroke))) {
      waiting.push(burst);
    }
    recent.push(burst);
  }

  /** Counts the slow bursts that no stronger neighbour has claimed in time. */
  function advanceTo(tMs, openBurst, stroke) {
    while (waiting.length > 0 && tMs - waiting[0].peak.tMs >= NEIGHBOUR_MS) {
      const burst = waiting.shift();
      const isClaimed = openBurst?.peak && belongsTo(burst, openBurst, stroke);
      if (!isClaimed) count(burst);
    }
  }

  return { judge, advanceTo, countWaiting, isAlreadyCounted };
}
