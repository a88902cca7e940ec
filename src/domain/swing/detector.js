import { createBurstFinder } from './bursts';
import { ballSpeedOf, headSpeedOf, hitAngVelOf, strengthOf } from './speed';
import { createStrokeJudge } from './strokes';

// Samples further apart than this are not one motion: the sensor was off in between.
const SENSOR_GAP_MS = 500;

/**
 * Turns gyroscope samples, `{ tMs, x, y, z }` in rad/s, into hits and swings.
 * `onHit` comes while the racket is still speeding up, and `onSwing` once the stroke is certain.
 * All times are on the samples' clock. docs/swing-detection.md explains the rules.
 */
export function createSwingDetector({ settings, rangeRadS, hasHits = true, onHit, onSwing }) {
  const { sport, dynamicHit } = settings;
  const hitAngVel = hitAngVelOf(settings);
  const strokes = createStrokeJudge(report);
  const bursts = createBurstFinder({ rangeRadS, onMeasure, onEnd });
  let stroke = 'forehand';
  let nowMs = 0;

  const isDueToSound = (burst) =>
    hasHits &&
    burst.soundMs === null &&
    (burst.peakAngVel >= hitAngVel || burst.saturated) &&
    !strokes.isAlreadyCounted(burst);

  function sound(burst) {
    burst.soundMs = nowMs;
    onHit({
      tMs: nowMs,
      strength: dynamicHit ? strengthOf(burst.peakAngVel, hitAngVel) : 'medium',
    });
  }

  function onMeasure(burst, angVel) {
    const waitsForPeak = dynamicHit && angVel >= burst.peakAngVel;
    if (isDueToSound(burst) && !waitsForPeak) sound(burst);
  }

  function onEnd(burst) {
    if (isDueToSound(burst)) sound(burst);
    strokes.judge(burst, stroke);
  }

  function report({ peak, peakAngVel, saturated, soundMs }) {
    const headSpeedMs = headSpeedOf(peakAngVel, sport);
    onSwing({
      peakMs: peak.tMs,
      countedMs: nowMs,
      soundMs,
      peakAngVel,
      headSpeedMs,
      ballSpeedMs: ballSpeedOf(headSpeedMs, sport),
      saturated,
      hit: soundMs !== null,
    });
  }

  return {
    push(sample) {
      if (sample.tMs - nowMs > SENSOR_GAP_MS) bursts.end();
      nowMs = sample.tMs;
      bursts.push(sample, stroke);
      strokes.advanceTo(nowMs, bursts.openBurst(), stroke);
    },

    /** The stroke that the player is practising. Volleys and dinks have rules of their own. */
    expect(nextStroke) {
      stroke = nextStroke;
    },

    /** Decides on whatever is still open or waiting, as no more samples will come for now. */
    settle() {
      bursts.end();
      strokes.settle(stroke);
    },
  };
}
