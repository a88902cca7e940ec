import { useEffect } from 'react';
import { useCore } from '../useCore';
import { useOnResume } from '../useOnResume';
import { useSettings } from '../useSettings';
import { useToday } from '../useToday';

/** Sets the reminder again at launch, on resume, and when the day, the goal or its time changes. */
export function useReminderUpkeep() {
  const { refresh } = useCore().stores.reminder.getState();
  const { goalSwings, reminderOn, reminderTime } = useSettings().settings;
  const today = useToday();

  useOnResume(refresh);
  useEffect(() => {
    refresh();
  }, [refresh, today, goalSwings, reminderOn, reminderTime]);
}
