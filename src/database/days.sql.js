import { sql, withBooleans } from './sql';

export async function selectDaySwings(db, date) {
  const day = await db.first(sql`SELECT swings FROM days WHERE date = ${date}`);
  return day?.swings ?? 0;
}

export async function selectDays(db, { from, to }) {
  const rows = await db.all(sql`
    SELECT date, swings, goal, goalMet, practiceSec FROM days
    WHERE date BETWEEN ${from} AND ${to} ORDER BY date`);
  return rows.map(withBooleans('goalMet'));
}

export const updateDayGoal = (db, { date, goal }) =>
  db.run(sql`UPDATE days SET goal = ${goal} WHERE date = ${date}`);

export const selectTotals = (db) =>
  db.first(sql`
    SELECT total(swings) AS swings, total(sessions) AS sessions, total(workouts) AS workouts,
           count(*) AS days, min(date) AS firstDate
    FROM days`);

// Along a run of consecutive dates, the day number less the row number stays the same.
// A streak that reached yesterday is still alive: today can continue it.
export const selectStreaks = (db, today) =>
  db.first(sql`
    WITH numbered AS (
      SELECT date, julianday(date) - row_number() OVER (ORDER BY date) AS run FROM days
    ), runs AS (
      SELECT count(*) AS length, min(date) AS firstDate, max(date) AS lastDate
      FROM numbered GROUP BY run
    )
    SELECT coalesce(max(length), 0) AS longestStreak,
           coalesce(max(length) FILTER (
             WHERE firstDate <= ${today} AND lastDate >= date(${today}, '-1 day')
           ), 0) AS currentStreak
    FROM runs`);
