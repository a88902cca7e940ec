import { useEffect } from 'react';
import { FAILURES } from '../constants/failures.constants';
import { updateDayGoal } from '../database/days.sql';
import { useCore } from './useCore';
import { useOnResume } from './useOnResume';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

/** Keeps today's record and the reminder in line with the goal that applies. */
export function useGoalUpkeep() {
  const { database, stores, fail } = useCore();
  const { goalSwings: goal, reminderOn, reminderTime } = useSettings().settings;
  const date = useToday();
  const refreshReminder = stores.reminder.getState().refresh;

  useEffect(() => {
    database
      .write((db) => updateDayGoal(db, { date, goal }))
      .catch((error) => fail(FAILURES.settings, error));
  }, [database, fail, date, goal]);

  useOnResume(refreshReminder);
  useEffect(() => {
    refreshReminder();
  }, [refreshReminder, date, goal, reminderOn, reminderTime]);
}
