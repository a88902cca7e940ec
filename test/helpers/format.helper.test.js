import { formatDuration, formatSpeed } from '../../src/helpers/format.helper';

test('a speed rounds to the nearest whole number', () => {
  expect(formatSpeed({ ballSpeedMps: 25.25, saturated: false }, 'kmh')).toBe('91 km/h');
});

test('a saturated speed rounds down', () => {
  expect(formatSpeed({ ballSpeedMps: 25.25, saturated: true }, 'kmh')).toBe('≥ 90 km/h');
});

test.each([
  [45, '45 s'],
  [59.7, '1 min'],
  [3590, '1 h 0 min'],
  [7500, '2 h 5 min'],
])('%d seconds read "%s"', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});
