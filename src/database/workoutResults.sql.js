import { GROUNDSTROKES } from '../domain/sports';
import { MIN_TEST_SWINGS, testResultOf } from '../domain/workout/speedTest';
import { sql, when } from './sql';
import { selectSessionSwings } from './swings.sql';

/** The last session in which a workout was finished, or null. */
export const selectLastDone = (db, workoutId) =>
  db.first(sql`
    SELECT number, sport, date FROM sessions WHERE workoutId = ${workoutId} AND finishedWorkout
    ORDER BY number DESC LIMIT 1`);

async function selectTest(db, { sport, stroke, planId }, order) {
  const test = await db.first(sql`
    SELECT sessionNumber FROM swings INDEXED BY testSwings
    WHERE isTest AND sport = ${sport} AND stroke = ${stroke} AND measuredStroke = stroke
      AND ${when(planId, sql`sessionNumber IN (SELECT number FROM sessions WHERE planId = ${planId})`)}
    GROUP BY sessionNumber HAVING count(*) >= ${MIN_TEST_SWINGS}
    ORDER BY sessionNumber ${order} LIMIT 1`);
  return test && testResultOf(await selectSessionSwings(db, test.sessionNumber), stroke);
}

/** Each side's `{ first, last }` test results in a sport, or only in one plan. */
export async function selectTests(db, { sport, planId }) {
  const tests = {};
  for (const stroke of GROUNDSTROKES) {
    tests[stroke] = {
      first: await selectTest(db, { sport, stroke, planId }, sql`ASC`),
      last: await selectTest(db, { sport, stroke, planId }, sql`DESC`),
    };
  }
  return tests;
}

/** What a workout's result is set against: its `swings` last time, and the sport's `tests`. */
export async function selectWorkoutPast(db, { id, sport }) {
  const last = await selectLastDone(db, id);
  return {
    // An own workout can be moved to another sport, whose speeds do not compare.
    swings: last?.sport === sport ? await selectSessionSwings(db, last.number) : [],
    tests: await selectTests(db, { sport }),
  };
}
