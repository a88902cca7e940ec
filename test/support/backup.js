import { readFileSync } from 'node:fs';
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
