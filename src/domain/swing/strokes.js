import { dot } from '../math';
import { changesSides } from '../sports';
import { CLEARLY_FAST_RAD_S } from './bursts';

// Peaks this close are humps of one stroke. Even fast volleys are half a second apart.
const SAME_STROKE_MS = 400;

// A backswing or a recovery peaks within this time of its stroke. A brisk one is closer still.
export const NEIGHBOUR_MS = 1800;
const BRISK_NEIGHBOUR_MS = 700;
const BRISK_RAD_S = 12;
const RISE_MS = 150;

const STRONGER_RATIO = 1.2;
const MUCH_STRONGER_RATIO = 1.6;

// A hard hitter's backswings are as fast as other people's strokes. The last stroke gives it away.
const PACE_MEMORY_MS = 6000;

const msBetween = (a, b) => Math.abs(a.peak.tMs - b.peak.tMs);

const turnOppositeWays = (a, b) => dot(a.peak, b.peak) < 0;

export const isMuchStronger = (a, b) => a.peakAngVel >= MUCH_STRONGER_RATIO * b.peakAngVel;

/** Whether `burst` is the backswing, the recovery or a lesser hump of `neighbour`. */
function belongsTo(burst, neighbour, stroke) {
  const apartMs = msBetween(burst, neighbour);
  if (apartMs < SAME_STROKE_MS) return neighbour.peakAngVel > burst.peakAngVel;
  if (apartMs > NEIGHBOUR_MS) return false;
  if (isMuchStronger(neighbour, burst)) return true;

  // These may turn the other way because they are strokes on the other side.
  if (changesSides(stroke) || burst.peakAngVel >= BRISK_RAD_S) return false;
  return (
    turnOppositeWays(burst, neighbour) && neighbour.peakAngVel >= STRONGER_RATIO * burst.peakAngVel
  );
}

/** The strokes among `bursts`, in order. Only a stroke can claim a burst, so the strongest go first. */
function strokesAmong(bursts, stroke) {
  const strokes = [];
  for (const burst of [...bursts].sort((a, b) => b.peakAngVel - a.peakAngVel)) {
    if (!strokes.some((stronger) => belongsTo(burst, stronger, stroke))) strokes.push(burst);
  }
  return bursts.filter((burst) => strokes.includes(burst));
}

/** Decides which bursts are strokes, and reports those in order. */
export function createStrokeJudge(onStroke) {
  let waiting = [];
  let lastStroke = null;

  const followsLastStroke = (burst, withinMs) =>
    lastStroke !== null && msBetween(burst, lastStroke) < withinMs;

  function isAlreadyCounted(burst) {
    if (!followsLastStroke(burst, SAME_STROKE_MS)) return false;
    const countedItsBackswing =
      isMuchStronger(burst, lastStroke) && turnOppositeWays(burst, lastStroke);
    return !countedItsBackswing;
  }

  /** How long after its peak a stronger neighbour may still claim a burst. */
  function waitMsOf(burst) {
    if (burst.soundMs !== null) return 0;
    if (followsLastStroke(burst, PACE_MEMORY_MS) && isMuchStronger(lastStroke, burst)) {
      return NEIGHBOUR_MS;
    }
    if (burst.peakAngVel >= CLEARLY_FAST_RAD_S) return 0;
    return burst.peakAngVel >= BRISK_RAD_S ? BRISK_NEIGHBOUR_MS : NEIGHBOUR_MS;
  }

  function report(burst) {
    if (burst.soundMs === null && isAlreadyCounted(burst)) return;
    lastStroke = burst;
    onStroke(burst);
  }

  /** Counts `burst`, which also decides all that was waiting before it. */
  function count(burst, stroke) {
    const others = waiting.filter((other) => other !== burst && !belongsTo(other, burst, stroke));
    const earlier = others.filter((other) => other.peak.tMs < burst.peak.tMs);
    waiting = others.slice(earlier.length);
    [...strokesAmong(earlier, stroke), burst].forEach(report);
  }

  function judge(burst, stroke) {
    if (waitMsOf(burst) === 0) count(burst, stroke);
    else if (!lastStroke || !belongsTo(burst, lastStroke, stroke)) waiting.push(burst);
  }

  /** Counts a burst whose wait is over, unless one that is still undecided may claim it. */
  function advanceTo(tMs, openBurst, stroke) {
    // A burst that has only just begun has yet to show how strong it is.
    if (waiting.length === 0 || (openBurst && tMs - openBurst.startMs < RISE_MS)) return;

    const undecided = openBurst?.peak ? [...waiting, openBurst] : waiting;
    const due = waiting.find(
      (burst) =>
        tMs - burst.peak.tMs >= waitMsOf(burst) &&
        !undecided.some((other) => belongsTo(burst, other, stroke)),
    );
    if (due) count(due, stroke);
  }

  const settle = (stroke) => strokesAmong(waiting.splice(0), stroke).forEach(report);

  return { judge, advanceTo, settle, isAlreadyCounted };
}
