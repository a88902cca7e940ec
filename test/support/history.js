import { sampleSwing } from '../../dev/sampleHistory';
import { openDatabase } from '../../src/database/connection';
import { insertSwing } from '../../src/database/swings.sql';
import { momentOf } from '../../src/domain/progress/dates';

/** Saves each swing as a session of its own. Each is given as the fields of `sampleSwing`. */
export async function saveSwings(sqlite, swings) {
  const database = await openDatabase(sqlite);
  await database.write(async (db) => {
    for (const [index, fields] of swings.entries()) {
      const session = { id: `session ${index}`, kind: 'rally', startedAt: fields.at };
      await insertSwing(db, { session, swing: sampleSwing(fields), goal: 20 });
    }
  });
  return database;
}

export const swingOn = (date, fields) => ({ at: momentOf(date, '12:00'), ...fields });
