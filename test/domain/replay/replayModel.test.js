import { min } from 'd3-array';
import * as fc from 'fast-check';
import { mirrored } from '../../../dev/motion/motion';
import { SHAPES } from '../../../dev/motion/shapes';
import { volley, whip } from '../../../dev/motion/strokes';
import { degreesOf, range } from '../../../src/domain/math';
import { poseAtTime } from '../../../src/domain/replay/replayModel';
import { modelOf } from '../../support/replays';

const handAt = (model, sinceContactMs) =>
  poseAtTime(model, model.contact.tMs + sinceContactMs).hand;

const travelOf = (model, withinMs) => handAt(model, withinMs).sub(handAt(model, -withinMs));

test('the hand travels toward the net at contact', () => {
  expect(travelOf(modelOf(whip()), 10).setY(0).normalize().z).toBeCloseTo(-1);
});

test.each([
  ['topspin', 1],
  ['slice', -1],
])('the hand of a %s rises through contact by the sign %i', (shape, sign) => {
  expect(sign * travelOf(modelOf(whip(shape)), 100).y).toBeGreaterThan(0.2);
});

test('a clipped stroke still brings the racket back to within 5° of where it began', () => {
  const { poses } = modelOf(whip(), { rangeRadS: 16 });

  expect(degreesOf(poses[0].orientation.angleTo(poses.at(-1).orientation))).toBeLessThan(5);
});

test.each([
  ['right', 'forehand', 1],
  ['right', 'backhand', -1],
  ['left', 'forehand', -1],
  ['left', 'backhand', 1],
])('a %s-hander’s %s is met on the proper side', (hand, stroke, side) => {
  const grip = hand === 'left' ? mirrored : undefined;

  expect(Math.sign(modelOf(whip(stroke), { hand, stroke, grip }).contactPoint.x)).toBe(side);
});

test('a volley is shown on the side that it was played on', () => {
  expect(
    [0, 1].map((index) => Math.sign(modelOf(volley(index), { stroke: 'volley' }).contactPoint.x)),
  ).toEqual([1, -1]);
});

test('the arm reaches the hand at every moment of any stroke', () => {
  const models = Object.keys(SHAPES).map((shape) => modelOf(whip(shape)));

  fc.assert(
    fc.property(fc.constantFrom(...models.keys()), fc.nat(2500), (index, tMs) => {
      const { hand, shoulder } = poseAtTime(models[index], tMs);

      expect(hand.distanceTo(shoulder)).toBeLessThan(0.75);
    }),
  );
});

describe('a serve', () => {
  const serveIn = (sport) =>
    modelOf(whip(sport === 'tennis' ? 'serve' : 'underarm'), { sport, stroke: 'serve' });

  test('in tennis is met overhead', () => {
    expect(serveIn('tennis').contactPoint.y).toBeGreaterThan(2.3);
  });

  test.each(['padel', 'pickleball'])('in %s is met below the waist', (sport) => {
    expect(serveIn(sport).contactPoint.y).toBeLessThan(1);
  });

  test('in tennis is tossed with the free hand', () => {
    const model = serveIn('tennis');

    expect(poseAtTime(model, model.contact.tMs - 500).freeHand.y).toBeGreaterThan(1.8);
  });

  test.each([
    ['tennis', 11.885],
    ['padel', 6.95],
    ['pickleball', 6.705],
  ])('in %s is hit with both feet behind the line', (sport, lineM) => {
    const model = serveIn(sport);
    const feet = range(model.contact.tMs / 10 + 1).flatMap(
      (step) => poseAtTime(model, 10 * step).feet,
    );

    expect(model.stance.z + min(feet, ({ z }) => z)).toBeGreaterThan(lineM + 0.2);
  });
});
