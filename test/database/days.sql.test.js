import { selectCurrentStreak, selectLongestStreak } from '../../src/database/days.sql';
import { addDays } from '../../src/domain/progress/dates';
import { createFakeDisk } from '../fakes/disk.fake';
import { createFakeSqlite } from '../fakes/sqlite.fake';
import { addHistory, swingOn } from '../support/history';

async function streaksOn(today, dates) {
  const database = await addHistory(
    createFakeSqlite(createFakeDisk()),
    dates.map((date) => swingOn(date)),
  );
  return database.read(async (db) => ({
    currentStreak: await selectCurrentStreak(db, today),
    longestStreak: await selectLongestStreak(db),
  }));
}

test('the current streak stays alive until today ends', async () => {
  expect(await streaksOn('2027-03-03', ['2027-03-01', '2027-03-02'])).toEqual({
    currentStreak: 2,
    longestStreak: 2,
  });
});

test('a missed day ends the current streak and leaves the longest', async () => {
  expect(await streaksOn('2027-03-04', ['2027-03-01', '2027-03-02'])).toEqual({
    currentStreak: 0,
    longestStreak: 2,
  });
});

test.each([
  ['a 23-hour day', '2027-03-28'],
  ['a 25-hour day', '2027-10-31'],
  ['New Year', '2027-12-31'],
])('a streak runs over %s', async (_, date) => {
  const dates = [-1, 0, 1].map((days) => addDays(date, days));
  expect((await streaksOn(dates[2], dates)).currentStreak).toBe(3);
});
