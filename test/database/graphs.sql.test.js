import * as fc from 'fast-check';
import { sampleSwing } from '../../dev/sampleHistory';
import { selectSpeedTrend, selectStrokeMix, selectVolume } from '../../src/database/graphs.sql';
import { HOUR_MS, momentOf } from '../../src/domain/progress/dates';
import { PERIOD_UNITS, periodOf } from '../../src/domain/progress/periods';
import { SPORT_IDS, STROKES } from '../../src/domain/sports';
import { createFakeDisk } from '../fakes/disk.fake';
import { createFakeSqlite } from '../fakes/sqlite.fake';
import { addHistory } from '../support/history';

const TODAY = '2027-11-10';

const anySwings = fc.array(
  fc.record({
    at: fc.nat(60 * 24).map((hours) => momentOf(TODAY, '23:00') - hours * HOUR_MS),
    sport: fc.constantFrom(...SPORT_IDS),
    stroke: fc.constantFrom(...STROKES),
    peakAngVel: fc.integer({ min: 5, max: 40 }),
  }),
  { maxLength: 60, size: 'max' },
);
const anyPeriod = fc
  .tuple(fc.constantFrom(...PERIOD_UNITS), fc.nat(1))
  .map(([unit, page]) => periodOf(unit, page, TODAY));

const within = ({ from, to }, swings) => swings.filter(({ date }) => from <= date && date <= to);

function plainSummaryOf(swings) {
  const speeds = swings.map((swing) => swing.ballSpeedMps);
  const total = speeds.reduce((sum, speed) => sum + speed);
  // The gyroscope clips the fastest swings, so if any was clipped, the best was.
  const saturated = swings.some((swing) => swing.saturated);
  return {
    best: { ballSpeedMps: expect.closeTo(Math.max(...speeds)), saturated },
    average: { ballSpeedMps: expect.closeTo(total / speeds.length), saturated },
  };
}

const forAnyHistory = (check) =>
  fc.assert(
    fc.asyncProperty(anySwings, anyPeriod, async (fields, period) => {
      const database = await addHistory(createFakeSqlite(createFakeDisk()), fields);
      await database.read((db) => check(db, period, fields.map(sampleSwing)));
    }),
    { numRuns: 20 },
  );

// The clocks of both zones change within the sixty days.
describe.each(['Pacific/Auckland', 'America/Los_Angeles'])('in %s', (zone) => {
  beforeEach(() => global.setTimeZone(zone));

  test('each bar equals a plain count of its swings', () =>
    forAnyHistory(async (db, period, swings) => {
      const bars = await selectVolume(db, period);
      expect(bars.map((bar) => bar.swings)).toEqual(
        period.buckets.map((bucket) => within(bucket, swings).length),
      );
    }));

  test('the stroke mix equals a plain count of each stroke', () =>
    forAnyHistory(async (db, period, swings) => {
      const mix = await selectStrokeMix(db, period);
      const strokes = mix.flatMap((row) => Array(row.swings).fill(row.stroke));
      expect(strokes.sort()).toEqual(
        within(period, swings)
          .map(({ stroke }) => stroke)
          .sort(),
      );
    }));

  test('the speed trend equals a plain summary of each bucket', () =>
    forAnyHistory(async (db, period, swings) => {
      const expected = period.buckets.map((bucket) => {
        const padel = within(bucket, swings).filter(({ sport }) => sport === 'padel');
        return padel.length === 0 ? null : plainSummaryOf(padel);
      });
      expect(await selectSpeedTrend(db, period, { sport: 'padel', stroke: 'any' })).toMatchObject(
        expected,
      );
    }));
});
