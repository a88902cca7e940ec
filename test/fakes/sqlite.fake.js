import initSqlJs from 'sql.js';

export const loadSqlJs = () => initSqlJs();

/** Real SQLite in memory, behind the part of expo-sqlite that the app uses. */
export function createFakeSqlite(disk, file) {
  const statements = [];
  let database = null;

  function all(text, params) {
    statements.push(text);
    const statement = database.prepare(
      text,
      params.map((param) => param ?? null),
    );
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  async function open() {
    const { Database } = await loadSqlJs();
    database ??= new Database(file);
    let isInTransaction = false;

    return {
      async execAsync(text) {
        if (text === 'COMMIT') disk.write();
        database.exec(text);
        if (/^(BEGIN|COMMIT|ROLLBACK)/.test(text)) isInTransaction = text.startsWith('BEGIN');
      },
      async runAsync(text, params) {
        database.run(
          text,
          params.map((param) => param ?? null),
        );
        return { changes: database.getRowsModified() };
      },
      getAllAsync: async (text, params) => all(text, params),
      getFirstAsync: async (text, params) => all(text, params)[0] ?? null,
      isInTransactionAsync: async () => isInTransaction,
    };
  }

  return {
    open,
    /** The text of each read so far. */
    statements,
    query: (text) => all(text, []),
    exportFile: () => database.export(),
  };
}
