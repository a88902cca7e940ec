import { clamp, sum } from '../math';
import { workSecOf } from './workout';

// Questions about a workout in play. Its state is described in reducers/workout.reducer.js.

const FINISHED_SHARE = 0.5;

/** The index of the block in which a stroke at `ms` is a rep, or null. */
export function blockIndexAt({ blocks, spans, reps }, ms) {
  const span = spans.find(({ fromMs, toMs }) => fromMs <= ms && ms <= toMs);
  if (!span) return null;
  const { type, target } = blocks[span.index];
  return type === 'reps' && reps[span.index] >= target ? null : span.index;
}

export const workedSecOf = ({ spans, nowMs }, index) =>
  sum(
    spans
      .filter((span) => span.index === index)
      .map(({ fromMs, toMs }) => Math.min(toMs, nowMs) - fromMs),
  ) / 1000;

/** How much of a block's target has been reached, from 0 to 1. */
function blockShareOf(state, index) {
  const { type, target } = state.blocks[index];
  return clamp((type === 'reps' ? state.reps[index] : workedSecOf(state, index)) / target, 0, 1);
}

function shareOfWork({ blocks }, shareOfBlock) {
  const doneSec = sum(blocks.map((block, index) => workSecOf(block) * shareOfBlock(index)));
  return doneSec / sum(blocks.map(workSecOf));
}

/** How far along the workout is. Skipped blocks are behind the player too. */
export const overallShareOf = (state) =>
  shareOfWork(state, (index) => (index < state.index ? 1 : blockShareOf(state, index)));

/** Whether it counts in Stats. A timed block that was sat out without a swing is not work. */
export const countsAsFinished = (state) =>
  state.phase === 'finished' &&
  shareOfWork(state, (index) => (state.reps[index] > 0 ? blockShareOf(state, index) : 0)) >=
    FINISHED_SHARE;

/** The phase that is under way, or in a pause the one that it interrupted. */
export const stageOf = ({ phase, secondsLeft, upNext }) =>
  phase === 'paused'
    ? { phase: upNext.phase, secondsLeft: Math.ceil(upNext.leftMs / 1000) }
    : { phase, secondsLeft };

export const isRunning = ({ phase }) => ['countdown', 'work', 'rest'].includes(phase);
