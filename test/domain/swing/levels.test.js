import { suggestLevel } from '../../../src/domain/swing/levels';

test.each([
  ['starter', 10, 1, 'club'],
  ['starter', 10, 0.9, null],
  ['starter', 9, 1, null],
  ['club', 10, 0.1, 'starter'],
  ['club', 10, 0.2, null],
  ['starter', 10, 0, null],
  ['tour', 10, 1, null],
])('at %s, %i swings with a hit rate of %d suggest %s', (level, count, hitRate, suggested) => {
  expect(suggestLevel(level, { count, hitRate })).toBe(suggested);
});
