import { Directory, File, Paths } from 'expo-file-system';

// Where expo-sqlite keeps its databases.
const folder = () => new Directory(Paths.document, 'SQLite');
const fileOf = (name) => new File(folder(), name);

const PICKER_CANCELLED = 'ERR_PICKER_CANCELLED';

/** The files in the app's data folder, by name, and Android's pickers for moving one in or out. */
export const createDataFiles = () => ({
  exists: (name) => fileOf(name).exists,
  sizeOf: (name) => fileOf(name).size,
  append: (name, text) => fileOf(name).write(text, { append: true }),
  copy: (from, to) => fileOf(from).copy(fileOf(to), { overwrite: true }),

  // `move` is one atomic step on every Android. `rename` copies and deletes before Android 8.
  rename: (from, to) => fileOf(from).move(fileOf(to), { overwrite: true }),

  remove(name) {
    if (fileOf(name).exists) fileOf(name).delete();
  },

  readStart(name, byteCount) {
    const handle = fileOf(name).open();
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  /** The file that the player picks, as `{ size, copyTo(name) }`, or null. `size` may be unknown. */
  async pickFile() {
    const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return (
      result && {
        size: result.size,
        copyTo: (name) => result.copy(fileOf(name), { overwrite: true }),
      }
    );
  },

  /** The folder that the player picks, as `{ receive(name, newName) }`, or null. */
  async pickFolder() {
    try {
      const picked = await Directory.pickDirectoryAsync();
      return { receive: (name, newName) => handOver(fileOf(name), newName, picked) };
    } catch (error) {
      if (error.code === PICKER_CANCELLED) return null;
      throw error;
    }
  },
});

// A copy into a picked folder keeps the file's name, so it takes its new one in the cache first.
async function handOver(file, newName, picked) {
  const named = new File(Paths.cache, newName);
  await file.move(named, { overwrite: true });
  try {
    await named.copy(picked);
  } finally {
    named.delete();
  }
}
