import { createStore } from 'zustand/vanilla';
import { FAILURES } from '../constants/failures.constants';
import { selectDay } from '../database/days.sql';
import { dateOf } from '../domain/progress/dates';
import { isGoalMet } from '../domain/progress/goal';
import { planReminder, reminderLogSchema } from '../domain/progress/reminder';
import { createQueue } from '../helpers/async.helper';
import { createSavedObject } from '../storage/savedObject';
import { currentSettings } from './current';

export async function openReminderStore(core) {
  const { services, database, stores, fail } = core;
  const { reminders, clock } = services;
  const saved = createSavedObject(services, 'reminder', reminderLogSchema);
  const inOrder = createQueue();
  let log = (await saved.load()) ?? reminderLogSchema.parse({});

  async function setTrigger() {
    const settings = currentSettings(core);
    const today = dateOf(clock.now());
    const day = await database.read((db) =>
      selectDay(db, { date: today, goal: settings.goalSwings }),
    );
    const plan = planReminder({
      settings,
      isGoalMet: isGoalMet(day),
      log,
      now: clock.now(),
    });
    if (!plan) return;

    if (plan.log.trigger) await reminders.schedule(settings.reminderTime);
    else await reminders.cancel();
    if (plan.skipsToday) await reminders.cancel(today);

    const staysOff = !log.trigger && !plan.log.trigger;
    log = plan.log;
    if (!staysOff) await saved.save(log);
  }

  const reportFailure = (error) => fail(FAILURES.reminder, error);

  return createStore((set) => {
    function followPermission(isPermitted) {
      set({ isDenied: !isPermitted });
      return stores.settings.getState().change({ reminderOn: isPermitted });
    }

    async function refresh() {
      const isPermitted = await reminders.isPermitted();
      if (isPermitted) set({ isDenied: false });
      else if (currentSettings(core).reminderOn) await followPermission(false);
      await setTrigger();
    }

    return {
      isDenied: false,
      turnOn: () => reminders.permission().then(followPermission, reportFailure),

      /** Brings the phone's trigger in line with the settings and with today's ring. */
      refresh: () => inOrder(refresh).catch(reportFailure),
    };
  });
}
