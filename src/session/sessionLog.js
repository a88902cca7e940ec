import { selectDay } from '../database/days.sql';
import { addPractice, markWorkoutFinished } from '../database/sessions.sql';
import { saveSwings } from '../database/swings.sql';
import { dateOf } from '../domain/progress/dates';
import { isGoalMet } from '../domain/progress/goal';
import { currentSettings } from '../stores/current';

// Only for rehearsing a write. It is never kept.
const BLANK_SWING = {
  id: '',
  sport: '',
  stroke: '',
  at: 0,
  peakAngVel: 0,
  headSpeedMps: 0,
  ballSpeedMps: 0,
  saturated: false,
  hit: false,
};

/** Saves one `session` as it goes, a transaction at a time. Its first swing creates its row. */
export function createSessionLog(core, { session, practice, onGoalMet }) {
  const { clock } = core.services;
  let date = null;
  let loggedSec = 0;

  const save = (work) => core.save('swings', () => core.database.write(work));

  function takeSeconds() {
    const seconds = practice.seconds() - loggedSec;
    loggedSec += seconds;
    return seconds;
  }

  return {
    /** Finds any damage that a swing's write would, before the session has spent anything. */
    rehearse() {
      const swings = [{ ...BLANK_SWING, sport: session.sport, date: dateOf(clock.now()) }];
      core.database
        .rehearse((db) => saveSwings(db, { session, swings, goal: 0 }))
        .catch(core.report);
    },

    async addSwing(swing) {
      date = swing.date;
      const goal = currentSettings(core).goalSwings;
      const seconds = takeSeconds();

      const day = await save(async (db) => {
        await saveSwings(db, { session, swings: [swing], goal, seconds });
        return selectDay(db, swing);
      });
      if (isGoalMet(day) && !isGoalMet({ ...day, swings: day.swings - 1 })) onGoalMet();
    },

    noteHalt() {
      if (date === null) return;
      const practised = { sessionId: session.id, date, seconds: takeSeconds(), until: clock.now() };
      save((db) => addPractice(db, practised));
    },

    finishWorkout: () => save((db) => markWorkoutFinished(db, session.id)),
  };
}
