import { PHASES } from '../constants/session.constants';
import { clamp } from '../domain/math';

const MAX_GAP_MS = 30_000;
const IDLE_MS = 120_000;

/** Time practised: all of a planned rest, and up to half a minute of any other gap between swings. */
export function createPracticeClock(clock) {
  let phase = PHASES.ready;
  let readMs = clock.steadyMs();
  let gapMs = 0;
  let practisedMs = 0;

  function read() {
    const elapsedMs = clock.steadyMs() - readMs;
    readMs += elapsedMs;
    if (phase === PHASES.rest) practisedMs += elapsedMs;
    if (phase !== PHASES.work) return;
    practisedMs += clamp(MAX_GAP_MS - gapMs, 0, elapsedMs);
    gapMs += elapsedMs;
  }

  return {
    enter(nextPhase) {
      read();
      phase = nextPhase;
      if (phase === PHASES.countdown) gapMs = 0;
    },

    noteSwing() {
      read();
      gapMs = 0;
    },

    isIdle() {
      read();
      return gapMs >= IDLE_MS;
    },

    seconds() {
      read();
      return practisedMs / 1000;
    },
  };
}
