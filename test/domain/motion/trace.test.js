import { Quaternion } from 'three';
import { holdStill, samplesOf } from '../../../dev/motion/motion';
import { whip } from '../../../dev/motion/strokes';
import { degreesOf } from '../../../src/domain/math';
import { rotated, SHAFT } from '../../../src/domain/motion/rotation';
import { traceOf } from '../../../src/domain/motion/trace';
import { lengthOf, minus, riseDegOf } from '../../../src/domain/motion/vector';
import { samplesAround } from '../../support/detection';

const degreesBetween = (a, b) =>
  degreesOf(new Quaternion().copy(a).angleTo(new Quaternion().copy(b)));

// A synthetic stroke turns about all three axes, and ends exactly as and where it began.
function endsOf(shape, { clipsAt = Infinity, knownRange = clipsAt } = {}) {
  const samples = samplesAround(whip(shape), { rangeRadS: clipsAt });
  const trace = traceOf(samples, { peakMs: 1800, rangeRadS: knownRange });
  return [trace[0], trace.at(-1)];
}

const driftDegOf = ([first, last]) => degreesBetween(first.orientation, last.orientation);

describe.each(['forehand', 'backhand', 'serve'])('a %s at 100 Hz', (shape) => {
  test('ends within 1° of how it began', () => {
    expect(driftDegOf(endsOf(shape))).toBeLessThan(1);
  });

  test('ends within 20 cm of where it began', () => {
    const [first, last] = endsOf(shape);

    expect(lengthOf(minus(first.hand, last.hand))).toBeLessThan(0.2);
  });

  test('that clips has under half the error once the lost turn is estimated', () => {
    expect(driftDegOf(endsOf(shape, { clipsAt: 14 }))).toBeLessThan(
      driftDegOf(endsOf(shape, { clipsAt: 14, knownRange: Infinity })) / 2,
    );
  });
});

test.each([
  [1, 90],
  [-1, -90],
])('a still phone that feels %i g along its top edge points %i° above level', (y, riseDeg) => {
  const samples = samplesOf({ ...holdStill(500), startUp: { x: 0, y, z: 0 } });

  const [{ orientation }] = traceOf(samples, { peakMs: 250, rangeRadS: Infinity });

  expect(riseDegOf(rotated(SHAFT, orientation))).toBeCloseTo(riseDeg);
});
