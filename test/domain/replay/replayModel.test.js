import { volley, whip } from '../../../dev/motion/strokes';
import { openingAnglesOf } from '../../../src/domain/replay/openingAngles';
import { shaftOf } from '../../../src/domain/replay/orientation';
import { poseAtTime } from '../../../src/domain/replay/replayModel';
import { modelOf } from '../../support/replays';

const sideOfContact = ({ contactPoint, stance }) => Math.sign(contactPoint.x - stance.x);

test('the racket’s head travels toward the net at the peak', () => {
  const model = modelOf(whip());
  const [before, after] = [-30, 30].map((ms) =>
    shaftOf(poseAtTime(model, model.contact.tMs + ms).orientation),
  );

  expect(after.sub(before).setY(0).normalize().z).toBeCloseTo(-1, 1);
});

// A left-hander's forehand turns the way that a right-hander's backhand does.
test.each([
  ['right', 'forehand', 'forehand', 1],
  ['right', 'backhand', 'backhand', -1],
  ['left', 'forehand', 'backhand', -1],
  ['left', 'backhand', 'forehand', 1],
])('a %s-hander’s %s is met on the proper side', (hand, stroke, shape, side) => {
  expect(sideOfContact(modelOf(whip(shape), { hand, stroke }))).toBe(side);
});

test('a volley is shown on the side that it was played on', () => {
  expect(
    [0, 1].map((index) => sideOfContact(modelOf(volley(index), { stroke: 'volley' }))),
  ).toEqual([1, -1]);
});

test('a tennis serve is met overhead', () => {
  expect(modelOf(whip('serve'), { stroke: 'serve' }).contactPoint.y).toBeGreaterThan(2.4);
});

test.each(['padel', 'pickleball'])('a %s serve is met below the waist', (sport) => {
  expect(modelOf(whip('underarm'), { sport, stroke: 'serve' }).contactPoint.y).toBeLessThan(1);
});

test('a serve opens further round to the side than a forehand, where its arc shows', () => {
  const serve = openingAnglesOf(modelOf(whip('serve'), { stroke: 'serve' }));
  expect(serve.azimuth).toBeGreaterThan(openingAnglesOf(modelOf(whip())).azimuth);
});
