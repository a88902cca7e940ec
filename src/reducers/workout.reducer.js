import { COUNTDOWN_SEC } from '../constants/session.constants';
import { clamp } from '../domain/math';
import { blockIndexAt, isRunning } from '../domain/workout/progress';

/**
 * The workout player. Every action carries `nowMs`, on the steady clock.
 *
 *   phase        ready, countdown, work, rest, paused, ended (early) or finished
 *   index        the block being worked, or the one that a rest or countdown leads to
 *   deadlineMs   when the phase runs out, or Infinity
 *   secondsLeft  until that deadline, or null
 *   upNext       the phase that the countdown leads to, with the time that is left of it
 *   spans        the stretches of time in which strokes are reps, each with its block
 *   reps         the count for each block
 */
export const initialWorkoutState = (blocks) => ({
  blocks,
  phase: 'ready',
  index: 0,
  nowMs: 0,
  deadlineMs: Infinity,
  secondsLeft: null,
  upNext: { phase: 'work', leftMs: workMsOf(blocks[0]) },
  spans: [],
  reps: blocks.map(() => 0),
});

const workMsOf = (block) => (block.type === 'timed' ? block.target * 1000 : Infinity);

function enter(state, { phase, leftMs }, atMs) {
  const deadlineMs = atMs + leftMs;
  const opened = phase === 'work' ? [{ index: state.index, fromMs: atMs, toMs: deadlineMs }] : [];
  return { ...state, phase, deadlineMs, spans: [...state.spans, ...opened] };
}

const closeSpans = (state, atMs) => ({
  ...state,
  spans: state.spans.map((span) => ({ ...span, toMs: clamp(atMs, span.fromMs, span.toMs) })),
});

const startWork = (state, atMs) =>
  enter(state, { phase: 'work', leftMs: workMsOf(state.blocks[state.index]) }, atMs);

function endWork(state, atMs) {
  const closed = closeSpans(state, atMs);
  if (state.index === state.blocks.length - 1) {
    return enter(closed, { phase: 'finished', leftMs: Infinity }, atMs);
  }

  const next = { ...closed, index: state.index + 1 };
  const restMs = state.blocks[state.index].restSec * 1000;
  return restMs > 0 ? enter(next, { phase: 'rest', leftMs: restMs }, atMs) : startWork(next, atMs);
}

function endPhase(state, atMs) {
  if (state.phase === 'countdown') return enter(state, state.upNext, atMs);
  return state.phase === 'work' ? endWork(state, atMs) : startWork(state, atMs);
}

// Each phase starts at the deadline of the one before, so a late tick lengthens nothing.
const catchUp = (state, nowMs) =>
  state.deadlineMs <= nowMs ? catchUp(endPhase(state, state.deadlineMs), nowMs) : state;

function halt(state, phase, nowMs) {
  if (state.phase === 'ready' || state.phase === 'paused') return { ...state, phase };
  if (!isRunning(state)) return state;

  const upNext =
    state.phase === 'countdown'
      ? state.upNext
      : { phase: state.phase, leftMs: state.deadlineMs - nowMs };
  return { ...closeSpans(state, nowMs), phase, upNext, deadlineMs: Infinity };
}

function countRep(state, peakMs, nowMs) {
  const index = blockIndexAt(state, peakMs);
  if (index === null) return state;

  const counted = { ...state, reps: state.reps.with(index, state.reps[index] + 1) };
  const { type, target } = state.blocks[index];
  const endsWork =
    state.phase === 'work' &&
    index === state.index &&
    type === 'reps' &&
    counted.reps[index] === target;
  // What follows starts now and not at the peak, as the player has yet to hear of it.
  return endsWork ? endWork(counted, nowMs) : counted;
}

function apply(state, { type, nowMs, peakMs }) {
  switch (type) {
    case 'start':
      if (isRunning(state) || state.phase === 'finished') return state;
      return enter(state, { phase: 'countdown', leftMs: COUNTDOWN_SEC * 1000 }, nowMs);
    case 'swing':
      return countRep(state, peakMs, nowMs);
    case 'skip':
      return isRunning(state) ? endPhase(state, nowMs) : state;
    case 'pause':
      return halt(state, 'paused', nowMs);
    case 'end':
      return halt(state, 'ended', nowMs);
    case 'tick':
      return state;
    default:
      throw new Error(`Unknown workout action: ${type}`);
  }
}

export function workoutReducer(state, action) {
  const { nowMs } = action;
  const next = catchUp(apply(catchUp(state, nowMs), action), nowMs);
  const secondsLeft =
    next.deadlineMs === Infinity ? null : Math.ceil((next.deadlineMs - nowMs) / 1000);

  // Most ticks change nothing that shows, and must not cause a render.
  return next === state && secondsLeft === state.secondsLeft
    ? state
    : { ...next, nowMs, secondsLeft };
}
