import { selectDaySwings } from '../database/days.sql';
import { addPractice, endSession, markWorkoutFinished } from '../database/sessions.sql';
import { insertSwing } from '../database/swings.sql';
import { currentSettings } from '../stores/current';

/** Saves one session as it goes, a transaction at a time. Its first swing creates its row. */
export function createSessionLog(core, { kind, workout, practice, onGoalMet }) {
  const { clock, ids } = core.services;
  const sessionId = ids.next();
  const session = { id: sessionId, kind, workout, startedAt: clock.now() };
  let date = null;
  let loggedSec = 0;

  const save = (work) => core.save('swings', () => core.database.write(work));

  function takePractice() {
    const seconds = practice.seconds() - loggedSec;
    loggedSec += seconds;
    return { sessionId, date, seconds };
  }

  return {
    async addSwing(swing) {
      date = swing.date;
      const goal = currentSettings(core).goalSwings;
      const practised = takePractice();

      const swingsToday = await save(async (db) => {
        await insertSwing(db, { session, swing, goal });
        await addPractice(db, practised);
        return selectDaySwings(db, swing.date);
      });
      if (swingsToday === goal) onGoalMet();
    },

    noteHalt() {
      if (date === null) return;
      const practised = takePractice();
      const at = clock.now();

      save(async (db) => {
        await addPractice(db, practised);
        await endSession(db, { sessionId, at });
      });
    },

    finishWorkout() {
      const finish = { sessionId, date };
      save((db) => markWorkoutFinished(db, finish));
    },
  };
}
