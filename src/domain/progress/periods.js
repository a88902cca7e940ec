import dayjs from 'dayjs';
import { range } from '../math';
import { addDays, dateOf } from './dates';

const BUCKETS_PER_PAGE = { day: 7, week: 6, month: 6 };

export const PERIOD_UNITS = Object.keys(BUCKETS_PER_PAGE);

/** Weeks start on Monday, which is 0 here. */
export const weekdayOf = (date) => (dayjs(date).day() + 6) % 7;

const startOf = (date, unit) =>
  unit === 'week' ? dayjs(date).subtract(weekdayOf(date), 'day') : dayjs(date).startOf(unit);

/** The first and last date of the day, week or month that lies `back` of them before today's. */
export function spanOf(unit, back, today) {
  const start = startOf(today, unit).subtract(back, unit);
  return { from: dateOf(start), to: dateOf(start.add(1, unit).subtract(1, 'day')) };
}

export function datesOf({ from, to }) {
  const dates = [];
  for (let date = from; date <= to; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** How many days, weeks or months reach from today back to `firstDate`, both included. */
export function spanCountOf(unit, firstDate, today) {
  const between = startOf(today, unit).diff(startOf(firstDate, unit), unit, true);
  return Math.max(0, Math.round(between)) + 1;
}

export const pageCountOf = (unit, firstDate, today) =>
  Math.ceil(spanCountOf(unit, firstDate, today) / BUCKETS_PER_PAGE[unit]);

/** One page of a graph, with its buckets oldest first. Page 0 ends with today's bucket. */
export function periodOf(unit, page, today) {
  const size = BUCKETS_PER_PAGE[unit];
  const buckets = range(size)
    .map((back) => spanOf(unit, page * size + back, today))
    .reverse();
  return { unit, buckets, from: buckets[0].from, to: buckets.at(-1).to };
}
