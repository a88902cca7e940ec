import { lengthOf } from '../src/domain/math';
import { createEmitter } from '../src/helpers/emitter.helper';
import { fromPose, upAfter } from './motion/gravity';
import { clippedTo, NO_TURN } from './motion/motion';
import { READY_UP } from './motion/strokes';

const DELIVERY_MS = 20;
const TREMOR_RAD_S = 0.02;
const ARM_G_PER_RAD2_S2 = 0.05;
// Android stamps samples with the time since the phone was switched on.
const UPTIME_MS = 86_400_000;

/**
 * A gyroscope and an accelerometer in a hand that `play` moves. As on a phone, samples arrive in
 * small batches for as long as anything listens, and each axis clips at the range.
 */
export function createFakeMotionSensors(clock) {
  const turns = createEmitter();
  const accelerations = createEmitter();
  const hardware = { isPresent: true, isStalled: false, rateHz: 200, rangeRadS: 34.9 };
  let queue = [];
  let playedMs = 0;
  let up = READY_UP;
  let sampleMs = 0;
  let timer = null;

  function nextTurn(stepMs) {
    const current = queue[0];
    if (!current) return NO_TURN;
    if (playedMs === 0) current.motion = fromPose(up, current.motion);

    playedMs += stepMs;
    if (playedMs < current.motion.durationMs) return current.motion.at(playedMs);
    playedMs = 0;
    queue.shift().onDone();
    return NO_TURN;
  }

  function deliver() {
    const stepMs = 1000 / hardware.rateHz;
    for (const nowMs = clock.steadyMs(); sampleMs + stepMs <= nowMs;) {
      sampleMs += stepMs;
      const turn = nextTurn(stepMs);
      up = upAfter(up, turn, stepMs / 1000);
      if (!hardware.isPresent || hardware.isStalled) continue;

      const tMs = UPTIME_MS + sampleMs;
      const felt = { ...turn, y: turn.y + TREMOR_RAD_S * Math.sin(tMs / 17) };
      turns.emit({ tMs, ...clippedTo(felt, hardware.rangeRadS) });
      accelerations.emit({ tMs, ...up, y: up.y - ARM_G_PER_RAD2_S2 * lengthOf(turn) ** 2 });
    }
    runWhileNeeded();
  }

  function runWhileNeeded() {
    const isNeeded = queue.length + turns.listenerCount() + accelerations.listenerCount() > 0;
    if (isNeeded && timer === null) {
      sampleMs = clock.steadyMs();
      timer = setInterval(deliver, DELIVERY_MS);
    } else if (!isNeeded) {
      clearInterval(timer);
      timer = null;
    }
  }

  const subscribeTo = (emitter) => (listener) => {
    const unsubscribe = emitter.subscribe(listener);
    runWhileNeeded();
    return unsubscribe;
  };

  return {
    gyroscope: {
      isAvailable: async () => hardware.isPresent,
      rangeRadS: () => hardware.rangeRadS,
      subscribe: subscribeTo(turns),
    },
    accelerometer: { subscribe: subscribeTo(accelerations) },

    configure: (changes) => Object.assign(hardware, changes),
    listenerCount: () => turns.listenerCount() + accelerations.listenerCount(),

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
