import { holdStill, inSequence, onArm, repeated } from '../../../dev/motion/motion';
import { flick } from '../../../dev/motion/moves';
import { swingsOf } from '../../support/detection';

test('a knock is no swing', async () => {
  expect(await swingsOf(flick(40, 45), { rateHz: 416 })).toEqual([]);
});

test('a knock in the follow-through does not raise the speed', async () => {
  const knocked = inSequence(flick(20, 300), holdStill(100), flick(34, 45));

  expect(await swingsOf(knocked, { rateHz: 416 })).toMatchObject([
    { peakAngVel: expect.closeTo(20, 1) },
  ]);
});

test.each([
  [18, 19],
  [17, 28],
])('humps of %i and %i rad/s are one stroke, at the faster speed', async (first, second) => {
  expect(await swingsOf(inSequence(flick(first, 220), flick(second, 220)))).toMatchObject([
    { peakAngVel: second },
  ]);
});

test('two swings a second all count', async () => {
  expect(await swingsOf(repeated(10, 500, () => flick(18, 300)))).toHaveLength(10);
});

test('a rally that never slows to 2 rad/s still counts each stroke', async () => {
  const { durationMs, at } = repeated(6, 1200, () => flick(14, 500));

  expect(
    await swingsOf(onArm({ durationMs, turnAt: (tMs) => ({ ...at(tMs).turn, y: 4.5 }) })),
  ).toHaveLength(6);
});
