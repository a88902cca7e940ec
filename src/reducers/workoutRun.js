import { COUNTDOWN_SEC, PHASES } from '../constants/session.constants';
import { clamp, sum } from '../domain/math';
import { AUTO, GROUNDSTROKES } from '../domain/sports';
import { CALLED, MIXED } from '../domain/workout/blocks';
import { workSecOf } from '../domain/workout/workout';
import { INITIAL_RUN, wholeSecondsOf } from './run.reducer';

/**
 * A workout in play, and the questions that can be asked of it. Beside what every run holds:
 *
 *   index    the block being worked, or the one that a rest or countdown leads to
 *   upNext   the phase that the countdown leads to, with the time that is left of it
 *   spans    the stretches of time in which strokes are reps, each with its block
 *   reps     the count for each block
 *   sides    a random list of forehands and backhands, which called blocks go through
 *
 * The first countdown takes `openingSec`, to leave room for the coach's opening.
 */
export const initialWorkoutRun = (
  blocks,
  { sides = GROUNDSTROKES, openingSec = COUNTDOWN_SEC } = {},
) => ({
  ...INITIAL_RUN,
  sides,
  openingSec,
  blocks,
  index: 0,
  upNext: { phase: PHASES.work, leftMs: workMsOf(blocks[0]) },
  spans: [],
  reps: blocks.map(() => 0),
});

const FINISHED_SHARE = 0.5;

export const workMsOf = (block) => (block.type === 'timed' ? block.target * 1000 : Infinity);

export const spansOf = ({ spans }, index) => spans.filter((span) => span.index === index);

/** The index of the block in which a stroke at `ms` is a rep, or null. */
export function blockIndexAt({ blocks, spans, reps }, ms) {
  const span = spans.findLast(({ fromMs, toMs }) => fromMs <= ms && ms <= toMs);
  if (!span) return null;
  const { type, target } = blocks[span.index];
  return type === 'reps' && reps[span.index] >= target ? null : span.index;
}

/** The side that a called block wants next. */
export const calledSideOf = ({ blocks, sides, reps }) =>
  sides[sum(reps.filter((_, index) => blocks[index].stroke === CALLED)) % sides.length];

export function workoutPickAt(run, ms) {
  const stroke = run.blocks[blockIndexAt(run, ms)]?.stroke ?? null;
  if (stroke === CALLED) return calledSideOf(run);
  return stroke === MIXED ? AUTO : stroke;
}

export const workedSecOf = (run, index) =>
  sum(spansOf(run, index).map(({ fromMs, toMs }) => Math.min(toMs, run.nowMs) - fromMs)) / 1000;

/** How much of a block's target has been reached, from 0 to 1. */
export function blockShareOf(run, index) {
  const { type, target } = run.blocks[index];
  return clamp((type === 'reps' ? run.reps[index] : workedSecOf(run, index)) / target, 0, 1);
}

function shareOfWork({ blocks }, shareOfBlock) {
  const doneSec = sum(blocks.map((block, index) => workSecOf(block) * shareOfBlock(index)));
  return doneSec / sum(blocks.map(workSecOf));
}

/** How far along the workout is. Skipped blocks are behind the player too. */
export const overallShareOf = (run) =>
  shareOfWork(run, (index) => (index < run.index ? 1 : blockShareOf(run, index)));

/** Whether it counts in Stats. A timed block that was sat out without a swing is not work. */
export const countsAsFinished = (run) =>
  run.phase === PHASES.finished &&
  shareOfWork(run, (index) => (run.reps[index] > 0 ? blockShareOf(run, index) : 0)) >=
    FINISHED_SHARE;

/** The phase that is under way, or in a pause the one that it interrupted. */
export const stageOf = ({ phase, secondsLeft, upNext }) =>
  phase === PHASES.paused
    ? { phase: upNext.phase, secondsLeft: wholeSecondsOf(upNext.leftMs) }
    : { phase, secondsLeft };
