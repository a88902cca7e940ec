import * as fc from 'fast-check';
import { selectRecords } from '../../src/database/records.sql';
import { GROUNDSTROKES, overheadIn, SPORT_IDS, strokesIn } from '../../src/domain/sports';
import { isTrueToName } from '../../src/domain/swing/swing';
import { createFakeDisk } from '../fakes/disk.fake';
import { createFakeSqlite } from '../fakes/sqlite.fake';
import { TODAY } from '../support/app';
import { addHistory, swingOn, swingsOn } from '../support/history';

async function recordsAfterSaving(swings, sport = 'tennis') {
  const database = await addHistory(createFakeSqlite(createFakeDisk()), swings);
  const records = await database.read((db) => selectRecords(db, sport));
  return Object.fromEntries(
    Object.entries(records).map(([key, { headSpeedMps }]) => [key, Math.round(headSpeedMps)]),
  );
}

test('a later, slower swing leaves the record alone', async () => {
  expect(
    await recordsAfterSaving([
      ...swingsOn('2027-03-01', [20, 10]),
      ...swingsOn('2027-03-02', [12]),
    ]),
  ).toEqual({ any: 11, forehand: 11 });
});

test('a serve does not bury the forehand’s record', async () => {
  expect(
    await recordsAfterSaving([swingOn(TODAY), swingOn(TODAY, { stroke: 'serve', peakAngVel: 31 })]),
  ).toEqual({ any: 17, forehand: 11, serve: 17 });
});

test('each sport has its own', async () => {
  expect(
    await recordsAfterSaving([swingOn(TODAY), swingOn(TODAY, { sport: 'padel' })], 'padel'),
  ).toEqual({ any: 8, forehand: 8 });
});

test.each([null, 'backhand'])(
  'a forehand that measured as %s sets only the sport’s',
  async (measuredStroke) => {
    expect(await recordsAfterSaving([swingOn(TODAY, { measuredStroke })])).toEqual({ any: 11 });
  },
);

test('the database and a running session agree on which swings set a stroke’s record', async () => {
  const anySwing = fc.constantFrom(...SPORT_IDS).chain((sport) =>
    fc.record({
      sport: fc.constant(sport),
      stroke: fc.constantFrom(...strokesIn(sport)),
      measuredStroke: fc.constantFrom(null, ...GROUNDSTROKES, overheadIn(sport)),
    }),
  );

  await fc.assert(
    fc.asyncProperty(anySwing, async (swing) => {
      expect(swing.stroke in (await recordsAfterSaving([swingOn(TODAY, swing)], swing.sport))).toBe(
        isTrueToName(swing),
      );
    }),
  );
});
