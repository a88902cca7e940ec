import { ACTIONS, PHASES, TRANSITIONS } from '../constants/session.constants';
import { clamp } from '../domain/math';
import {
  entered,
  finished,
  isRunning,
  noted,
  paused,
  runReducerOf,
  started,
  stopped,
} from './run.reducer';
import { blockIndexAt, workMsOf } from './workoutRun';

// How a workout moves on. workoutRun.js describes its state.

const start = (run, { nowMs }) =>
  run.phase === PHASES.ready
    ? noted(started(run, nowMs, run.openingSec), TRANSITIONS.opened)
    : started(run, nowMs);

function begin(run, { phase, leftMs }, atMs) {
  const next = entered(run, phase, atMs + leftMs);
  if (phase === PHASES.rest) return noted(next, TRANSITIONS.restBegan);

  const span = { index: run.index, fromMs: atMs, toMs: next.deadlineMs };
  return noted({ ...next, spans: [...run.spans, span] }, TRANSITIONS.workBegan, {
    isFirst: run.spans.length === 0,
  });
}

const beginWork = (run, atMs) =>
  begin(run, { phase: PHASES.work, leftMs: workMsOf(run.blocks[run.index]) }, atMs);

const closeSpans = (run, atMs) => ({
  ...run,
  spans: run.spans.map((span) => ({ ...span, toMs: clamp(atMs, span.fromMs, span.toMs) })),
});

function endWork(run, atMs) {
  const closed = closeSpans(run, atMs);
  if (run.index === run.blocks.length - 1) return finished(closed);

  const next = { ...closed, index: run.index + 1 };
  const leftMs = run.blocks[run.index].restSec * 1000;
  return leftMs > 0 ? begin(next, { phase: PHASES.rest, leftMs }, atMs) : beginWork(next, atMs);
}

function endPhase(run, atMs) {
  if (run.phase === PHASES.countdown) return begin(run, run.upNext, atMs);
  return run.phase === PHASES.work ? endWork(run, atMs) : beginWork(run, atMs);
}

/** Remembers what is left of the work or the rest, for after the next countdown. */
function interrupt(run, nowMs) {
  if (run.phase !== PHASES.work && run.phase !== PHASES.rest) return run;
  return {
    ...closeSpans(run, nowMs),
    upNext: { phase: run.phase, leftMs: run.deadlineMs - nowMs },
  };
}

function countRep(run, { swing, clip, atMs, nowMs }) {
  const index = blockIndexAt(run, atMs);
  if (index === null) return run;

  const { type, target, effort, isTest } = run.blocks[index];
  const reps = run.reps.with(index, run.reps[index] + 1);
  const counted = noted({ ...run, reps }, TRANSITIONS.swingCounted, {
    swing: { ...swing, block: index, effort, isTest },
    clip,
  });

  const isBlockDone = type === 'reps' && reps[index] === target;
  const isUnderWay = run.phase === PHASES.work && index === run.index;
  // What follows starts now and not at the peak, as the player has yet to hear of it.
  return isBlockDone && isUnderWay ? endWork(counted, nowMs) : counted;
}

export const workoutReducer = runReducerOf(
  {
    [ACTIONS.start]: start,
    [ACTIONS.swing]: countRep,
    [ACTIONS.skip]: (run, { nowMs }) => (isRunning(run) ? endPhase(run, nowMs) : run),
    [ACTIONS.pause]: (run, action) => paused(interrupt(run, action.nowMs), action),
    [ACTIONS.stop]: (run, { nowMs }) => stopped(interrupt(run, nowMs)),
  },
  endPhase,
);
