import dayjs from 'dayjs';
import { DAY_MS } from '../src/domain/progress/dates';
import { nextReminderAt, reminderAtAfter } from '../src/domain/progress/reminder';
import { createEmitter } from '../src/helpers/emitter.helper';

/**
 * `Reminders` with Android's habits: one trigger that outlives the app, repeats every 24 hours
 * whatever the clocks do, and can be `lateMs` late.
 */
export function createFakeReminders(clock) {
  const taps = createEmitter();
  const system = { isPermitted: true, lateMs: 0 };
  const calls = [];
  const shown = [];
  let trigger = null;

  function deliverDue() {
    for (; trigger && trigger.nextAt + system.lateMs <= clock.now(); trigger.nextAt += DAY_MS) {
      if (system.isPermitted) {
        shown.push(dayjs(trigger.nextAt + system.lateMs).format('YYYY-MM-DD HH:mm'));
      }
    }
  }

  return {
    permission: async () => system.isPermitted,
    isPermitted: async () => system.isPermitted,
    onTap: taps.subscribe,

    async schedule(time) {
      deliverDue();
      calls.push(['schedule', time]);
      trigger = { time, nextAt: nextReminderAt(time, clock.now()) };
    },

    async cancel(date) {
      deliverDue();
      calls.push(['cancel', date]);
      trigger = date ? { ...trigger, nextAt: reminderAtAfter(date, trigger.time) } : null;
    },

    system,
    calls,
    tap: taps.emit,

    /** The local times of all notifications so far. */
    delivered() {
      deliverDue();
      return shown;
    },
  };
}
