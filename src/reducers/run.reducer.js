import { ACTIONS, COUNTDOWN_SEC, PHASES, TRANSITIONS } from '../constants/session.constants';

/**
 * What the run of every mode holds.
 *
 *   deadlineMs    when the phase runs out, on the steady clock, or Infinity
 *   secondsLeft   until that deadline, or null
 *   reason        why it halted, unless the player asked for it
 *   transitions   what the latest action brought about, each `{ type, ...details }`
 */
export const INITIAL_RUN = {
  phase: PHASES.ready,
  nowMs: 0,
  deadlineMs: Infinity,
  secondsLeft: null,
  reason: null,
  transitions: [],
};

export const isRunning = ({ phase }) =>
  [PHASES.countdown, PHASES.work, PHASES.rest].includes(phase);

export const isOver = ({ phase }) => phase === PHASES.stopped || phase === PHASES.finished;

/** A second that has begun counts. The steady clock's fractions of a millisecond do not. */
export const wholeSecondsOf = (ms) => Math.max(1, Math.ceil(Math.round(ms) / 1000));

export const entered = (run, phase, deadlineMs = Infinity) => ({ ...run, phase, deadlineMs });

export const noted = (run, type, details) => ({
  ...run,
  transitions: [...run.transitions, { type, ...details }],
});

export function started(run, nowMs, countdownSec = COUNTDOWN_SEC) {
  if (isRunning(run) || run.phase === PHASES.finished) return run;
  return entered({ ...run, reason: null }, PHASES.countdown, nowMs + countdownSec * 1000);
}

export function paused(run, { reason = null }) {
  if (!isRunning(run) && run.phase !== PHASES.ready) return run;
  return noted(entered({ ...run, reason }, PHASES.paused), TRANSITIONS.paused);
}

export const stopped = (run) =>
  isOver(run) ? run : noted(entered(run, PHASES.stopped), TRANSITIONS.stopped);

export const finished = (run) => noted(entered(run, PHASES.finished), TRANSITIONS.finished);

/**
 * Makes a mode's reducer from its handler for each action, `(run, action) => run`, and from what
 * follows a deadline, `(run, atMs) => run`.
 */
export function runReducerOf(handlers, onDeadline) {
  // Each phase starts at the deadline of the one before, so a late tick lengthens nothing.
  const caughtUp = (run, nowMs) =>
    run.deadlineMs <= nowMs ? caughtUp(onDeadline(run, run.deadlineMs), nowMs) : run;

  function handled(run, action) {
    if (action.type === ACTIONS.tick) return run;
    if (!handlers[action.type]) throw new Error(`Unknown action: ${action.type}`);
    return handlers[action.type](run, action);
  }

  return (run, action) => {
    const { nowMs } = action;
    const before = { ...run, transitions: [] };
    const after = caughtUp(handled(caughtUp(before, nowMs), action), nowMs);
    const secondsLeft =
      after.deadlineMs === Infinity ? null : wholeSecondsOf(after.deadlineMs - nowMs);

    // Most ticks change nothing that shows, and must not cause a render.
    if (after === before && secondsLeft === run.secondsLeft) return run;
    const next = { ...after, nowMs, secondsLeft };
    const isNewSecond = secondsLeft !== null && secondsLeft !== run.secondsLeft;
    return isNewSecond ? noted(next, TRANSITIONS.secondBegan) : next;
  };
}

export const isCountingDown = ({ phase }) => phase === PHASES.ready || phase === PHASES.countdown;
