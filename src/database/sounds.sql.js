import { sql } from './sql';

export const selectOwnSounds = (db) =>
  db.all(sql`SELECT id, name, fileName, onsetMs FROM sounds ORDER BY number`);

export const insertSound = (db, { id, name, fileName, onsetMs }) =>
  db.run(sql`
    INSERT INTO sounds (id, name, fileName, onsetMs)
    VALUES (${id}, ${name}, ${fileName}, ${onsetMs})`);

export const deleteSound = (db, id) => db.run(sql`DELETE FROM sounds WHERE id = ${id}`);
