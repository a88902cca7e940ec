import dayjs from 'dayjs';
import {
  SPIN_LABELS,
  SPORT_LABELS,
  STROKE_LABELS,
  UNIT_LABELS,
} from '../constants/labels.constants';
import { ANY_STROKE } from '../domain/progress/records';
import { shownSpeedOf } from '../domain/swing/units';

/** "84" or "≥ 84": the ball's speed, unless `field` names the racket's. */
export const formatSpeedNumber = (speeds, units, field) =>
  `${speeds.saturated ? '≥ ' : ''}${shownSpeedOf(speeds, units, field)}`;

export const formatSpeed = (speeds, units, field) =>
  `${formatSpeedNumber(speeds, units, field)} ${UNIT_LABELS[units]}`;

export const NO_FIGURE = '–';

/** "+3", "−2°" or "0". Null is no figure. */
export function formatChange(change, unit = '') {
  if (change === null) return NO_FIGURE;
  return `${['−', '', '+'][Math.sign(change) + 1]}${Math.abs(change)}${unit}`;
}

export const racketWordOf = (sport) => (sport === 'pickleball' ? 'paddle' : 'racket');

export const speedLabelsOf = (sport) => ({
  ballSpeedMps: 'Ball speed',
  headSpeedMps: `${capitalised(racketWordOf(sport))} speed`,
});

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** "up 3", "down 2" or "level" */
export const riseTextOf = (change, textOf = String) =>
  change === 0 ? 'level' : `${change > 0 ? 'up' : 'down'} ${textOf(Math.abs(change))}`;

/** "up 3 on last week", "level with last time" */
export const comparisonOf = (change, earlier, textOf) =>
  `${riseTextOf(change, textOf)} ${change === 0 ? 'with' : 'on'} ${earlier}`;

/** What a replay is called until it is renamed. */
export const replayNameOf = ({ sport, stroke }) => `${SPORT_LABELS[sport]} ${stroke}`;

/** "Topspin forehand", "Serve" */
export const strokeNameOf = ({ stroke, spin }) =>
  spin ? `${SPIN_LABELS[spin]} ${stroke}` : STROKE_LABELS[stroke];

/** The labels of `keys`, in their order. */
export const labelsOf = (keys, labels) => Object.fromEntries(keys.map((key) => [key, labels[key]]));

const COUNT_FORMAT = new Intl.NumberFormat('en');

export const formatCount = (count) => COUNT_FORMAT.format(count);

export const nounFor = (count, noun) => (count === 1 ? noun : `${noun}s`);

/** "1 swing", "1,200 swings" */
export const countOf = (count, noun) => `${formatCount(count)} ${nounFor(count, noun)}`;

export const formatPercent = (share) => `${Math.round(share * 100)}%`;

/** "3:05" */
export function formatClock(seconds) {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** "45 s", "12 min", "2 h 5 min" */
export function formatDuration(seconds) {
  if (Math.round(seconds) < 60) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export const formatDate = (date) => dayjs(date).format('D MMM YYYY');

/** "New record" for the sport's, or "Forehand record" */
export const recordNameOf = ({ record }) =>
  `${record === ANY_STROKE ? 'New' : STROKE_LABELS[record]} record`;
