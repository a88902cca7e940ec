import { useEffect } from 'react';
import { FAILURES } from '../../constants/failures.constants';
import { updateDayGoal } from '../../database/days.sql';
import { useCore } from '../useCore';
import { useSettings } from '../useSettings';
import { useToday } from '../useToday';

/** Keeps today's record on the goal that applies, which also changes when Pro comes or goes. */
export function useGoalUpkeep() {
  const { database, fail } = useCore();
  const goal = useSettings().settings.goalSwings;
  const date = useToday();

  useEffect(() => {
    database
      .write((db) => updateDayGoal(db, { date, goal }))
      .catch((error) => fail(FAILURES.settings, error));
  }, [database, fail, date, goal]);
}
