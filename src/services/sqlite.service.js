import { openDatabaseAsync } from 'expo-sqlite';

export function createSqlite() {
  let connection = null;

  return {
    // Opened once, however often the app is mounted: two connections to one file share a native
    // handle, and collecting either closes both.
    async open() {
      connection ??= await openDatabaseAsync('thwock.db');
      return connection;
    },
  };
}
