import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** Databases by their file's name in the data folder. */
export function createSqlite() {
  const connections = new Map();

  // Opened once, however often the app is mounted: two connections to one file share a native
  // handle, and collecting either closes both.
  async function open(file) {
    if (!connections.has(file)) connections.set(file, await openDatabaseAsync(file));
    return connections.get(file);
  }

  return {
    open,

    async close(file) {
      const connection = connections.get(file);
      connections.delete(file);
      await connection?.closeAsync();
    },

    /** Page by page, with what is still in the write-ahead log. It leaves both open. */
    copy: async (from, to) =>
      backupDatabaseAsync({ sourceDatabase: await open(from), destDatabase: await open(to) }),
  };
}
