import initSqlJs from 'sql.js';
import { FILES } from '../../src/constants/files.constants';

export const loadSqlJs = () => initSqlJs();

/** One connection, behind the part of expo-sqlite that the app uses. */
function connectionTo(database, { disk, statements }) {
  const bound = (params) => params.map((param) => param ?? null);
  let isInTransaction = false;

  function all(text, params) {
    statements.push(text);
    const statement = database.prepare(text, bound(params));
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    async execAsync(text) {
      if (text.endsWith('COMMIT')) disk.write();
      database.exec(text);
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(text)) isInTransaction = text === 'BEGIN IMMEDIATE';
    },
    async runAsync(text, params) {
      database.run(text, bound(params));
      return { changes: database.getRowsModified() };
    },
    getAllAsync: async (text, params) => all(text, params),
    getFirstAsync: async (text, params) => all(text, params)[0] ?? null,
    isInTransactionAsync: async () => isInTransaction,

    all,
    close: () => database.close(),
    bytes() {
      const bytes = database.export();
      // Exporting opens the database again, which forgets this.
      database.exec('PRAGMA foreign_keys = ON');
      return bytes;
    },
  };
}

/** Real SQLite in memory. A database is read from `files` when it opens, and written when it closes. */
export function createFakeSqlite(disk, liveBytes) {
  const files = new Map(liveBytes && [[FILES.live, [liveBytes]]]);
  const connections = new Map();
  const statements = [];

  async function open(file) {
    const { Database } = await loadSqlJs();
    if (!files.has(file)) files.set(file, [new Uint8Array()]);
    if (!connections.has(file)) {
      connections.set(
        file,
        connectionTo(new Database(new Uint8Array(files.get(file)[0])), { disk, statements }),
      );
    }
    return connections.get(file);
  }

  return {
    open,

    async close(file) {
      const connection = connections.get(file);
      if (!connections.delete(file)) return;
      files.set(file, [connection.bytes()]);
      connection.close();
    },

    async copy(from, to) {
      disk.write();
      files.set(to, [connections.get(from).bytes()]);
    },

    files,
    /** The text of each read so far. */
    statements,
    query: (text) => connections.get(FILES.live).all(text, []),
    exportFile: () => connections.get(FILES.live).bytes(),
  };
}
