import { addPractice, markWorkoutFinished } from '../src/database/sessions.sql';
import { insertSwing } from '../src/database/swings.sql';
import { range } from '../src/domain/math';
import { addDays, dateOf, momentOf } from '../src/domain/progress/dates';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { SPORT_IDS, strokesIn } from '../src/domain/sports';
import { ballSpeedOf, headSpeedOf, hitAngVelOf, isClipped } from '../src/domain/swing/speed';
import { BUILT_IN_WORKOUTS } from '../src/domain/workout/builtInWorkouts';
import { seededRandom } from './seededRandom';

const SECONDS_PER_SWING = 4;
const RANGE_RAD_S = 34.9;
const STROKE_MIX = [
  'forehand',
  'forehand',
  'forehand',
  'backhand',
  'backhand',
  'serve',
  ...strokesIn('tennis'),
];

export function sampleSwing({
  id = 'swing',
  at,
  sport = 'tennis',
  stroke = 'forehand',
  peakAngVel = 20,
}) {
  const headSpeedMps = headSpeedOf(peakAngVel, sport);
  return {
    id,
    sport,
    stroke,
    at,
    date: dateOf(at),
    peakAngVel,
    headSpeedMps,
    ballSpeedMps: ballSpeedOf(headSpeedMps, sport),
    saturated: isClipped(peakAngVel, RANGE_RAD_S),
    hit: peakAngVel >= hitAngVelOf({ ...DEFAULT_SETTINGS, sport }),
  };
}

/** Adds the practice of an improving player to the `days` before today, through the app's own SQL. */
export async function addSampleHistory(db, { clock, ids }, days) {
  const random = seededRandom(20_270);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];

  for (let back = days; back > 0; back -= 1) {
    if (back > 5 && random() < 0.35) continue;
    const date = addDays(dateOf(clock.now()), -back);
    const sport = pick(['tennis', 'tennis', 'tennis', ...SPORT_IDS]);
    const kind = pick(['free', 'free', 'rally', 'workout']);
    const workout =
      kind === 'workout' ? pick(BUILT_IN_WORKOUTS.filter((each) => each.sport === sport)) : null;
    const session = { id: ids.next(), kind, workout, startedAt: momentOf(date, '17:30') };
    const count = 12 + Math.floor(random() * 45);

    for (const index of range(count)) {
      const at = session.startedAt + index * SECONDS_PER_SWING * 1000;
      const peakAngVel = 12 + 4 * (1 - back / days) + random() * (4 + count / 8);
      const swing = sampleSwing({
        id: ids.next(),
        at,
        sport,
        stroke: pick(STROKE_MIX),
        peakAngVel,
      });
      await insertSwing(db, { session, swing, goal: DEFAULT_SETTINGS.goalSwings });
    }
    await addPractice(db, { sessionId: session.id, date, seconds: count * SECONDS_PER_SWING });
    if (workout) await markWorkoutFinished(db, { sessionId: session.id, date });
  }
}
