import { rebuildDays } from './days.sql';
import { PAGE_SIZE, sql, withBooleans } from './sql';

/** Adds time on one date to a session, which now runs `until` that moment. */
export async function addPractice(db, { sessionId, date, seconds, until }) {
  await db.run(sql`
    UPDATE sessions SET practiceSec = practiceSec + ${seconds}, endedAt = ${until}
    WHERE id = ${sessionId}`);
  await db.run(sql`
    INSERT INTO practice SELECT number, ${date}, ${seconds} FROM sessions WHERE id = ${sessionId}
    ON CONFLICT DO UPDATE SET seconds = seconds + excluded.seconds`);
  await rebuildDays(db, [date]);
}

export async function markWorkoutFinished(db, sessionId) {
  const rows = await db.all(sql`
    UPDATE sessions SET finishedWorkout = 1 WHERE id = ${sessionId} RETURNING date`);
  await rebuildDays(
    db,
    rows.map(({ date }) => date),
  );
}

export async function deleteSession(db, number) {
  const rows = await db.all(sql`
    SELECT date FROM swings WHERE sessionNumber = ${number}
    UNION SELECT date FROM practice WHERE sessionNumber = ${number}`);
  await db.run(sql`DELETE FROM swings WHERE sessionNumber = ${number}`);
  await db.run(sql`DELETE FROM sessions WHERE number = ${number}`);
  await rebuildDays(
    db,
    rows.map(({ date }) => date),
  );
}

export async function selectSessionPage(db, after) {
  const rows = await db.all(sql`
    SELECT number, id, kind, sport, date, startedAt, swingCount, practiceSec, workoutName,
           finishedWorkout, hitSpeedMs AS hitSpeedMps
    FROM sessions WHERE number < ${after.number} ORDER BY number DESC LIMIT ${PAGE_SIZE}`);
  return rows.map(withBooleans('finishedWorkout'));
}

/** How much of what the demo limits has ever been done on this phone. */
export const selectDemoUse = (db) =>
  db.first(sql`
    SELECT total(swingCount) FILTER (WHERE kind = 'free') AS swings,
           count(*) FILTER (WHERE kind = 'workout') AS workouts,
           count(*) FILTER (WHERE kind = 'analysis') AS replays
    FROM sessions`);
