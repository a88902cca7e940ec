import { sampleSwing } from '../../../dev/sampleHistory';
import { testResultOf } from '../../../src/domain/workout/speedTest';

const forehands = (peaks, fields) =>
  peaks.map((peakAngVel) => sampleSwing({ at: 0, peakAngVel, isTest: true, ...fields }));

const resultOf = (...swings) => testResultOf(swings.flat(), 'forehand');

test('the result is the median of the test’s own swings', () => {
  expect(
    resultOf(forehands([5, 5], { isTest: false }), forehands([30, 10, 20, 22, 12])).headSpeedMps,
  ).toBeCloseTo(11);
});

test('swings on the other side are left out, and two are too few', () => {
  expect(
    resultOf(forehands([20, 20]), forehands([20, 20, 20], { measuredStroke: 'backhand' })),
  ).toBeNull();
});

test.each([
  [[20, 20, 20, 35, 35], false],
  [[20, 20, 35, 35, 35], true],
])('the median of %j is a lower bound: %s', (peaks, saturated) => {
  expect(resultOf(forehands(peaks)).saturated).toBe(saturated);
});
