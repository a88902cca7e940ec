import { createQueue } from '../helpers/async.helper';
import { createEmitter } from '../helpers/emitter.helper';
import { MIGRATIONS } from './migrations';
import { sql } from './sql';

async function inTransaction(db, work) {
  await db.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(db);
    await db.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and a second try would hide the cause.
    if (await db.isInTransaction()) await db.exec('ROLLBACK');
    throw error;
  }
}

async function migrate(db, migrations) {
  const { user_version: version } = await db.first(sql`PRAGMA user_version`);
  if (version > migrations.length) {
    throw new Error(`The database has format ${version}, from a later release.`);
  }
  for (let next = version + 1; next <= migrations.length; next += 1) {
    await inTransaction(db, () =>
      db.exec(`${migrations[next - 1]}; PRAGMA user_version = ${next}`),
    );
  }
}

/**
 * Opens the app's one connection. Reads and writes share a queue, so a read never sees half of a
 * write, and each write is one transaction.
 */
export async function openDatabase(sqlite, migrations = MIGRATIONS) {
  const connection = await sqlite.open();
  const db = {
    exec: (text) => connection.execAsync(text),
    run: ({ text, params }) => connection.runAsync(text, params),
    all: ({ text, params }) => connection.getAllAsync(text, params),
    first: ({ text, params }) => connection.getFirstAsync(text, params),
    isInTransaction: () => connection.isInTransactionAsync(),
  };

  // auto_vacuum hands the space of deleted replays back to the phone.
  await db.exec('PRAGMA auto_vacuum = FULL; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await migrate(db, migrations);

  const inOrder = createQueue();
  const writes = createEmitter();

  return {
    read: (work) => inOrder(() => work(db)),
    async write(work) {
      const result = await inOrder(() => inTransaction(db, work));
      writes.emit();
      return result;
    },
    onWrite: writes.subscribe,
  };
}
