import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'sounds');

export const createSoundFiles = () => ({
  /** Copies a take out of the cache, which Android may clear. Resolves to its file name. */
  async keep(uri) {
    const take = new File(uri);
    folder().create({ idempotent: true });
    await take.copy(new File(folder(), take.name), { overwrite: true });
    return take.name;
  },

  /** Null if the file is gone. */
  uriOf(fileName) {
    const file = new File(folder(), fileName);
    return file.exists ? file.uri : null;
  },

  read: (fileName) => new File(folder(), fileName).bytes(),

  write(fileName, bytes) {
    folder().create({ idempotent: true });
    new File(folder(), fileName).write(bytes);
  },

  removeAll() {
    if (folder().exists) folder().delete();
  },

  remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
});
