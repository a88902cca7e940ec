import { inWords } from '../../src/helpers/words.helper';

test.each([
  [7, 'seven'],
  [15, 'fifteen'],
  [40, 'forty'],
  [99, 'ninety-nine'],
  [200, 'two hundred'],
  [121, 'one hundred and twenty-one'],
])('%i is "%s"', (number, words) => {
  expect(inWords(number)).toBe(words);
});
