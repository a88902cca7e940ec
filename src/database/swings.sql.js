import { sql, withBooleans } from './sql';

async function addToSession(db, session, swing) {
  const { changes } = await db.run(sql`
    INSERT INTO sessions (id, kind, sport, date, startedAt, endedAt, workoutId, workoutName)
    VALUES (${session.id}, ${session.kind}, ${swing.sport}, ${swing.date}, ${session.startedAt},
            ${swing.at}, ${session.workout?.id ?? null}, ${session.workout?.name ?? null})
    ON CONFLICT (id) DO NOTHING`);
  // A session always ends at its latest swing, so a crash leaves nothing to repair.
  await db.run(sql`
    UPDATE sessions SET swingCount = swingCount + 1, endedAt = ${swing.at}
    WHERE id = ${session.id}`);
  await db.run(sql`
    INSERT INTO swings (id, sessionNumber, sport, stroke, at, date,
                        peakAngVel, headSpeedMs, ballSpeedMs, saturated, hit,
                        measuredStroke, spin, pathDeg, faceDeg)
    SELECT ${swing.id}, number, ${swing.sport}, ${swing.stroke}, ${swing.at}, ${swing.date},
           ${swing.peakAngVel}, ${swing.headSpeedMps}, ${swing.ballSpeedMps}, ${swing.saturated},
           ${swing.hit}, ${swing.measuredStroke}, ${swing.spin}, ${swing.pathDeg}, ${swing.faceDeg}
    FROM sessions WHERE id = ${session.id}`);
  return { newSessions: changes };
}

async function addToDay(db, swing, { goal, newSessions }) {
  await db.run(sql`
    INSERT INTO days (date, swings, goal, sessions) VALUES (${swing.date}, 1, ${goal}, ${newSessions})
    ON CONFLICT (date) DO UPDATE SET swings = swings + 1, sessions = sessions + excluded.sessions`);
  await db.run(sql`
    INSERT INTO dayStrokes (date, sport, stroke, saturated, swings, headSpeedSumMs, bestHeadSpeedMs)
    VALUES (${swing.date}, ${swing.sport}, ${swing.stroke}, ${swing.saturated}, 1,
            ${swing.headSpeedMps}, ${swing.headSpeedMps})
    ON CONFLICT DO UPDATE SET
      swings = swings + 1,
      headSpeedSumMs = headSpeedSumMs + excluded.headSpeedSumMs,
      bestHeadSpeedMs = max(bestHeadSpeedMs, excluded.bestHeadSpeedMs)`);
}

const raiseRecord = (db, swing) =>
  db.run(sql`
    REPLACE INTO records (sport, date, headSpeedMs, ballSpeedMs, saturated)
    SELECT ${swing.sport}, ${swing.date}, ${swing.headSpeedMps}, ${swing.ballSpeedMps},
           ${swing.saturated}
    WHERE NOT EXISTS (
      SELECT 1 FROM records WHERE sport = ${swing.sport} AND headSpeedMs >= ${swing.headSpeedMps}
    )`);

/**
 * Stores a swing with every total that it is part of. A session's first swing creates its row, so
 * a session with no swings is never stored.
 */
export async function insertSwing(db, { session, swing, goal }) {
  const { newSessions } = await addToSession(db, session, swing);
  await addToDay(db, swing, { goal, newSessions });
  await raiseRecord(db, swing);
}

export async function selectSessionSwings(db, sessionNumber) {
  const rows = await db.all(sql`
    SELECT stroke, headSpeedMs AS headSpeedMps, ballSpeedMs AS ballSpeedMps, saturated, hit
    FROM swings WHERE sessionNumber = ${sessionNumber} ORDER BY rowid`);
  return rows.map(withBooleans('saturated', 'hit'));
}

/** The fastest swing of each sport that has one, keyed by sport. */
export async function selectRecords(db) {
  const rows = await db.all(sql`
    SELECT sport, date, headSpeedMs AS headSpeedMps, ballSpeedMs AS ballSpeedMps, saturated
    FROM records`);
  return Object.fromEntries(rows.map(withBooleans('saturated')).map((row) => [row.sport, row]));
}
