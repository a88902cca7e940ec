import { FAILURES } from '../constants/failures.constants';
import { selectDaySwings } from '../database/days.sql';
import { addPractice, endSession, markWorkoutFinished } from '../database/sessions.sql';
import { insertSwing } from '../database/swings.sql';
import { createQueue } from '../helpers/async.helper';
import { currentSettings } from '../stores/current';

/** Saves one session as it goes. Writes that fail stay in line, so a passing fault loses nothing. */
export function createSessionLog(core, { kind, workout, onGoalMet }) {
  const { clock, ids } = core.services;
  const sessionId = ids.next();
  const session = { id: sessionId, kind, workout, startedAt: null };
  const inOrder = createQueue();
  // Each is `{ write(db), onSaved?(result) }`.
  const unsaved = [];
  let lastDate = null;
  let practiceSinceMs = null;
  let practiceMs = 0;

  const writeUnsaved = () =>
    inOrder(async () => {
      if (unsaved.length === 0) return;
      const results = [];
      await core.database.write(async (db) => {
        for (const { write } of unsaved) results.push(await write(db));
      });
      unsaved.splice(0, results.length).forEach(({ onSaved }, index) => onSaved?.(results[index]));
    });

  const flush = () => core.save(writeUnsaved, FAILURES.swings);

  function readStopwatch() {
    if (practiceSinceMs === null) return;
    practiceMs += clock.steadyMs() - practiceSinceMs;
    practiceSinceMs = clock.steadyMs();
  }

  function queuePractice() {
    const practice = { sessionId, date: lastDate, seconds: practiceMs / 1000 };
    practiceMs = 0;
    unsaved.push({ write: (db) => addPractice(db, practice) });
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
      unsaved.push({ write: (db) => endSession(db, { sessionId, at }) });
      flush();
    },

    /** `alongside` is a further `{ write, onSaved }` that stands or falls with the swing. */
    addSwing(swing, alongside) {
      const goal = currentSettings(core).goalSwings;
      lastDate = swing.date;
      unsaved.push({
        async write(db) {
          await insertSwing(db, { session, swing, goal });
          return selectDaySwings(db, swing.date);
        },
        onSaved(swingsToday) {
          if (swingsToday === goal) onGoalMet();
        },
      });
      if (alongside) unsaved.push(alongside);
      readStopwatch();
      queuePractice();
      return flush();
    },

    finishWorkout() {
      unsaved.push({ write: (db) => markWorkoutFinished(db, { sessionId, date: lastDate }) });
      flush();
    },
  };
}
