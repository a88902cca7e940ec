import { whip } from '../../dev/motion/strokes';
import { HOUR_MS } from '../../src/domain/progress/dates';
import { launchApp, wait } from '../support/app';
import {
  find,
  startCapture,
  startFreeHitting,
  startSession,
  storedCount,
  storedValue,
  swing,
  tap,
  whips,
} from '../support/player';
import { openOwnWorkout, repsBlock } from '../support/workouts';

const FAULTS = [
  [{ stalled: 'gyroscope' }, 'The motion sensor has stopped'],
  [{ stalled: 'accelerometer' }, 'The motion sensor has stopped'],
  [{ rateHz: 5 }, 'The motion sensor is very slow'],
];

describe.each(FAULTS)('with %j', (fault, message) => {
  test('Free Hitting pauses and says why', async () => {
    const phone = await startFreeHitting();

    phone.sensors.configure(fault);
    await wait(3000);

    expect(find(message)).toBeVisible();
    expect(find('Resume')).toBeVisible();
  });

  test('no swing is counted', async () => {
    const phone = await startFreeHitting();

    phone.sensors.configure(fault);
    await swing(phone, whips(3));

    expect(storedCount(phone, 'swings')).toBe(0);
  });

  test('the demo workout is not spent', async () => {
    const phone = await openOwnWorkout([repsBlock('forehand', 2)]);

    phone.sensors.configure(fault);
    await tap('Start');
    await wait(20_000);

    expect(storedValue(phone, 'allowance').workoutsLeft).toBe(1);
  });

  test('a capture gives up and says why', async () => {
    const phone = await launchApp();

    phone.sensors.configure(fault);
    await startCapture();

    expect(find(message)).toBeVisible();
  });
});

test('a session goes on once its sensor works again', async () => {
  const phone = await startFreeHitting();
  phone.sensors.configure({ stalled: 'gyroscope' });
  await wait(3000);

  phone.sensors.configure({ stalled: null });
  await startSession('Resume');
  await swing(phone, whip());

  expect(find('1 swing')).toBeVisible();
});

describe.each(['gyroscope', 'accelerometer'])('from the %s', (sensor) => {
  async function swingsAfterSpoiling(count, change) {
    const phone = await startFreeHitting();
    let left = count;
    phone.sensors.spoilReadings((reading, from) =>
      from === sensor && left-- > 0 ? { ...reading, ...change(reading) } : reading,
    );
    await swing(phone, whips(2));
    return phone.sqlite.query('SELECT stroke FROM swings');
  }

  test.each([
    ['a NaN', () => ({ x: NaN })],
    ['an absurd value', () => ({ y: 1e30 })],
    ['a missing timestamp', () => ({ tMs: NaN })],
    ['a timestamp from the future', ({ tMs }) => ({ tMs: tMs + 1e9 })],
    ['a timestamp from the past', () => ({ tMs: 0 })],
  ])('%s is dropped, and the strokes after it count', async (_, change) => {
    expect(await swingsAfterSpoiling(1, change)).toEqual([
      { stroke: 'forehand' },
      { stroke: 'forehand' },
    ]);
  });
});

test.each([HOUR_MS, -HOUR_MS])(
  'after the sensors’ clock jumps by %i ms, strokes count at their true time',
  async (jumpMs) => {
    const phone = await startFreeHitting();

    phone.sensors.spoilReadings((reading) => ({ ...reading, tMs: reading.tMs + jumpMs }));
    await swing(phone, whip());

    const [{ at }] = phone.sqlite.query('SELECT at FROM swings');
    expect(Math.abs(Date.now() - at)).toBeLessThan(4000);
  },
);
