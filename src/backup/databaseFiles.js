import dayjs from 'dayjs';
import { FILES } from '../constants/files.constants';

/** A database is its file and any of SQLite's logs beside it. A stale log would corrupt the next one. */
const LOG_SUFFIXES = ['-wal', '-shm', '-journal'];

export async function removeDatabase({ dataFiles, sqlite }, file) {
  await sqlite.close(file);
  for (const suffix of [...LOG_SUFFIXES, '']) dataFiles.remove(file + suffix);
}

/** Lets the player pick a folder, has `write` make a file, and puts it there. Resolves to its name. */
export async function saveToPickedFolder(services, { prefix, extension }, write) {
  const folder = await services.dataFiles.pickFolder();
  if (!folder) return null;

  const name = `${prefix}-${dayjs(services.clock.now()).format('YYYY-MM-DD-HHmmss')}.${extension}`;
  try {
    await write(FILES.outgoing);
    await folder.receive(FILES.outgoing, name);
    return name;
  } finally {
    await removeDatabase(services, FILES.outgoing);
  }
}
