import { insertBackupSound, markAsBackup } from '../database/backup.sql';
import { withDatabaseFile } from '../database/connection';
import { selectOwnSounds } from '../database/sounds.sql';
import { saveToPickedFolder } from './databaseFiles';

async function addSounds(db, soundFiles) {
  for (const { fileName, uri } of await selectOwnSounds(db, soundFiles)) {
    if (uri) await insertBackupSound(db, { fileName, bytes: await soundFiles.read(fileName) });
  }
}

/** Resolves to the backup's name, or to null if the player picked no folder. */
export function saveBackup({ services, database, stores }, onProgress) {
  const { clock, soundFiles, sqlite } = services;

  return saveToPickedFolder(
    services,
    { prefix: 'thwock-backup', extension: 'db' },
    async (file) => {
      onProgress(0.1);
      await database.check();
      onProgress(0.4);
      await database.copyTo(file);
      onProgress(0.6);
      await withDatabaseFile(sqlite, file, async (db) => {
        await markAsBackup(db, {
          savedAt: clock.now(),
          settings: stores.settings.getState().settings,
        });
        await addSounds(db, soundFiles);
      });
      onProgress(0.8);
    },
  );
}
