import dayjs from 'dayjs';

/** The local calendar date of a moment, as "YYYY-MM-DD". */
export const dateOf = (at) => dayjs(at).format('YYYY-MM-DD');

export const addDays = (date, days) => dateOf(dayjs(date).add(days, 'day'));

/** The moment at which the local clock shows `time`, "HH:mm", on `date`. */
export const momentOf = (date, time) => dayjs(`${date} ${time}`).valueOf();

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
