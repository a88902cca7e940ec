import { markWorkoutFinished } from '../src/database/sessions.sql';
import { saveSwings } from '../src/database/swings.sql';
import { lerp, range } from '../src/domain/math';
import { addDays, dateOf, momentOf } from '../src/domain/progress/dates';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { overheadIn, SPORT_IDS, strokesIn } from '../src/domain/sports';
import { headSpeedOf, hitAngVelOf, isClipped } from '../src/domain/swing/speed';
import { swingOf } from '../src/domain/swing/swing';
import { builtInWorkoutsOf } from '../src/domain/workout/builtInWorkouts';
import { COMMON_RANGE_RAD_S } from './motion/motion';
import { seededRandom } from './seededRandom';

const SECONDS_PER_SWING = 4;
const STROKE_MIX = ['forehand', 'forehand', 'forehand', 'backhand', 'backhand', 'serve'];
// Each stroke's usual turn in rad/s, on the first day and on the last.
const PACES = {
  forehand: [12, 22],
  backhand: [11, 18],
  serve: [15, 24],
  overhead: [15, 22],
  volley: [9, 11],
  dink: [4, 4],
};

/** A swing as the session would make it. `name` is what it measured as. */
export function sampleSwing({
  id = 'swing',
  at,
  sport = 'tennis',
  stroke = 'forehand',
  peakAngVel = 20,
  pathDeg = 10,
  faceDeg = 0,
  ...fields
}) {
  const isHit = peakAngVel >= hitAngVelOf({ ...DEFAULT_SETTINGS, sport });
  const burst = {
    peakAngVel,
    saturated: isClipped(peakAngVel, COMMON_RANGE_RAD_S),
    soundMs: isHit ? 0 : null,
  };
  const name = { backhand: 'backhand', [overheadIn(sport)]: 'overhead' }[stroke] ?? 'forehand';

  return {
    ...swingOf({ burst, measures: { name, pathDeg, faceDeg } }, { id, sport, pick: stroke, at }),
    ...fields,
  };
}

/** Adds the practice of a player who gains speed, steadiness and topspin over the `days` before today. */
export async function addSampleHistory(db, { clock, ids }, days) {
  const random = seededRandom(20_270);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const wobble = (size) => size * (random() + random() - 1);

  for (let back = days; back > 0; back -= 1) {
    if (back > 5 && random() < 0.35) continue;
    const progress = (1 - back / days) ** 2;
    const sport = pick(['tennis', 'tennis', 'tennis', ...SPORT_IDS]);
    const kind = pick(['free', 'free', 'rally', 'workout']);
    const session = {
      id: ids.next(),
      kind,
      workout: kind === 'workout' ? pick(builtInWorkoutsOf(sport)) : null,
      startedAt: momentOf(addDays(dateOf(clock.now()), -back), '17:30'),
      hitSpeedMps: headSpeedOf(hitAngVelOf({ ...DEFAULT_SETTINGS, sport }), sport),
    };

    const swings = range(24 + Math.floor(random() * 30)).map((index) => {
      const stroke = pick([...STROKE_MIX, ...strokesIn(sport)]);
      return sampleSwing({
        id: ids.next(),
        at: session.startedAt + index * SECONDS_PER_SWING * 1000,
        sport,
        stroke,
        peakAngVel: lerp(...PACES[stroke], progress) * (1 + wobble(lerp(0.3, 0.15, progress))),
        pathDeg: lerp(0, 28, progress) + wobble(30),
        faceDeg: lerp(12, -6, progress) + wobble(15),
      });
    });

    await saveSwings(db, {
      session,
      swings,
      goal: DEFAULT_SETTINGS.goalSwings,
      seconds: swings.length * SECONDS_PER_SWING,
    });
    if (session.workout && random() < 0.8) await markWorkoutFinished(db, session.id);
  }
}
