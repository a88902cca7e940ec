import { openDatabase } from '../../src/database/connection';
import { rebuildDays } from '../../src/database/days.sql';
import { FIRST_TABLES } from '../../src/database/migrations/001-firstTables';
import { createFakeDisk } from '../fakes/disk.fake';
import { createFakeSqlite } from '../fakes/sqlite.fake';

// In format 1: a workout from 23:58 to 00:03, and a Rally later that day.
const PAST_MIDNIGHT = `
  INSERT INTO sessions (id, kind, sport, date, startedAt, endedAt, swingCount, practiceSec, finishedWorkout)
    VALUES ('late', 'workout', 'tennis', '2027-03-01', 0, 0, 2, 300, 1),
           ('next', 'rally', 'tennis', '2027-03-02', 0, 0, 1, 60, 0);
  INSERT INTO swings VALUES ('a', 1, 'tennis', 'serve', 0, '2027-03-01', 20, 11, 14.85, 0, 1),
                            ('b', 1, 'tennis', 'serve', 0, '2027-03-02', 20, 11, 14.85, 0, 1),
                            ('c', 2, 'tennis', 'serve', 0, '2027-03-02', 20, 11, 14.85, 0, 1);
  INSERT INTO days (date, swings, goal, practiceSec, sessions, workouts)
    VALUES ('2027-03-01', 1, 20, 120, 1, 0), ('2027-03-02', 2, 20, 240, 1, 1)`;

test('a format 1 session that ran past midnight keeps its time on each day through a rebuild', async () => {
  const sqlite = createFakeSqlite(createFakeDisk());
  await (
    await openDatabase(sqlite, { migrations: [FIRST_TABLES] })
  ).write((db) => db.exec(PAST_MIDNIGHT));

  await (await openDatabase(sqlite)).write((db) => rebuildDays(db, ['2027-03-02']));

  expect(sqlite.query('SELECT practiceSec, workouts FROM days')).toEqual([
    { practiceSec: 120, workouts: 1 },
    { practiceSec: 240, workouts: 0 },
  ]);
});
