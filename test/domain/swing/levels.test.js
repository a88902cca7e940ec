import { suggestLevel } from '../../../src/domain/swing/levels';

test.each([
  ['starter', 10, 10, 'club'],
  ['starter', 9, 10, null],
  ['starter', 9, 9, null],
  ['club', 1, 10, 'starter'],
  ['club', 2, 10, null],
  ['starter', 0, 10, null],
  ['tour', 10, 10, null],
])('at %s, %i hits in %i tries suggest %s', (level, hits, tries, suggested) => {
  expect(suggestLevel(level, { hits, tries })).toBe(suggested);
});
