import { FILES } from '../constants/files.constants';
import {
  selectBackupSettings,
  selectBackupSoundNames,
  selectContents,
} from '../database/backup.sql';
import { checkIntact, isDamage, migrate, withDatabaseFile } from '../database/connection';
import { MIGRATIONS } from '../database/migrations';
import {
  BackupError,
  checkBackupHeader,
  checkBackupSize,
  HEADER_BYTES,
} from '../domain/backupFile';
import { dateOf } from '../domain/progress/dates';
import { removeDatabase } from './databaseFiles';

// A sound's name becomes a path, so it may hold nothing that leads out of its folder.
const PLAIN_FILE_NAME = /^\w[\w.-]*$/;

async function checkAndMigrate(db) {
  await checkIntact(db);
  await migrate(db);

  const saved = await selectBackupSettings(db);
  const soundNames = await selectBackupSoundNames(db);
  if (!saved || !soundNames.every((name) => PLAIN_FILE_NAME.test(name))) {
    throw new BackupError('damaged');
  }
  return { savedAt: saved.savedAt, contents: await selectContents(db) };
}

export const discardStaged = (services) => removeDatabase(services, FILES.staged);

/**
 * Copies the backup that the player picks beside the live data, checks it and migrates it. Resolves
 * to `{ savedAt, contents }`, or to null if they picked none. Rejects with a BackupError.
 */
export async function stageBackup(services, onProgress) {
  const { dataFiles, sqlite } = services;
  const picked = await dataFiles.pickFile();
  if (!picked) return null;
  checkBackupSize(picked.size);

  try {
    onProgress(0.1);
    await picked.copyTo(FILES.staged);
    checkBackupHeader(dataFiles.readStart(FILES.staged, HEADER_BYTES), {
      size: dataFiles.sizeOf(FILES.staged),
      latestFormat: MIGRATIONS.length,
    });
    onProgress(0.5);
    return await withDatabaseFile(sqlite, FILES.staged, checkAndMigrate);
  } catch (error) {
    await discardStaged(services);
    throw isDamage(error) ? new BackupError('damaged') : error;
  }
}

/** Starting afresh is restoring an empty database. */
export async function stageEmptyDatabase(services) {
  await discardStaged(services);
  await withDatabaseFile(services.sqlite, FILES.staged, (db) =>
    db.exec('PRAGMA auto_vacuum = FULL; VACUUM'),
  );
}

/** Keeps a copy of the live database, which is damaged, out of the way of what replaces it. */
export async function setDamagedAside({ clock, dataFiles }) {
  for (const suffix of ['', '-wal'].filter((each) => dataFiles.exists(FILES.live + each))) {
    await dataFiles.copy(FILES.live + suffix, `damaged-${dateOf(clock.now())}.db${suffix}`);
  }
}

/** The one step that decides it. Before it a launch finds the old data, and after it the new. */
export const commitStaged = ({ dataFiles }) => dataFiles.rename(FILES.staged, FILES.pending);
