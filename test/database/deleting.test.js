import { max } from 'd3-array';
import * as fc from 'fast-check';
import { sampleSwing } from '../../dev/sampleHistory';
import { openDatabase } from '../../src/database/connection';
import { selectTotals } from '../../src/database/days.sql';
import { selectVolume } from '../../src/database/graphs.sql';
import { selectRecords } from '../../src/database/records.sql';
import { deleteSession } from '../../src/database/sessions.sql';
import { sql } from '../../src/database/sql';
import { deleteSwing, saveSwings } from '../../src/database/swings.sql';
import { sum } from '../../src/domain/math';
import { GROUNDSTROKES } from '../../src/domain/sports';
import { createFakeDisk } from '../fakes/disk.fake';
import { createFakeSqlite } from '../fakes/sqlite.fake';
import { swingOn } from '../support/history';

const DATES = ['2027-03-01', '2027-03-02', '2027-03-03'];
const SECONDS = 5;

const anyStep = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      session: fc.nat(3),
      date: fc.constantFrom(...DATES),
      stroke: fc.constantFrom(...GROUNDSTROKES),
      peakAngVel: fc.integer({ min: 5, max: 30 }),
    }),
  },
  fc.record({ deletesSwing: fc.nat() }),
  fc.record({ deletesSession: fc.nat() }),
);

/** Takes the steps in the database, and in a plain list of swings and of each session's time. */
async function take(steps, db) {
  let swings = [];
  const seconds = {};

  for (const [index, step] of steps.entries()) {
    const target = swings[(step.deletesSwing ?? step.deletesSession) % swings.length];
    if (step.date) {
      const swing = sampleSwing(swingOn(step.date, { ...step, id: `${index}` }));
      const session = { id: `${step.session}`, kind: 'free', startedAt: 0 };
      await saveSwings(db, { session, swings: [swing], goal: 20, seconds: SECONDS });
      const isNew = !swings.some((each) => each.session === step.session);
      seconds[step.session] = (isNew ? 0 : seconds[step.session]) + SECONDS;
      swings.push(swing);
    } else if (target) {
      const { sessionNumber } = await db.first(
        sql`SELECT sessionNumber FROM swings WHERE id = ${target.id}`,
      );
      const isWhole = 'deletesSession' in step;
      await (isWhole
        ? deleteSession(db, sessionNumber)
        : deleteSwing(db, { ...target, sessionNumber }));
      swings = swings.filter((each) =>
        isWhole ? each.session !== target.session : each !== target,
      );
    }
  }

  const sessions = [...new Set(swings.map((swing) => swing.session))];
  return { swings, sessions, seconds: sum(sessions.map((session) => seconds[session])) };
}

const afterAnyMix = (check) =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 30, size: 'max' }), async (steps) => {
      const database = await openDatabase(createFakeSqlite(createFakeDisk()));
      await database.write(async (db) => check(db, await take(steps, db)));
    }),
    { numRuns: 40 },
  );

describe('after any mix of adding and deleting', () => {
  const buckets = DATES.map((date) => ({ from: date, to: date }));

  test('the totals equal the swings that are left', () =>
    afterAnyMix(async (db, { swings, sessions }) => {
      expect(await selectTotals(db)).toMatchObject({
        swings: swings.length,
        sessions: sessions.length,
        days: new Set(swings.map(({ date }) => date)).size,
      });
    }));

  test('each day has its own swings', () =>
    afterAnyMix(async (db, { swings }) => {
      expect(await selectVolume(db, { buckets })).toMatchObject(
        DATES.map((date) => ({ swings: swings.filter((swing) => swing.date === date).length })),
      );
    }));

  test('time goes only with its session', () =>
    afterAnyMix(async (db, { seconds }) => {
      expect(sum((await selectVolume(db, { buckets })).map((day) => day.practiceSec))).toBe(
        seconds,
      );
    }));

  test('the record is the fastest swing that is left', () =>
    afterAnyMix(async (db, { swings }) => {
      const { any } = await selectRecords(db, 'tennis');

      expect(any?.headSpeedMps).toBe(max(swings, (swing) => swing.headSpeedMps));
    }));
});
