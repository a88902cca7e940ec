import { createSensorJoin } from '../../../src/domain/motion/samples';

const reading = (tMs, x) => ({ tMs, x, y: 0, z: 0 });

test.each([
  [
    'ahead of',
    ['addAcceleration', 'addAcceleration', 'addTurn'],
    [reading(0, 10), reading(8, 18), reading(2, 1)],
  ],
  [
    'behind',
    ['addTurn', 'addAcceleration', 'addAcceleration'],
    [reading(2, 1), reading(0, 10), reading(8, 18)],
  ],
])(
  'with the accelerometer %s the gyroscope, a turn gets the acceleration of its own moment',
  (_, calls, readings) => {
    const samples = [];
    const join = createSensorJoin((sample) => samples.push(sample));

    calls.forEach((call, index) => join[call](readings[index]));

    expect(samples).toMatchObject([{ tMs: 2, turn: { x: 1 }, acceleration: { x: 12 } }]);
  },
);
