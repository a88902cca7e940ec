import { isTouchStroke, overheadIn, strokesIn } from '../sports';

// A block is `{ stroke, effort, type, target, restSec }`. A built-in one may also have its own
// `name`, and be part of the speed test.

/** Forehands and backhands, in the player's own order or in the coach's. */
export const MIXED = 'mixed';
export const CALLED = 'called';

export const blockStrokesIn = (sport) => [...strokesIn(sport), MIXED, CALLED];

export const EFFORTS = ['easy', 'match', 'flatOut'];

export const effortsFor = (stroke) =>
  EFFORTS.filter((effort) => effort !== 'flatOut' || !isTouchStroke(stroke));

/** The block as it is played in `sport`, which may have no overhead of its own. */
export const blockIn = (sport, block) =>
  block.stroke === 'overhead' ? { ...block, stroke: overheadIn(sport) } : block;

// Shorthand for writing the built-in workouts.
const blockOf = (type) => (stroke, target, restSec) => ({
  stroke,
  effort: 'match',
  type,
  target,
  restSec,
});
export const reps = blockOf('reps');
export const timed = blockOf('timed');
export const easy = (block) => ({ ...block, effort: 'easy' });
export const flatOut = (block) => ({ ...block, effort: 'flatOut' });
export const named = (name, block) => ({ ...block, name });
