import { ANY_STROKE } from '../domain/progress/records';
import { PAGE_SIZE, SPEED_COLUMNS, sql, when, withBooleans } from './sql';

const REPLAYS = sql`
  SELECT number, id, name, sport, stroke, hand, createdAt, starred, peakIndex, ${SPEED_COLUMNS},
         hit, spin, pathDeg, faceDeg
  FROM replays`;

const selectReplays = async (db, clauses) =>
  (await db.all(sql`${REPLAYS} ${clauses}`)).map(withBooleans('starred', 'saturated', 'hit'));

export async function insertReplay(db, replay) {
  await db.run(sql`
    INSERT INTO replays (id, name, sport, stroke, hand, createdAt, peakIndex,
                         headSpeedMs, ballSpeedMs, saturated, hit, spin, pathDeg, faceDeg)
    VALUES (${replay.id}, ${replay.name}, ${replay.sport}, ${replay.stroke}, ${replay.hand},
            ${replay.createdAt}, ${replay.peakIndex}, ${replay.headSpeedMps}, ${replay.ballSpeedMps},
            ${replay.saturated}, ${replay.hit}, ${replay.spin}, ${replay.pathDeg}, ${replay.faceDeg})`);
  await db.run(sql`
    INSERT INTO replaySamples (replayId, samples) VALUES (${replay.id}, ${replay.blob})`);
}

export const selectReplayPage = (db, after, { starredOnly, stroke }) =>
  selectReplays(
    db,
    sql`WHERE ${when(starredOnly, sql`starred = 1`)}
          AND ${when(stroke !== ANY_STROKE, sql`stroke = ${stroke}`)} AND number < ${after.number}
        ORDER BY number DESC LIMIT ${PAGE_SIZE}`,
  );

/** One sport's replays of one stroke, the starred ones first, less the one with `id`. */
export const selectStrokeReplayPage = (db, after, { sport, stroke, id = null }) =>
  selectReplays(
    db,
    sql`WHERE sport = ${sport} AND stroke = ${stroke} AND id IS NOT ${id}
          AND (starred, number) < (${after.starred}, ${after.number})
        ORDER BY starred DESC, number DESC LIMIT ${PAGE_SIZE}`,
  );

export const selectReplay = async (db, id) =>
  (await selectReplays(db, sql`WHERE id = ${id}`))[0] ?? null;

export async function selectReplaySamples(db, id) {
  const row = await db.first(sql`SELECT samples FROM replaySamples WHERE replayId = ${id}`);
  return row && row.samples;
}

/** Writes what a player can change. */
export const updateReplay = (db, { id, name, starred, stroke, spin }) =>
  db.run(sql`
    UPDATE replays SET name = ${name}, starred = ${starred}, stroke = ${stroke}, spin = ${spin}
    WHERE id = ${id}`);

export const deleteReplay = (db, id) => db.run(sql`DELETE FROM replays WHERE id = ${id}`);
