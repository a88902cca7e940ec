import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { FILES } from '../src/constants/files.constants';
import { createFakeDataFiles } from './dataFiles.fake';

const openFromComputer = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = async () => resolve(new Uint8Array(await input.files[0].arrayBuffer()));
    input.oncancel = () => resolve(null);
    input.click();
  });

function download(name, pieces) {
  const href = URL.createObjectURL(new Blob(pieces));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/**
 * `dataFiles` and `sqlite` for a browser, whose databases are not files. The live one stays where
 * expo-sqlite keeps it. Any other is bytes in memory, picked as an upload or saved as a download.
 */
export function createBrowserFiles(real) {
  const files = new Map();
  const connections = new Map();
  const inMemory = createFakeDataFiles({
    files,
    pickers: { open: openFromComputer, folder: async () => download },
  });

  async function open(file) {
    if (file === FILES.live) return real.open(file);
    if (!connections.has(file)) {
      const [bytes] = files.get(file) ?? [];
      const options = { useNewConnection: true };
      connections.set(
        file,
        await (bytes
          ? deserializeDatabaseAsync(bytes, options)
          : openDatabaseAsync(':memory:', options)),
      );
    }
    return connections.get(file);
  }

  async function close(file) {
    const connection = connections.get(file);
    if (!connections.delete(file)) return;
    files.set(file, [await connection.serializeAsync()]);
    await connection.closeAsync();
  }

  const copy = async (from, to) =>
    backupDatabaseAsync({ sourceDatabase: await open(from), destDatabase: await open(to) });

  async function rename(from, to) {
    if (to !== FILES.live) return inMemory.rename(from, to);
    await copy(from, to);
    await close(from);
    return inMemory.remove(from);
  }

  return { sqlite: { open, close, copy }, dataFiles: { ...inMemory, rename } };
}
