import { createStore } from 'zustand/vanilla';
import { FAILURES } from '../constants/failures.constants';
import { selectDay } from '../database/days.sql';
import { dateOf } from '../domain/progress/dates';
import { planReminder, reminderLogSchema } from '../domain/progress/reminder';
import { createQueue } from '../helpers/async.helper';
import { createSavedObject } from '../storage/savedObject';
import { currentSettings } from './current';

export async function openReminderStore(core) {
  const { services, database, stores, fail } = core;
  const { reminders, clock } = services;
  const saved = createSavedObject(services, 'reminder', reminderLogSchema);
  const inOrder = createQueue();
  const reportFailure = (error) => fail(FAILURES.reminder, error);
  const stored = (await saved.load()) ?? reminderLogSchema.parse({});

  return createStore((set, get) => {
    async function note(changes) {
      const before = JSON.stringify(get());
      set(changes);
      if (JSON.stringify(get()) !== before) await saved.save(reminderLogSchema.parse(get()));
    }

    function followPermission(isPermitted) {
      stores.settings.getState().change({ reminderOn: isPermitted });
      return note({ isDenied: !isPermitted });
    }

    async function setTrigger() {
      const settings = currentSettings(core);
      const today = dateOf(clock.now());
      const day = await database.read((db) =>
        selectDay(db, { date: today, goal: settings.goalSwings }),
      );
      const shownAt = await reminders.lastShownAt();
      const plan = planReminder({ settings, day, log: get(), shownAt, now: clock.now() });
      if (!plan) return;

      if (!plan.log.trigger) await reminders.cancelAll();
      else if (plan.skipsToday) await reminders.cancel(today, settings.reminderTime);
      else await reminders.schedule(settings.reminderTime);
      await note(plan.log);
    }

    async function refresh() {
      if (currentSettings(core).reminderOn && !(await reminders.isPermitted())) {
        await followPermission(false);
      }
      await setTrigger();
      stores.notice.getState().retract(FAILURES.reminder);
    }

    return {
      ...stored,
      turnOn: () => reminders.permission().then(followPermission).catch(reportFailure),
      acknowledge: () => note({ isDenied: false }).catch(reportFailure),

      /** Brings the phone's trigger in line with the settings and with today's ring. */
      refresh: () => inOrder(refresh).catch(reportFailure),
    };
  });
}
