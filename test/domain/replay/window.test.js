import { holdStill, inSequence, onArm, samplesOf } from '../../../dev/motion/motion';
import { flick } from '../../../dev/motion/moves';
import { windowAround } from '../../../src/domain/replay/window';

const windUp = (durationMs) => onArm({ durationMs, turnAt: () => ({ x: 0, y: 1.5, z: 0 }) });

test('the window starts with the stroke’s motion, not with an earlier fidget', () => {
  const samples = samplesOf(inSequence(windUp(300), holdStill(1700), windUp(500), flick(20, 400)));
  expect(windowAround(samples, 2700)).toEqual({ fromMs: 2000, toMs: 4500 });
});

test('the window slides to keep the finish after a long wind-up', () => {
  const samples = samplesOf(inSequence(windUp(4000), flick(20, 400)));
  expect(windowAround(samples, 4200)).toEqual({ fromMs: 2500, toMs: 5000 });
});
