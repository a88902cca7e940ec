import path from 'node:path';

// expo-file-system, with its refusals. `fileSystem` holds the URIs that exist.
export const fileSystem = new Set();

export const Paths = { document: { uri: 'file:///documents' } };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = path.basename(this.uri);
  }

  get exists() {
    return fileSystem.has(this.uri);
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists');
    fileSystem.add(this.uri);
  }
}

export class File extends Entry {
  async copy(destination, { overwrite } = {}) {
    if (!this.exists || !fileSystem.has(path.dirname(destination.uri))) {
      throw new Error('No such file or directory');
    }
    if (destination.exists && !overwrite) throw new Error('The destination already exists');
    fileSystem.add(destination.uri);
  }

  delete() {
    if (!fileSystem.delete(this.uri)) throw new Error('The file does not exist');
  }
}
