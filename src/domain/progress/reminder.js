import { z } from 'zod';
import { addDays, dateOf, DAY_MS, HOUR_MS, momentOf } from './dates';
import { isGoalMet } from './goal';

// An inexact alarm can come this late.
const LATE_DELIVERY_MS = HOUR_MS;

/** The phone's daily trigger, when a reminder last fell due before it, and a lost permission. */
export const reminderLogSchema = z.object({
  trigger: z.object({ time: z.string(), firstAt: z.number() }).nullable().catch(null),
  lastDueAt: z.number().nullable().catch(null),
  isDenied: z.boolean().catch(false),
});

export const reminderAtAfter = (date, time) => momentOf(addDays(date, 1), time);

export function nextReminderAt(time, now) {
  const todayAt = momentOf(dateOf(now), time);
  return todayAt > now ? todayAt : reminderAtAfter(dateOf(now), time);
}

// The trigger repeats every 24 hours, whatever the clocks do.
function latestFiringAt(trigger, now) {
  if (!trigger || now < trigger.firstAt) return null;
  return now - ((now - trigger.firstAt) % DAY_MS);
}

/**
 * What the trigger should be from now on: `{ log, skipsToday }`, with no trigger in the log when
 * the reminder is off. Null means leave it alone, as today's reminder may still be on its way.
 */
export function planReminder({ settings, day, log, shownAt, now }) {
  const { reminderOn, reminderTime: time } = settings;
  const firedAt = latestFiringAt(log.trigger, now);
  const mayBeOnItsWay = firedAt !== null && shownAt < firedAt && now - firedAt < LATE_DELIVERY_MS;
  // Replacing the trigger calls off one that is on its way, so that one does not use up the day.
  const lastDueAt = mayBeOnItsWay ? log.lastDueAt : (firedAt ?? log.lastDueAt);
  if (!reminderOn) return { log: { trigger: null, lastDueAt }, skipsToday: false };

  if (mayBeOnItsWay && !isGoalMet(day) && log.trigger.time === time) return null;

  const today = dateOf(now);
  const skipsToday = isGoalMet(day) || (lastDueAt !== null && dateOf(lastDueAt) === today);
  const firstAt = skipsToday ? reminderAtAfter(today, time) : nextReminderAt(time, now);
  return { log: { trigger: { time, firstAt }, lastDueAt }, skipsToday };
}
