import { sql } from './sql';

// A day keeps its row, and so its goal, when its swings are deleted. It is then not a day practised.

// `isNamed` is isTrueToName, of domain/swing/swing.js. A test holds the two together.
const strokeTotalsOn = (date) => sql`
  SELECT date, sport, stroke, count(*) AS swings, max(saturated) AS saturated,
         sum(headSpeedMs) AS sumMs, sum(headSpeedMs * headSpeedMs) AS sumOfSquares,
         avg(headSpeedMs) FILTER (WHERE place <= 5) AS topFiveMs,
         max(headSpeedMs) AS bestMs,
         max(saturated) FILTER (WHERE place = 1) AS bestSaturated,
         max(headSpeedMs) FILTER (WHERE isNamed) AS namedBestMs,
         max(headSpeedMs) FILTER (WHERE isNamed AND saturated)
           IS max(headSpeedMs) FILTER (WHERE isNamed) AS namedBestSaturated,
         total(spin = 'topspin') AS topspin, total(spin = 'flat') AS flat, total(spin = 'slice') AS slice
  FROM (
    SELECT date, sport, stroke, headSpeedMs, saturated, spin,
           row_number() OVER (PARTITION BY date, sport, stroke ORDER BY headSpeedMs DESC) AS place,
           measuredStroke IS NOT NULL AND (
             stroke IN (measuredStroke, 'volley', 'dink') OR (stroke = 'serve' AND sport <> 'tennis')
           ) AS isNamed
    FROM swings WHERE date = ${date}
  )
  GROUP BY date, sport, stroke`;

/** Works out every total of these dates again. Each write to a session or a swing ends with this. */
export async function rebuildDays(db, dates) {
  for (const date of new Set(dates)) {
    await db.run(sql`
      UPDATE days SET
        swings = (SELECT count(*) FROM swings WHERE date = days.date),
        practiceSec = (SELECT total(seconds) FROM practice WHERE date = days.date),
        (sessions, workouts) = (
          SELECT count(*), total(finishedWorkout) FROM sessions WHERE date = days.date
        )
      WHERE date = ${date}`);
    await db.run(sql`DELETE FROM dayStrokes WHERE date = ${date}`);
    await db.run(sql`INSERT INTO dayStrokes ${strokeTotalsOn(date)}`);
  }
}

/** A day takes the goal that applies at its first swing. */
export const openDay = (db, { date, goal }) =>
  db.run(sql`
    INSERT INTO days (date, goal, swings, sessions) VALUES (${date}, ${goal}, 0, 0)
    ON CONFLICT DO NOTHING`);

/** `{ swings, goal }`. Until its first swing, a day has the `goal` that it is given. */
export async function selectDay(db, { date, goal }) {
  const day = await db.first(sql`SELECT swings, goal FROM days WHERE date = ${date}`);
  return day ?? { swings: 0, goal };
}

export const selectDays = (db, { from, to }) =>
  db.all(sql`
    SELECT date, swings, goal FROM days
    WHERE date BETWEEN ${from} AND ${to} AND swings > 0 ORDER BY date`);

export const updateDayGoal = (db, { date, goal }) =>
  db.run(sql`UPDATE days SET goal = ${goal} WHERE date = ${date}`);

export const selectTotals = (db) =>
  db.first(sql`
    SELECT total(swings) AS swings, total(sessions) AS sessions, total(workouts) AS workouts,
           total(swings > 0) AS days, min(date) FILTER (WHERE swings > 0) AS firstDate
    FROM days`);

// Along a run of consecutive dates, the day number less the row number stays the same.
export async function selectLongestStreak(db) {
  const { length } = await db.first(sql`
    WITH numbered AS (
      SELECT julianday(date) - row_number() OVER (ORDER BY date) AS run FROM days WHERE swings > 0
    )
    SELECT max(length) AS length FROM (SELECT count(*) AS length FROM numbered GROUP BY run)`);
  return length ?? 0;
}

// A streak that reached yesterday is still alive: today can continue it.
export async function selectCurrentStreak(db, today) {
  const { length } = await db.first(sql`
    WITH RECURSIVE run (day) AS (
      SELECT ${today}
      UNION ALL
      SELECT date FROM run JOIN days ON date = date(day, '-1 day') AND swings > 0
    )
    SELECT count(*) AS length FROM run JOIN days ON date = day AND swings > 0`);
  return length;
}
