import { lengthOf } from '../motion/vector';
import { AUTO } from '../sports';
import { createBurstFinder } from './bursts';
import { measuresOf } from './measures';
import { hitAngVelOf, isSaturated, strengthOf } from './speed';
import { createStrokeJudge } from './strokeJudge';
import { floorsFor } from './strokeRules';

// A phone that turns fast in a hand slower than this is being twirled. A wrist flick is faster.
const TWIRL_HAND_MPS = 1.7;

const TRAVEL_MS = { beforePeak: 150, afterPeak: 200 };

/**
 * Turns the gyroscope's readings into hits and strokes, and asks `tracker` where the hand went.
 * `onHit` comes while the racket is still speeding up, and `onStroke` after the follow-through.
 * All times are on the sensors' clock. docs/swing-detection.md explains the rules.
 */
export function createSwingDetector({ tracker, settings, rangeRadS, hasHits, onHit, onStroke }) {
  const { sport, hand, dynamicHit } = settings;
  const hitAngVel = hitAngVelOf(settings);
  const strokes = createStrokeJudge(report);
  const bursts = createBurstFinder({ rangeRadS, onMeasure, onEnd });
  let floors = floorsFor(AUTO);
  let isHit = false;
  let nowMs = 0;

  const isAtHitSpeed = (turn) =>
    (lengthOf(turn) >= hitAngVel || isSaturated(turn, rangeRadS)) &&
    tracker.handSpeedMps() >= TWIRL_HAND_MPS;

  function soundOnce(burst) {
    if (!hasHits || burst.soundMs !== null) return;
    burst.soundMs = nowMs;
    onHit({
      tMs: nowMs,
      strength: dynamicHit ? strengthOf(burst.peakAngVel, hitAngVel) : 'medium',
    });
  }

  function onMeasure(burst, turn) {
    const isRising = lengthOf(turn) >= burst.peakAngVel || turn.tMs === burst.peakMs;
    isHit ||= isAtHitSpeed(turn);
    if (isHit && !(dynamicHit && isRising)) soundOnce(burst);
  }

  function onEnd(burst) {
    if (isHit) soundOnce(burst);
    isHit = false;
    if (burst.soundMs === null && tracker.isFallingAt(nowMs)) return;

    const { peakMs } = burst;
    const travel = tracker.travelBetween(
      peakMs - TRAVEL_MS.beforePeak,
      peakMs + TRAVEL_MS.afterPeak,
    );
    strokes.judge({ ...burst, travel });
  }

  function report(burst) {
    const { peakMs } = burst;
    const clip = tracker.startClip(peakMs);
    const measures = measuresOf(clip, { peakMs, rangeRadS, sport, hand });
    onStroke({ burst, clip, measures, countedMs: nowMs });
  }

  return {
    push(turn) {
      nowMs = turn.tMs;
      if (tracker.isFallingAt(nowMs)) bursts.end();
      else bursts.push(turn, floors);
      strokes.advanceTo(nowMs);
    },

    /** What the player is practising, as a dink is gentler than any other stroke. */
    expect(pick) {
      floors = floorsFor(pick);
    },

    /** Decides on whatever is still open or in doubt, with the samples in hand. */
    settle() {
      bursts.end();
      strokes.settle();
    },
  };
}
