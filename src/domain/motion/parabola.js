import { cross, dot, plus, scaled, ZERO } from './vector';

const powersOf = (seconds) => ({ x: 1, y: seconds, z: seconds * seconds });

/** Three vectors, each times its part of `weights`, added up. */
const blend = (vectors, weights) =>
  plus(plus(scaled(vectors[0], weights.x), vectors[1], weights.y), vectors[2], weights.z);

/**
 * The parabola nearest to the points, `{ seconds, place, weight }`, by weighted least squares:
 * its place `at(seconds)`, and the way that it bends.
 */
export function fitParabola(points) {
  const powerSums = [ZERO, ZERO, ZERO];
  const placeSums = [ZERO, ZERO, ZERO];
  for (const { seconds, place, weight } of points) {
    const powers = powersOf(seconds);
    for (let power = 0; power < 3; power += 1) {
      const share = weight * seconds ** power;
      powerSums[power] = plus(powerSums[power], powers, share);
      placeSums[power] = plus(placeSums[power], place, share);
    }
  }

  // The inverse of a 3 × 3 matrix is the cross products of its rows, over its determinant.
  const [a, b, c] = powerSums;
  const determinant = dot(a, cross(b, c));
  const terms = [cross(b, c), cross(c, a), cross(a, b)].map((row) =>
    blend(placeSums, scaled(row, 1 / determinant)),
  );
  return { at: (seconds) => blend(terms, powersOf(seconds)), bend: terms[2] };
}
