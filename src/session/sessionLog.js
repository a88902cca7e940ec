import { FAILURES } from '../constants/failures.constants';
import { selectDaySwings } from '../database/days.sql';
import { addPractice, endSession, markWorkoutFinished } from '../database/sessions.sql';
import { insertSwing } from '../database/swings.sql';
import { createQueue } from '../helpers/async.helper';
import { currentSettings } from '../stores/current';

/**
 * Saves one session as it goes. Writes that fail stay in line and are tried again with the next
 * one, so a passing fault loses nothing.
 */
export function createSessionLog(core, { kind, workout, onGoalMet }) {
  const { services, database, fail } = core;
  const { clock, ids } = services;
  const session = { id: ids.next(), kind, workout, startedAt: null };
  const sessionId = session.id;
  const inOrder = createQueue();
  const unsaved = [];
  let lastDate = null;
  let practiceSinceMs = null;
  let practiceMs = 0;

  function readStopwatch() {
    if (practiceSinceMs === null) return;
    practiceMs += clock.steadyMs() - practiceSinceMs;
    practiceSinceMs = clock.steadyMs();
  }

  /** Resolves to whether all is saved. */
  const flush = () =>
    inOrder(async () => {
      const writes = [...unsaved];
      if (writes.length === 0) return true;
      const outcome = { metGoal: false };
      try {
        await database.write(async (db) => {
          for (const write of writes) await write(db, outcome);
        });
      } catch (error) {
        fail(FAILURES.swings, error);
        return false;
      }
      unsaved.splice(0, writes.length);
      if (outcome.metGoal) onGoalMet();
      return true;
    });

  function queuePractice() {
    const practice = { sessionId, date: lastDate, seconds: practiceMs / 1000 };
    practiceMs = 0;
    unsaved.push((db) => addPractice(db, practice));
  }

  return {
    flush,

    startPractice() {
      session.startedAt ??= clock.now();
      practiceSinceMs ??= clock.steadyMs();
    },

    stopPractice() {
      readStopwatch();
      practiceSinceMs = null;
      if (lastDate === null) return;
      const at = clock.now();
      queuePractice();
      unsaved.push((db) => endSession(db, { sessionId, at }));
      flush();
    },

    /** `alongside` is a further write that stands or falls with the swing. */
    addSwing(swing, alongside) {
      const goal = currentSettings(core).goalSwings;
      lastDate = swing.date;
      unsaved.push(async (db, outcome) => {
        await insertSwing(db, { session, swing, goal });
        await alongside?.(db);
        outcome.metGoal ||= (await selectDaySwings(db, swing.date)) === goal;
      });
      readStopwatch();
      queuePractice();
      return flush();
    },

    finishWorkout() {
      unsaved.push((db) => markWorkoutFinished(db, { sessionId, date: lastDate }));
      flush();
    },
  };
}
