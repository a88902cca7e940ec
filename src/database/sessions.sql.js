import { PAGE_SIZE, sql } from './sql';

export async function addPractice(db, { sessionId, date, seconds }) {
  await db.run(sql`
    UPDATE sessions SET practiceSec = practiceSec + ${seconds} WHERE id = ${sessionId}`);
  await db.run(sql`UPDATE days SET practiceSec = practiceSec + ${seconds} WHERE date = ${date}`);
}

export const endSession = (db, { sessionId, at }) =>
  db.run(sql`UPDATE sessions SET endedAt = ${at} WHERE id = ${sessionId}`);

export async function markWorkoutFinished(db, { sessionId, date }) {
  const { changes } = await db.run(sql`
    UPDATE sessions SET finishedWorkout = 1 WHERE id = ${sessionId} AND NOT finishedWorkout`);
  await db.run(sql`UPDATE days SET workouts = workouts + ${changes} WHERE date = ${date}`);
}

export const selectSessionPage = (db, after) =>
  db.all(sql`
    SELECT number, id, kind, sport, startedAt, swingCount, practiceSec, workoutName FROM sessions
    WHERE number < ${after.number} ORDER BY number DESC LIMIT ${PAGE_SIZE}`);

/** How much of what the demo limits has ever been done on this phone. */
export const selectDemoUse = (db) =>
  db.first(sql`
    SELECT total(swingCount) FILTER (WHERE kind = 'free') AS swings,
           count(*) FILTER (WHERE kind = 'workout') AS workouts,
           count(*) FILTER (WHERE kind = 'analysis') AS replays
    FROM sessions`);
