import { shownSpeedOf } from '../domain/swing/units';
import { capitalised } from './format.helper';

// Speech engines read digits in the phone's own language, so the coach is given words.

const UNDER_TWENTY = (
  'zero one two three four five six seven eight nine ten ' +
  'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** A whole number from 0 to 999. */
export function inWords(number) {
  if (number < 20) return UNDER_TWENTY[number];
  if (number < 100) {
    const tens = TENS[Math.floor(number / 10)];
    return number % 10 === 0 ? tens : `${tens}-${inWords(number % 10)}`;
  }
  const hundreds = `${inWords(Math.floor(number / 100))} hundred`;
  return number % 100 === 0 ? hundreds : `${hundreds} and ${inWords(number % 100)}`;
}

export function ballSpeedInWords(speeds, units) {
  const words = inWords(shownSpeedOf(speeds, units));
  return capitalised(speeds.saturated ? `at least ${words}` : words);
}
