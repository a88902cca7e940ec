import { PAGE_SIZE, sql, withBooleans } from './sql';

const toReplay = ({ headSpeedMs, ballSpeedMs, ...row }) => ({
  ...withBooleans('starred', 'saturated')(row),
  headSpeedMps: headSpeedMs,
  ballSpeedMps: ballSpeedMs,
});

export async function insertReplay(db, replay) {
  await db.run(sql`
    INSERT INTO replays (id, name, sport, stroke, hand, createdAt,
                         peakIndex, headSpeedMs, ballSpeedMs, saturated)
    VALUES (${replay.id}, ${replay.name}, ${replay.sport}, ${replay.stroke}, ${replay.hand},
            ${replay.createdAt}, ${replay.peakIndex}, ${replay.headSpeedMps}, ${replay.ballSpeedMps},
            ${replay.saturated})`);
  await db.run(sql`
    INSERT INTO replaySamples (replayId, samples) VALUES (${replay.id}, ${replay.blob})`);
}

export async function selectReplayPage(db, cursor, { starredOnly }) {
  const rows = await db.all(
    starredOnly
      ? sql`SELECT * FROM replays WHERE starred = 1 AND number < ${cursor}
            ORDER BY number DESC LIMIT ${PAGE_SIZE}`
      : sql`SELECT * FROM replays WHERE number < ${cursor}
            ORDER BY number DESC LIMIT ${PAGE_SIZE}`,
  );
  return rows.map(toReplay);
}

export async function selectReplay(db, id) {
  const row = await db.first(sql`SELECT * FROM replays WHERE id = ${id}`);
  return row && toReplay(row);
}

export async function selectReplaySamples(db, id) {
  const row = await db.first(sql`SELECT samples FROM replaySamples WHERE replayId = ${id}`);
  return row && row.samples;
}

export const renameReplay = (db, { id, name }) =>
  db.run(sql`UPDATE replays SET name = ${name} WHERE id = ${id}`);

export const starReplay = (db, { id, starred }) =>
  db.run(sql`UPDATE replays SET starred = ${starred} WHERE id = ${id}`);

export const deleteReplay = (db, id) => db.run(sql`DELETE FROM replays WHERE id = ${id}`);
