import { wholeNumberSchema } from '../typedInput';

export const GOAL_PRESETS = [10, 20, 30, 40];

export const goalSchema = wholeNumberSchema({ min: 1, max: 9999 });

/** What a goal acts as without Pro: the nearest preset that is not above it. */
export const presetGoalFor = (goal) =>
  GOAL_PRESETS.findLast((preset) => preset <= goal) ?? GOAL_PRESETS[0];

export const isGoalMet = ({ swings, goal }) => swings >= goal;
