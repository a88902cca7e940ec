import { z } from 'zod';
import { addDays, dateOf, DAY_MS, HOUR_MS, momentOf } from './dates';

// An inexact alarm can come this late.
const LATE_DELIVERY_MS = HOUR_MS;

/** What we know of the phone's daily trigger, and when a reminder last fell due before it. */
export const reminderLogSchema = z.object({
  trigger: z.object({ time: z.string(), firstAt: z.number() }).nullable().catch(null),
  lastDueAt: z.number().nullable().catch(null),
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
export function planReminder({ settings, isGoalMet, log, now }) {
  const { reminderOn, reminderTime: time } = settings;
  const firedAt = latestFiringAt(log.trigger, now);
  const lastDueAt = firedAt ?? log.lastDueAt;
  if (!reminderOn) return { log: { trigger: null, lastDueAt }, skipsToday: false };

  const mayBeOnItsWay = firedAt !== null && now - firedAt < LATE_DELIVERY_MS;
  if (mayBeOnItsWay && !isGoalMet && log.trigger.time === time) return null;

  const today = dateOf(now);
  const skipsToday = isGoalMet || (lastDueAt !== null && dateOf(lastDueAt) === today);
  const firstAt = skipsToday ? reminderAtAfter(today, time) : nextReminderAt(time, now);
  return { log: { trigger: { time, firstAt }, lastDueAt }, skipsToday };
}
