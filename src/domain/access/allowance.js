import { z } from 'zod';

export const DEMO = { swingsLeft: 10, workoutsLeft: 1, replaysLeft: 5 };

// A counter that cannot be read is spent: damage must not hand out a new demo.
const counterSchema = (full) => z.number().int().min(0).max(full).catch(0);

export const allowanceSchema = z.object({
  swingsLeft: counterSchema(DEMO.swingsLeft),
  workoutsLeft: counterSchema(DEMO.workoutsLeft),
  replaysLeft: counterSchema(DEMO.replaysLeft),
  createdAt: z.number().catch(0),
});

const less = (left, used) => Math.max(0, left - used);

export const spendOne = (allowance, counter) => ({
  ...allowance,
  [counter]: less(allowance[counter], 1),
});

/** The allowance of a phone that has none stored: the demo, less what its history shows. */
export const allowanceAfter = ({ swings, workouts, replays }, createdAt) => ({
  swingsLeft: less(DEMO.swingsLeft, swings),
  workoutsLeft: less(DEMO.workoutsLeft, workouts),
  replaysLeft: less(DEMO.replaysLeft, replays),
  createdAt,
});
