import { inSequence, mirrored, onArm, turnedOver } from '../../../dev/motion/motion';
import { flick } from '../../../dev/motion/moves';
import { whip } from '../../../dev/motion/strokes';
import { swingsIn } from '../../../scripts/recordings/headlessSession';
import { scaled } from '../../../src/domain/motion/vector';
import { samplesAround, swingsOf } from '../../support/detection';

const SHAPE_NAMES = [
  ['forehand', 'forehand', 'flat'],
  ['backhand', 'backhand', 'flat'],
  ['topspin', 'forehand', 'topspin'],
  ['slice', 'backhand', 'slice'],
  ['serve', 'serve', null],
];

describe.each([
  ['a right-hander', (sample) => sample, 'right'],
  ['a left-hander', mirrored, 'left'],
  ['a player with the screen turned over', turnedOver, 'right'],
])('for %s', (_, grip, hand) => {
  test.each(SHAPE_NAMES)('the %s shape is a %s with the spin %s', async (shape, stroke, spin) => {
    const samples = samplesAround(whip(shape)).map(grip);

    expect(await swingsIn(samples, { settings: { hand } })).toMatchObject([{ stroke, spin }]);
  });
});

test('an overhead swing in padel is an overhead', async () => {
  expect(await swingsOf(whip('serve'), { sport: 'padel' })).toMatchObject([{ stroke: 'overhead' }]);
});

test('a picked stroke keeps its pick, beside what it measured as', async () => {
  expect(await swingsOf(whip('backhand'), { pick: 'forehand' })).toMatchObject([
    { stroke: 'forehand', measuredStroke: 'backhand' },
  ]);
});

test('a volley has no spin', async () => {
  expect(await swingsOf(whip('slice'), { pick: 'volley' })).toMatchObject([{ spin: null }]);
});

test('a level swing with the face tilted to the sky has no rise, and is open by that tilt', async () => {
  const startUp = { x: Math.cos(Math.PI / 9), y: 0, z: Math.sin(Math.PI / 9) };
  const { at, durationMs } = inSequence(flick(-5, 600), flick(20, 300), flick(-5, 600));
  const level = onArm({ durationMs, turnAt: (tMs) => scaled(startUp, at(tMs).turn.x) });

  const [{ pathDeg, faceDeg }] = await swingsOf({ ...level, startUp });

  expect(Math.abs(pathDeg)).toBeLessThan(3);
  expect(Math.abs(faceDeg - 20)).toBeLessThan(3);
});

test('contact is where the hand is fastest, though a later roll turns faster', async () => {
  const [arm, roll] = [flick(14, 400), flick(25, 160)];
  const turnAt = (tMs) => ({ x: arm.at(tMs).turn.x, y: roll.at(tMs - 300).turn.x, z: 0 });

  const [{ timing }] = await swingsOf(onArm({ durationMs: 500, turnAt }));

  expect(timing.peakMs).toBe(1380);
  expect(Math.abs(timing.contactMs - 1200)).toBeLessThanOrEqual(20);
});
