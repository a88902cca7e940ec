import dayjs from 'dayjs';
import { DAY_MS } from '../src/domain/progress/dates';
import { createEmitter } from '../src/helpers/emitter.helper';

/**
 * `Reminders` with Android's habits: one trigger that outlives the app, repeats every 24 hours
 * whatever the clocks do, and can be `lateMs` late.
 */
export function createFakeReminders(clock) {
  const taps = createEmitter();
  const system = { isPermitted: true, lateMs: 0 };
  const shown = [];
  let trigger = null;

  function deliverDue() {
    for (; trigger && trigger.nextAt + system.lateMs <= clock.now(); trigger.nextAt += DAY_MS) {
      if (system.isPermitted) shown.push(trigger.nextAt + system.lateMs);
    }
  }

  function setTrigger(firstAt) {
    deliverDue();
    trigger = firstAt && { nextAt: firstAt.valueOf() };
  }

  return {
    permission: async () => system.isPermitted,
    isPermitted: async () => system.isPermitted,
    onTap: taps.subscribe,

    async schedule(time) {
      const todayAt = dayjs(dayjs(clock.now()).format(`YYYY-MM-DD ${time}`));
      setTrigger(todayAt.isAfter(clock.now()) ? todayAt : todayAt.add(1, 'day'));
    },
    cancel: async (date, time) => setTrigger(dayjs(`${date} ${time}`).add(1, 'day')),
    cancelAll: async () => setTrigger(null),

    async lastShownAt() {
      deliverDue();
      return shown.at(-1) ?? 0;
    },

    system,
    tap: taps.emit,

    /** The local times of all notifications so far. */
    delivered() {
      deliverDue();
      return shown.map((at) => dayjs(at).format('YYYY-MM-DD HH:mm'));
    },
  };
}
