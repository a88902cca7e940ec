import dayjs from 'dayjs';
import { STROKE_LABELS, UNIT_LABELS } from '../constants/labels.constants';

const PER_METRE_A_SECOND = { kmh: 3.6, mph: 3600 / 1609.344 };

export const inUnits = (speedMps, units) => speedMps * PER_METRE_A_SECOND[units];

/** A saturated speed is a lower bound, so it rounds down. */
export const wholeSpeedOf = (speedMps, saturated, units) =>
  saturated ? Math.floor(inUnits(speedMps, units)) : Math.round(inUnits(speedMps, units));

/** "84" or "≥ 84" */
export const formatSpeedNumber = (speedMps, saturated, units) =>
  `${saturated ? '≥ ' : ''}${wholeSpeedOf(speedMps, saturated, units)}`;

export const formatSpeed = (speedMps, saturated, units) =>
  `${formatSpeedNumber(speedMps, saturated, units)} ${UNIT_LABELS[units]}`;

const COUNT_FORMAT = new Intl.NumberFormat('en');

export const formatCount = (count) => COUNT_FORMAT.format(count);

/** "1 swing", "1,200 swings" */
export const countOf = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

/** "Backhands" */
export const strokesOf = ({ stroke }) => `${STROKE_LABELS[stroke]}s`;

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

export const formatMoment = (at) => dayjs(at).format('D MMM YYYY, HH:mm');
