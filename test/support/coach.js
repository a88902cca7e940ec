import { dink, volley, whip } from '../../dev/motion/strokes';
import { seededRandom } from '../../dev/seededRandom';
import { PHASES } from '../../src/constants/session.constants';
import { openCore } from '../../src/core';
import { GROUNDSTROKES, isTouchStroke } from '../../src/domain/sports';
import { calledSideOf } from '../../src/reducers/workoutRun';
import { workoutMode } from '../../src/session/modes/workoutMode';
import { createSwingSession } from '../../src/session/swingSession';
import { createPhone } from '../fakes/phone.fake';
import { loadSqlJs } from '../fakes/sqlite.fake';
import { advanceTime, freezeTimeAt } from './time';

/** Starts a workout's session with no screen, on a new phone or on `phone`. */
export async function openWorkout(workout, { engineState = 'working', phone: usedPhone } = {}) {
  await loadSqlJs();
  if (!usedPhone) freezeTimeAt('2027-03-10 10:00');
  const phone = usedPhone ?? createPhone();
  phone.speech.engine.state = engineState;
  phone.sensors.configure({ rateHz: 100 });

  const mode = workoutMode(
    { id: 'mine', name: 'Mine', sport: 'tennis', ...workout },
    seededRandom(99_991),
  );
  const session = createSwingSession(await openCore(phone.services), mode);
  await session.open();
  await advanceTime(mode.initialRun.openingSec * 1000);
  return { phone, session, run: () => session.live.getState().run };
}

export async function perform(phone, motion, pauseMs = 2000) {
  phone.sensors.play(motion);
  await advanceTime(motion.durationMs + pauseMs);
}

function motionFor(run, { sport, peakAngVel }) {
  const { stroke, effort } = run.blocks[run.index];
  const rep = run.reps[run.index];
  if (isTouchStroke(stroke)) return { volley, dink }[stroke](rep);

  const shapes = {
    serve: sport === 'tennis' ? 'serve' : 'underarm',
    overhead: 'serve',
    mixed: GROUNDSTROKES[rep % 2],
    called: calledSideOf(run),
  };
  return whip(shapes[stroke] ?? stroke, peakAngVel + { easy: -4, match: 0, flatOut: 4 }[effort]);
}

/** Does as the coach says until the end, and gives how many swings it made in each block. */
export async function playThrough(
  { phone, session, run },
  { peakAngVel = 20, pauseMs = 1500 } = {},
) {
  const played = run().blocks.map(() => 0);

  while (run().phase !== PHASES.finished) {
    const { phase, index, secondsLeft } = run();
    if (phase === PHASES.work && (secondsLeft ?? Infinity) > 2) {
      played[index] += 1;
      await perform(
        phone,
        motionFor(run(), { sport: session.settings.sport, peakAngVel }),
        pauseMs,
      );
    } else {
      await advanceTime(1000);
    }
  }
  await advanceTime(10_000);
  session.close();
  return played;
}
