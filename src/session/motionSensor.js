import { lengthOf } from '../domain/math';

const STILL_RAD_S = 1;
const SILENT_MS = 500;
const HEALTH_CHECK_MS = 1000;
const MIN_SAMPLES_PER_CHECK = 30;

/** The gyroscope, with what a session needs to know about it: stillness, health and its clock. */
export function createMotionSensor({ gyroscope, clock }, { onSample, onHealth }) {
  let unsubscribe = null;
  let healthTimer = null;
  let samplesSinceCheck = 0;
  let lastHealth = 'ok';
  let lastArrivalMs = -Infinity;
  let lastSampleMs = 0;
  let lastMovingMs = -Infinity;
  let clockOffsetMs = Infinity;

  function receive(sample) {
    samplesSinceCheck += 1;
    lastArrivalMs = clock.steadyMs();
    lastSampleMs = sample.tMs;
    // Samples can arrive late but never early, so the smallest offset is the truest.
    clockOffsetMs = Math.min(clockOffsetMs, lastArrivalMs - sample.tMs);
    if (lengthOf(sample) >= STILL_RAD_S) lastMovingMs = sample.tMs;
    onSample(sample);
  }

  function currentHealth() {
    if (samplesSinceCheck === 0) return 'stalled';
    return samplesSinceCheck < MIN_SAMPLES_PER_CHECK ? 'slow' : 'ok';
  }

  // One bad second can be our own thread stalling, so trouble has to last for two.
  function checkHealth() {
    const health = currentHealth();
    if (health === 'ok' || lastHealth !== 'ok') onHealth(health);
    lastHealth = health;
    samplesSinceCheck = 0;
  }

  return {
    start() {
      samplesSinceCheck = 0;
      lastHealth = 'ok';
      // The two clocks drift apart while the phone sleeps.
      clockOffsetMs = Infinity;
      unsubscribe = gyroscope.subscribe(receive);
      healthTimer = setInterval(checkHealth, HEALTH_CHECK_MS);
    },

    stop() {
      unsubscribe();
      clearInterval(healthTimer);
      onHealth('ok');
    },

    isSilent: () => clock.steadyMs() - lastArrivalMs > SILENT_MS,
    stillForMs: () => lastSampleMs - lastMovingMs,

    /** A sample's time on the steady clock. */
    steadyMsOf: (tMs) => tMs + clockOffsetMs,
  };
}
