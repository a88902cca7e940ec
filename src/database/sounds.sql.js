import { sql } from './sql';

/** A sound whose file has gone has no `uri`. */
export async function selectOwnSounds(db, soundFiles) {
  const rows = await db.all(sql`SELECT id, name, fileName, onsetMs FROM sounds ORDER BY number`);
  return rows.map((row) => ({ ...row, uri: soundFiles.uriOf(row.fileName) }));
}

export const insertSound = (db, { id, name, fileName, onsetMs }) =>
  db.run(sql`
    INSERT INTO sounds (id, name, fileName, onsetMs)
    VALUES (${id}, ${name}, ${fileName}, ${onsetMs})`);

export const deleteSound = (db, id) => db.run(sql`DELETE FROM sounds WHERE id = ${id}`);

export const renameSound = (db, { id, name }) =>
  db.run(sql`UPDATE sounds SET name = ${name} WHERE id = ${id}`);
