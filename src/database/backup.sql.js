import { BACKUP_APPLICATION_ID } from '../domain/backupFile';
import { sql } from './sql';

/** Turns a copy of the live database into a backup: one file, with no log beside it. */
export async function markAsBackup(db, { savedAt, settings }) {
  await db.exec(`PRAGMA journal_mode = DELETE; PRAGMA application_id = ${BACKUP_APPLICATION_ID}`);
  await db.run(sql`INSERT INTO backupSettings VALUES (${savedAt}, ${JSON.stringify(settings)})`);
}

export const insertBackupSound = (db, { fileName, bytes }) =>
  db.run(sql`INSERT INTO backupSounds VALUES (${fileName}, ${bytes})`);

/** `{ savedAt, settings }`, or null if the file holds none that can be read. */
export async function selectBackupSettings(db) {
  const row = await db.first(sql`SELECT * FROM backupSettings WHERE json_valid(settings)`);
  return row && { savedAt: row.savedAt, settings: { ...JSON.parse(row.settings) } };
}

export const selectBackupSoundNames = async (db) =>
  (await db.all(sql`SELECT fileName FROM backupSounds`)).map(({ fileName }) => fileName);

export const selectBackupSound = async (db, fileName) =>
  (await db.first(sql`SELECT bytes FROM backupSounds WHERE fileName = ${fileName}`)).bytes;

/** Turns a backup back into a plain database. */
export const unmarkAsBackup = (db) =>
  db.exec(
    'BEGIN; DELETE FROM backupSettings; DELETE FROM backupSounds; PRAGMA application_id = 0; COMMIT',
  );

/** How much a database holds, keyed by the noun for each thing. */
export const selectContents = (db) =>
  db.first(sql`
    SELECT total(swingCount) AS swing, count(*) AS session,
           (SELECT count(*) FROM replays) AS replay,
           (SELECT count(*) FROM workouts) AS "own workout",
           (SELECT count(*) FROM sounds) AS "own sound"
    FROM sessions`);
