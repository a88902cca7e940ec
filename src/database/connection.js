import { FILES } from '../constants/files.constants';
import { createQueue } from '../helpers/async.helper';
import { createEmitter } from '../helpers/emitter.helper';
import { MIGRATIONS } from './migrations';
import { sql } from './sql';

/** Whether SQLite found its file damaged, as against a full disk or any other fault. */
export const isDamage = (error) => /malformed|not a database/.test(error.message);

async function inTransaction(db, work, ending = 'COMMIT') {
  await db.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(db);
    await db.exec(ending);
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and a second try would hide the cause.
    if (await db.isInTransaction()) await db.exec('ROLLBACK');
    throw error;
  }
}

export async function migrate(db, migrations = MIGRATIONS) {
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

/** Reads every page, and throws as SQLite itself does if one is damaged. */
export async function checkIntact(db) {
  const { quick_check: verdict } = await db.first(sql`PRAGMA quick_check(1)`);
  if (verdict !== 'ok') throw new Error('database disk image is malformed');
}

const dbOf = (connection) => ({
  exec: (text) => connection.execAsync(text),
  run: ({ text, params }) => connection.runAsync(text, params),
  all: ({ text, params }) => connection.getAllAsync(text, params),
  first: ({ text, params }) => connection.getFirstAsync(text, params),
  isInTransaction: () => connection.isInTransactionAsync(),
});

/** Opens a database other than the live one for as long as `work(db)` takes. */
export async function withDatabaseFile(sqlite, file, work) {
  const db = dbOf(await sqlite.open(file));
  try {
    return await work(db);
  } finally {
    await sqlite.close(file);
  }
}

/**
 * Opens the app's one connection. Reads and writes share a queue, so a read never sees half of a
 * write, and each write is one transaction.
 */
export async function openDatabase(sqlite, { migrations, onDamage } = {}) {
  const db = dbOf(await sqlite.open(FILES.live));

  // auto_vacuum hands the space of deleted replays back to the phone.
  await db.exec('PRAGMA auto_vacuum = FULL; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await migrate(db, migrations);

  const queue = createQueue();
  const writes = createEmitter();
  const inOrder = (task) =>
    queue(task).catch((error) => {
      if (isDamage(error)) onDamage?.(error);
      throw error;
    });

  return {
    read: (work) => inOrder(() => work(db)),
    async write(work) {
      const result = await inOrder(() => inTransaction(db, work));
      writes.emit();
      return result;
    },
    onWrite: writes.subscribe,

    /** Runs a write, and undoes it. */
    rehearse: (work) => inOrder(() => inTransaction(db, work, 'ROLLBACK')),
    check: () => inOrder(() => checkIntact(db)),
    copyTo: (file) => inOrder(() => sqlite.copy(FILES.live, file)),
    whenIdle: () => queue(() => {}),
  };
}
