import { openDatabase } from '../../src/database/connection';
import { sql } from '../../src/database/sql';
import { createFakeDisk } from '../fakes/disk.fake';
import { createFakeSqlite } from '../fakes/sqlite.fake';

const NOTES = 'CREATE TABLE notes (text TEXT)';

const newSqlite = () => createFakeSqlite(createFakeDisk());
const addNote = (db, text) => db.run(sql`INSERT INTO notes (text) VALUES (${text})`);

async function addNoteAndFail(db) {
  await addNote(db, 'lost');
  throw new Error('disk I/O error');
}

test('a failed write undoes itself and no write beside it', async () => {
  const sqlite = newSqlite();
  const database = await openDatabase(sqlite, { migrations: [NOTES] });

  await Promise.allSettled([
    database.write((db) => addNote(db, 'first')),
    database.write(addNoteAndFail),
    database.write((db) => addNote(db, 'second')),
  ]);

  expect(sqlite.query('SELECT text FROM notes')).toEqual([{ text: 'first' }, { text: 'second' }]);
});

test('a new migration runs on top of the data that is there', async () => {
  const sqlite = newSqlite();
  await (await openDatabase(sqlite, { migrations: [NOTES] })).write((db) => addNote(db, 'kept'));

  await openDatabase(sqlite, { migrations: [NOTES, 'ALTER TABLE notes ADD starred DEFAULT 0'] });

  expect(sqlite.query('SELECT * FROM notes')).toEqual([{ text: 'kept', starred: 0 }]);
});

test('a migration that fails halfway changes nothing', async () => {
  const sqlite = newSqlite();
  await (await openDatabase(sqlite, { migrations: [NOTES] })).write((db) => addNote(db, 'kept'));

  await expect(
    openDatabase(sqlite, { migrations: [NOTES, 'DELETE FROM notes; NONSENSE'] }),
  ).rejects.toThrow('syntax error');

  expect(sqlite.query('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});

test('a database from a later release is refused', async () => {
  const sqlite = newSqlite();
  await openDatabase(sqlite, { migrations: [NOTES, 'CREATE TABLE later (id)'] });

  await expect(openDatabase(sqlite, { migrations: [NOTES] })).rejects.toThrow('later release');
});
