import { sampleSwing } from '../../dev/sampleHistory';
import { openDatabase } from '../../src/database/connection';
import { saveSwings } from '../../src/database/swings.sql';
import { momentOf } from '../../src/domain/progress/dates';
import { openApp, setUpPhone } from './app';
import { openTab } from './player';

/** Saves each swing, given as the fields of `sampleSwing`, in a session of its own or in `session`. */
export async function addHistory(sqlite, swings) {
  const database = await openDatabase(sqlite);
  await database.write(async (db) => {
    for (const [index, { session, ...fields }] of swings.entries()) {
      await saveSwings(db, {
        session: { id: `session ${index}`, kind: 'rally', startedAt: fields.at, ...session },
        swings: [sampleSwing({ id: `swing ${index}`, ...fields })],
        goal: 20,
        seconds: 5,
      });
    }
  });
  return database;
}

export const swingOn = (date, fields) => ({ at: momentOf(date, '12:00'), ...fields });

export const swingsOn = (date, peaksRadS, fields) =>
  peaksRadS.map((peakAngVel) => swingOn(date, { peakAngVel, ...fields }));

export async function launchWithHistory(swings, options) {
  const phone = await setUpPhone(options);
  await addHistory(phone.sqlite, swings);
  await openApp(phone);
  return phone;
}

export async function openStats(swings, options) {
  const phone = await launchWithHistory(swings, options);
  await openTab('Stats');
  return phone;
}
