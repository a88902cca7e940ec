import { readFileSync } from 'node:fs';
import { createFakeDisk } from '../fakes/disk.fake';
import { createFakeSqlite } from '../fakes/sqlite.fake';
import { openTab, tap } from './player';

/** The bytes of the one file that `row` in Settings saves. */
export async function saveFile(phone, row) {
  await openTab('Settings');
  await tap(row);
  await tap('OK');
  return [...phone.pickers.folder.values()][0];
}

export async function pickBackup(phone, bytes) {
  phone.pickers.file = bytes;
  await openTab('Settings');
  await tap('Restore a backup');
}

/** Seven swings, and a goal of 30. */
export const RELEASED_BACKUP = readFileSync('test/fixtures/backups/format-4.db');

export async function sqliteOn(bytes) {
  const sqlite = createFakeSqlite(createFakeDisk(), bytes);
  await sqlite.open('thwock.db');
  return sqlite;
}

const PAGE_BYTES = 4096;

/** The database's bytes, with the first page of `table` zeroed. */
export function damagedIn(sqlite, table) {
  const [{ rootpage }] = sqlite.query(`SELECT rootpage FROM sqlite_schema WHERE name = '${table}'`);
  return sqlite.exportFile().fill(0, (rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES);
}
