import { sum } from '../src/domain/math';

/**
 * The data folder in memory: `files` maps each name to the pieces of its bytes. `pickers` stand in
 * for Android's, and `onWrite` is called before each change, so that it can fail it.
 */
export function createFakeDataFiles({ files, pickers, onWrite = () => {} }) {
  function piecesOf(name) {
    if (!files.has(name)) throw new Error(`${name}: no such file`);
    return files.get(name);
  }

  function put(name, pieces) {
    onWrite();
    files.set(name, pieces);
  }

  return {
    exists: (name) => files.has(name),
    sizeOf: (name) => sum(piecesOf(name).map((piece) => piece.length)),
    readStart: (name, byteCount) => piecesOf(name)[0].slice(0, byteCount),
    append: (name, text) => put(name, [...(files.get(name) ?? []), new TextEncoder().encode(text)]),
    copy: async (from, to) => put(to, piecesOf(from)),

    async rename(from, to) {
      put(to, piecesOf(from));
      files.delete(from);
    },

    remove: (name) => files.delete(name),

    async pickFile() {
      const bytes = await pickers.open();
      return bytes && { size: bytes.length, copyTo: async (name) => put(name, [bytes]) };
    },

    async pickFolder() {
      const save = await pickers.folder();
      return save && { receive: async (name, newName) => save(newName, piecesOf(name)) };
    },
  };
}
