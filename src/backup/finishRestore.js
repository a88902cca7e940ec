import { FILES } from '../constants/files.constants';
import {
  selectBackupSettings,
  selectBackupSound,
  selectBackupSoundNames,
  unmarkAsBackup,
} from '../database/backup.sql';
import { migrate, withDatabaseFile } from '../database/connection';
import { settingsSchema } from '../domain/settings';
import { createSavedObject } from '../storage/savedObject';
import { removeDatabase } from './databaseFiles';

async function unpack(db, services) {
  await migrate(db);
  const backup = await selectBackupSettings(db);
  if (!backup) return;

  // Crash reports stay off if either phone had them off.
  const saved = createSavedObject(services, 'settings', settingsSchema);
  const [current, restored] = [await saved.load(), settingsSchema.parse(backup.settings)];
  await saved.save({
    ...restored,
    crashReports: restored.crashReports && current?.crashReports === true,
  });

  services.soundFiles.removeAll();
  for (const fileName of await selectBackupSoundNames(db)) {
    services.soundFiles.write(fileName, await selectBackupSound(db, fileName));
  }
  await unmarkAsBackup(db);
}

/** At launch: puts a committed restore in place. Each step can be run again after a kill. */
export async function finishRestore(services) {
  const { dataFiles, sqlite } = services;
  await removeDatabase(services, FILES.staged);
  await removeDatabase(services, FILES.outgoing);
  if (!dataFiles.exists(FILES.pending)) return;

  await withDatabaseFile(sqlite, FILES.pending, (db) => unpack(db, services));
  await removeDatabase(services, FILES.live);
  await dataFiles.rename(FILES.pending, FILES.live);
}
