import { sql } from './sql';

/** A sport's plan with its finished sessions, or null if the player is not on it. */
export async function selectPlan(db, sport) {
  const plan = await db.first(sql`SELECT id, sport FROM plans WHERE sport = ${sport}`);
  if (!plan) return null;

  const done = await db.all(sql`
    SELECT workoutId, date FROM sessions WHERE planId = ${plan.id} AND finishedWorkout ORDER BY number`);
  return { ...plan, done };
}

/** A new id has no sessions yet, so this also begins a plan again. */
export const beginPlan = (db, { sport, id }) =>
  db.run(sql`REPLACE INTO plans VALUES (${sport}, ${id})`);

export const leavePlan = (db, sport) => db.run(sql`DELETE FROM plans WHERE sport = ${sport}`);
