import { MathUtils, Quaternion, Vector3 } from 'three';
import { holdStill, samplesOf } from '../../../dev/motion/motion';
import { READY_UP, whip } from '../../../dev/motion/strokes';
import { shaftOf, trackOrientation, UP } from '../../../src/domain/replay/orientation';
import { unclip } from '../../../src/domain/replay/unclip';

const degreesBetween = (a, b) => MathUtils.radToDeg(a.angleTo(b));

function endOf(samples) {
  return trackOrientation(samples, READY_UP)(samples.at(-1).tMs);
}

// A synthetic stroke turns about all three axes and ends exactly where it began.
const READY = new Quaternion().setFromUnitVectors(new Vector3(1, 0, 0), UP);

describe.each(['forehand', 'backhand', 'serve'])('a %s at 100 Hz', (shape) => {
  const samples = samplesOf(whip(shape));

  test('ends within 1° of its true orientation', () => {
    expect(degreesBetween(endOf(samples), READY)).toBeLessThan(1);
  });

  test('clipped at 70% of its peak, has under half the error once the lost turn is estimated', () => {
    const rangeRadS = 0.7 * Math.max(...samples.flatMap(({ x, y, z }) => [x, y, z].map(Math.abs)));
    const clipped = samplesOf(whip(shape), { rangeRadS });

    expect(degreesBetween(endOf(unclip(clipped, rangeRadS)), READY)).toBeLessThan(
      degreesBetween(endOf(clipped), READY) / 2,
    );
  });
});

test('gravity in the still pose gives "up"', () => {
  const orientationAt = trackOrientation(samplesOf(holdStill(100)), { x: 0, y: 0.98, z: 0 });
  expect(degreesBetween(shaftOf(orientationAt(50)), UP)).toBeCloseTo(0);
});
