import * as fc from 'fast-check';
import { range } from '../../../src/domain/math';
import { addDays, dateOf, HOUR_MS, momentOf } from '../../../src/domain/progress/dates';
import { pageCountOf, PERIOD_UNITS, periodOf, spanOf } from '../../../src/domain/progress/periods';

const anyDate = fc.integer({ min: 0, max: 1500 }).map((days) => addDays('2026-01-01', days));
const anyUnit = fc.constantFrom(...PERIOD_UNITS);

// Santiago's clocks change at midnight, so one of its days has no 00:00.
describe.each(['Pacific/Auckland', 'America/Los_Angeles', 'America/Santiago'])('in %s', (zone) => {
  beforeEach(() => global.setTimeZone(zone));

  test('the buckets of successive pages cover every date once', () => {
    fc.assert(
      fc.property(anyUnit, anyDate, fc.nat(20), (unit, today, page) => {
        const buckets = [page + 1, page].flatMap((each) => periodOf(unit, each, today).buckets);
        expect(buckets.slice(1).map(({ from }) => from)).toEqual(
          buckets.slice(0, -1).map(({ to }) => addDays(to, 1)),
        );
      }),
    );
  });

  test('the last page holds the first day of practice', () => {
    fc.assert(
      fc.property(anyUnit, anyDate, fc.nat(900), (unit, firstDate, daysSince) => {
        const today = addDays(firstDate, daysSince);
        const { from, to } = periodOf(unit, pageCountOf(unit, firstDate, today) - 1, today);
        expect(from <= firstDate && firstDate <= to).toBe(true);
      }),
    );
  });
});

test.each([
  ['Pacific/Auckland', '2027-03-11'],
  ['America/Los_Angeles', '2027-03-10'],
])('midnight UTC is the local date in %s', (zone, date) => {
  global.setTimeZone(zone);
  expect(dateOf(Date.parse('2027-03-11T00:00Z'))).toBe(date);
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s is one date for all of its %i hours', (date, hours) => {
  const dates = range(26).map((hour) => dateOf(momentOf(date, '00:00') + hour * HOUR_MS));
  expect(dates.filter((each) => each === date)).toHaveLength(hours);
});

test('a week runs from Monday to Sunday', () => {
  expect(spanOf('week', 0, '2027-03-14')).toEqual({ from: '2027-03-08', to: '2027-03-14' });
});
