import { sum } from '../math';
import { speedsOf } from '../swing/speed';
import { averageOf } from '../swing/summary';
import { speedChangeOf } from '../swing/units';
import { addDays } from './dates';

// These take a stroke's latest days, oldest first. A day's `figure` is the mean of its five fastest
// swings, so that warm-ups and Rally do not drag it down.

const WEEK_DAYS = 7;
const MIN_SWINGS = 5;

const swingsIn = (days) => sum(days.map((day) => day.swings));

const figureOf = (days) => averageOf(days.map((day) => day.figure));

const weekEnding = (days, lastDate) =>
  days.filter(({ date }) => date > addDays(lastDate, -WEEK_DAYS) && date <= lastDate);

/**
 * The `figure` of the last seven days, or else of the last day played, and its `change` on the
 * seven days before. That is null unless both weeks have enough swings, and no lower bound.
 */
export function progressOf(days, { today, units }) {
  const weeks = [addDays(today, -WEEK_DAYS), today].map((lastDate) => weekEnding(days, lastDate));
  const [, thisWeek] = weeks;
  const canCompare = weeks.every((week) => swingsIn(week) >= MIN_SWINGS);

  return {
    isCurrent: thisWeek.length > 0,
    figure: figureOf(thisWeek.length > 0 ? thisWeek : days.slice(-1)),
    change: canCompare ? speedChangeOf(...weeks.map(figureOf), units) : null,
  };
}

/** How far a swing's head speed usually lies from its day's mean, in the last seven days played. */
export function spreadOf(days, sport) {
  const latest = days.slice(-WEEK_DAYS).filter((day) => day.swings > 1);
  if (swingsIn(latest) < MIN_SWINGS) return null;

  const squares = sum(latest.map((day) => day.sumOfSquares - day.sumMps ** 2 / day.swings));
  const spreadMps = Math.sqrt(Math.max(0, squares) / (swingsIn(latest) - latest.length));
  return speedsOf(spreadMps, sport, figureOf(latest).saturated);
}
