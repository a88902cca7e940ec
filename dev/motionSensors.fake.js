import { sum } from '../src/domain/math';
import { createEmitter } from '../src/helpers/emitter.helper';
import { clippedTo, COMMON_RANGE_RAD_S, createHeldPhone, fromPose, STILL } from './motion/motion';

const DELIVERY_MS = 20;
const TREMOR_RAD_S = 0.02;
// Android stamps samples with the time since the phone was switched on.
const UPTIME_MS = 86_400_000;

/**
 * A gyroscope and an accelerometer in a hand that `play` moves. As on a phone, samples arrive in
 * small batches for as long as anything listens, and each axis clips at the range. `missing` and
 * `stalled` each name a sensor.
 */
export function createFakeMotionSensors(clock) {
  const emitters = { gyroscope: createEmitter(), accelerometer: createEmitter() };
  const hardware = { missing: null, stalled: null, rateHz: 200, rangeRadS: COMMON_RANGE_RAD_S };
  const phone = createHeldPhone();
  let queue = [];
  let playedMs = 0;
  let sampleMs = 0;
  let timer = null;
  let spoil = (reading) => reading;

  const listenerCount = () => sum(Object.values(emitters).map((each) => each.listenerCount()));

  function nextMoment(stepMs) {
    const current = queue[0];
    if (!current) return STILL;
    if (playedMs === 0) current.motion = fromPose(phone.up(), current.motion);

    playedMs += stepMs;
    if (playedMs < current.motion.durationMs) return current.motion.at(playedMs);
    playedMs = 0;
    queue.shift().onDone();
    return STILL;
  }

  function report(sensor, vector) {
    if (hardware.missing === sensor || hardware.stalled === sensor) return;
    emitters[sensor].emit(spoil({ tMs: UPTIME_MS + sampleMs, ...vector }, sensor));
  }

  function deliver() {
    const stepMs = 1000 / hardware.rateHz;
    for (const nowMs = clock.steadyMs(); sampleMs + stepMs <= nowMs;) {
      sampleMs += stepMs;
      const { turn, acceleration } = phone.feel(sampleMs, nextMoment(stepMs));
      const trembling = { ...turn, y: turn.y + TREMOR_RAD_S * Math.sin(sampleMs / 17) };
      report('gyroscope', clippedTo(trembling, hardware.rangeRadS));
      report('accelerometer', acceleration);
    }
    runWhileNeeded();
  }

  function runWhileNeeded() {
    const isNeeded = queue.length + listenerCount() > 0;
    if (isNeeded && timer === null) {
      sampleMs = clock.steadyMs();
      timer = setInterval(deliver, DELIVERY_MS);
    } else if (!isNeeded) {
      clearInterval(timer);
      timer = null;
    }
  }

  const serviceOf = (sensor) => ({
    isAvailable: async () => hardware.missing !== sensor,
    subscribe(listener) {
      const unsubscribe = emitters[sensor].subscribe(listener);
      runWhileNeeded();
      return unsubscribe;
    },
  });

  return {
    gyroscope: { ...serviceOf('gyroscope'), rangeRadS: () => hardware.rangeRadS },
    accelerometer: serviceOf('accelerometer'),

    configure: (changes) => Object.assign(hardware, changes),
    listenerCount,

    /** From now on, each reading is replaced by `change(reading, sensor)`. */
    spoilReadings: (change) => (spoil = change),

    /** Plays `motion` after any that are under way, and resolves when it has ended. */
    play: (motion) =>
      new Promise((onDone) => {
        queue.push({ motion, onDone });
        runWhileNeeded();
      }),

    stop() {
      queue.forEach(({ onDone }) => onDone());
      queue = [];
      playedMs = 0;
    },
  };
}
