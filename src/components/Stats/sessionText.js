import { SESSION_KINDS } from '../../domain/sessionKinds';

export const sessionTitleOf = (session) => session.workoutName ?? SESSION_KINDS[session.kind].label;

/** When a past session was, and how it ended if it was a workout. */
export function sessionDetailOf({ kind, startedAt, finishedWorkout }, formatMoment) {
  if (kind !== 'workout') return formatMoment(startedAt);
  return `${formatMoment(startedAt)}\n${finishedWorkout ? 'Finished' : 'Not finished'}`;
}
