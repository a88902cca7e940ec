import { strokesIn } from '../domain/sports';
import { openDay, rebuildDays } from './days.sql';
import { addPractice, deleteSession } from './sessions.sql';
import { SPEED_COLUMNS, sql, withBooleans } from './sql';

const insertSwing = (db, sessionNumber, swing) =>
  db.run(sql`
    INSERT INTO swings (id, sessionNumber, sport, stroke, at, date, peakAngVel, headSpeedMs,
                        ballSpeedMs, saturated, hit, measuredStroke, spin, pathDeg, faceDeg,
                        block, effort, isTest)
    VALUES (${swing.id}, ${sessionNumber}, ${swing.sport}, ${swing.stroke}, ${swing.at},
            ${swing.date}, ${swing.peakAngVel}, ${swing.headSpeedMps}, ${swing.ballSpeedMps},
            ${swing.saturated}, ${swing.hit}, ${swing.measuredStroke}, ${swing.spin},
            ${swing.pathDeg}, ${swing.faceDeg}, ${swing.block}, ${swing.effort}, ${swing.isTest})`);

/**
 * Stores swings of one date, and the time that they took. A session's first swing creates its row,
 * and its latest ends it, so an empty one is never stored and a crash leaves nothing to repair.
 */
export async function saveSwings(db, { session, swings, goal, seconds = 0 }) {
  const { sport, date, at } = swings.at(-1);
  const { workout } = session;
  const { number } = await db.first(sql`
    INSERT INTO sessions (id, kind, sport, date, startedAt, endedAt, swingCount, hitSpeedMs,
                          workoutId, workoutName, planId)
    VALUES (${session.id}, ${session.kind}, ${sport}, ${date}, ${session.startedAt}, ${at},
            ${swings.length}, ${session.hitSpeedMps}, ${workout?.id}, ${workout?.name},
            ${workout?.planId})
    ON CONFLICT (id) DO UPDATE SET swingCount = swingCount + excluded.swingCount
    RETURNING number`);

  for (const swing of swings) await insertSwing(db, number, swing);
  await openDay(db, { date, goal });
  await addPractice(db, { sessionId: session.id, date, seconds, until: at });
}

/** A session goes with its last swing. */
export async function deleteSwing(db, { id, sessionNumber, date }) {
  const { changes } = await db.run(sql`
    DELETE FROM swings WHERE sessionNumber = ${sessionNumber} AND id = ${id}`);
  const session = await db.first(sql`
    UPDATE sessions SET swingCount = swingCount - ${changes} WHERE number = ${sessionNumber}
    RETURNING swingCount`);

  if (session?.swingCount === 0) await deleteSession(db, sessionNumber);
  await rebuildDays(db, [date]);
}

export async function selectSessionSwings(db, sessionNumber) {
  const rows = await db.all(sql`
    SELECT id, sessionNumber, sport, stroke, measuredStroke, spin, at, date, hit, ${SPEED_COLUMNS},
           block, effort, isTest
    FROM swings WHERE sessionNumber = ${sessionNumber} ORDER BY rowid`);
  return rows.map(withBooleans('saturated', 'hit', 'isTest'));
}

/** For each stroke, its swings in the last session before this one that had any. */
export async function selectLastTime(db, { id, sport, date }) {
  const lastTime = {};
  for (const stroke of strokesIn(sport)) {
    // The daily totals say which dates to look at, so this never walks the whole history.
    const { number } = await db.first(sql`
      SELECT max(sessionNumber) AS number FROM swings INDEXED BY swingsByDate
      WHERE date IN (
          SELECT date FROM dayStrokes WHERE sport = ${sport} AND stroke = ${stroke} AND date <= ${date}
          ORDER BY date DESC LIMIT 2
        )
        AND sport = ${sport} AND stroke = ${stroke}
        AND NOT EXISTS (SELECT 1 FROM sessions WHERE id = ${id} AND number <= sessionNumber)`);
    const swings = await selectSessionSwings(db, number);
    lastTime[stroke] = swings.filter((swing) => swing.stroke === stroke);
  }
  return lastTime;
}

/** Up to `count` swings, oldest first, from after the one whose `position` is given. */
export async function selectSwingsToExport(db, { position, count }) {
  const rows = await db.all(sql`
    SELECT swings.rowid AS position, swings.date, at, swings.sport, kind, workoutName, stroke, spin,
           hit, pathDeg, faceDeg, ${SPEED_COLUMNS}
    FROM swings JOIN sessions ON number = sessionNumber
    WHERE swings.rowid > ${position} ORDER BY swings.rowid LIMIT ${count}`);
  return rows.map(withBooleans('saturated', 'hit'));
}
