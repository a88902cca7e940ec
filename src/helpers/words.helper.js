import { shownSpeedOf } from '../domain/swing/units';
import { capitalised, nounFor } from './format.helper';

// Speech engines read digits in the phone's own language, so the coach is given words.

const UNDER_TWENTY = (
  'zero one two three four five six seven eight nine ten ' +
  'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** A whole number. Past 999 it goes on in hundreds: "twelve hundred". */
export function inWords(number) {
  if (number < 20) return UNDER_TWENTY[number];
  if (number < 100) {
    const tens = TENS[Math.floor(number / 10)];
    return number % 10 === 0 ? tens : `${tens}-${inWords(number % 10)}`;
  }
  const hundreds = `${inWords(Math.floor(number / 100))} hundred`;
  return number % 100 === 0 ? hundreds : `${hundreds} and ${inWords(number % 100)}`;
}

/** "one minute", "twenty seconds" */
export const countInWords = (count, noun) => `${inWords(count)} ${nounFor(count, noun)}`;

export const withNumbersInWords = (text) =>
  text.replace(/\b\d{1,3}\b/g, (digits) => inWords(Number(digits)));

export function ballSpeedInWords(speeds, units) {
  const words = inWords(shownSpeedOf(speeds, units));
  return capitalised(speeds.saturated ? `at least ${words}` : words);
}
