import { useEffect } from 'react';
import { updateDayGoal } from '../../database/days.sql';
import { dateOf } from '../../domain/progress/dates';
import { currentSettings } from '../../stores/current';
import { useCore } from '../useCore';

/** Gives today the player's new goal. Nothing else changes a day's goal: no clock, and no lapse of Pro. */
export function useGoalUpkeep() {
  const core = useCore();

  useEffect(
    () =>
      core.stores.settings.subscribe(({ settings }, before) => {
        if (settings.goalSwings === before.settings.goalSwings) return;
        const day = {
          date: dateOf(core.services.clock.now()),
          goal: currentSettings(core).goalSwings,
        };
        core
          .save('settings', () => core.database.write((db) => updateDayGoal(db, day)))
          .then(core.stores.reminder.getState().refresh);
      }),
    [core],
  );
}
