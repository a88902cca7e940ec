import { FIRST_TABLES } from './001-firstTables';
import { SWING_MEASURES } from './002-swingMeasures';
import { REPLAY_MEASURES } from './003-replayMeasures';
import { REBUILDABLE_DAYS } from './004-rebuildableDays';
import { RICHER_WORKOUTS } from './005-richerWorkouts';

/** Migration N takes the database to format N. Add to the end, and never edit a released one. */
export const MIGRATIONS = [
  FIRST_TABLES,
  SWING_MEASURES,
  REPLAY_MEASURES,
  REBUILDABLE_DAYS,
  RICHER_WORKOUTS,
];
