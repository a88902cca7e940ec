import { durationSecOf } from '../../domain/workout/workout';
import { formatDuration } from '../../helpers/format.helper';

export const PLAN_TITLE = 'Four-week plan';

/** "Session 4 of 12 · 6 min" */
export const nextSessionTextOf = ({ doneCount, workouts, next }) =>
  `Session ${doneCount + 1} of ${workouts.length} · ${formatDuration(durationSecOf(next.blocks))}`;

/** What the next session is about, unless the last one was today. */
export const nextSessionHintOf = ({ lastDate, next }, today) =>
  lastDate === today ? 'Best after a day’s rest' : next.focus;
