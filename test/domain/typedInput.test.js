import { goalSchema } from '../../src/domain/progress/goal';
import { nameSchema } from '../../src/domain/typedInput';

test('a name loses its stray spaces', () => {
  expect(nameSchema.parse('  Lob \n test ')).toBe('Lob test');
});

test.each(['a', 'ж', '球', '🎾', 'e\u0301'])('a name holds forty of %s, and no more', (letter) => {
  const fits = (count) => nameSchema.safeParse(letter.repeat(count)).success;
  expect([fits(40), fits(41)]).toEqual([true, false]);
});

test.each([
  [' 25 ', 25],
  ['025', 25],
  ['1,200', 1200],
  ['1 200', 1200],
])('the goal "%s" is %i', (text, goal) => {
  expect(goalSchema.parse(text)).toBe(goal);
});

test.each(['', '0', '-5', '2.5', '2,5', '1e3', 'ten', '10000'])(
  'the goal "%s" gets a message',
  (text) => {
    expect(goalSchema.safeParse(text).error.issues[0].message).toBe(
      'Enter a whole number from 1 to 9999.',
    );
  },
);
