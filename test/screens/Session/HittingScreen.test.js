import { holdStill, inSequence } from '../../../dev/motion/motion';
import { flick, slowPush, whip } from '../../../dev/motion/strokes';
import { launchApp, lockPhone, unlockPhone, wait } from '../../support/app';
import {
  find,
  practise,
  startFreeHitting,
  startSession,
  storedCount,
  storedValue,
  swing,
  tap,
  whips,
} from '../../support/player';

test('nothing counts or sounds during the countdown', async () => {
  const phone = await launchApp();
  await tap('Free Hitting');

  await swing(phone, whip());

  expect(find('0 swings')).toBeVisible();
  expect(phone.sounds.hits()).toEqual([]);
});

test('each hit vibrates, and a push does not', async () => {
  const phone = await startFreeHitting();
  await swing(phone, inSequence(whips(2), holdStill(2000), slowPush()));
  expect(phone.seen.vibrations).toBe(2);
});

test('a Rally counts whips in silence', async () => {
  const phone = await launchApp();
  await practise(phone, whips(3));

  expect(find('Today: 3 of 20 swings')).toBeVisible();
  expect(phone.sounds.hits()).toEqual([]);
});

test('a swing is saved with the stroke that was picked when it peaked', async () => {
  const phone = await startFreeHitting();
  phone.sensors.play(flick(8, 400));
  await wait(900);

  await tap('Serve');
  await swing(phone, inSequence(holdStill(1000), whip('serve')));

  expect(phone.sqlite.query('SELECT stroke FROM swings')).toEqual([
    { stroke: 'forehand' },
    { stroke: 'serve' },
  ]);
});

test('speeds follow the units in Settings', async () => {
  const phone = await startFreeHitting({ settings: { units: 'mph' } });
  await swing(phone, flick(20, 400));
  expect(find('Racket speed: 25 mph')).toBeVisible();
});

test('a spoken speed says "at least" when the sensor saturated', async () => {
  const phone = await startFreeHitting({ settings: { speakSpeed: true } });
  await swing(phone, flick(50, 300));
  expect(phone.speech.started).toEqual(['At least ninety-three']);
});

test('the goal chimes once, on the swing that meets it', async () => {
  const phone = await startFreeHitting({ settings: { goalSwings: 2 } });
  await swing(phone, whips(4));
  expect(phone.sounds.tones().filter((tone) => tone === 'chime')).toHaveLength(1);
});

test('a swing that beats the all-time record is celebrated', async () => {
  const phone = await launchApp();
  await practise(phone, whip('forehand', 20));
  await startSession('Free Hitting');

  await swing(phone, whip('forehand', 20.1));

  expect(find('New record!')).toBeVisible();
});

test('each sport has its own record', async () => {
  const phone = await launchApp();
  await practise(phone, flick(50, 300));
  await tap('Padel');
  await practise(phone, whip());

  expect(find('Record 35 km/h')).toBeVisible();
  await tap('Tennis');
  expect(find('Record ≥ 93 km/h')).toBeVisible();
});

describe('stopping', () => {
  test('the summary has the swings, hit rate, best and average', async () => {
    const phone = await startFreeHitting();
    await swing(phone, inSequence(flick(20, 400), holdStill(3000), flick(10, 400)));

    await tap('Stop');

    for (const figure of ['Swings: 2', 'Hit rate: 50%', 'Best: 53 km/h', 'Average: 40 km/h']) {
      expect(find(figure)).toBeVisible();
    }
  });

  test('Stop counts a slow stroke that was still waiting', async () => {
    const phone = await startFreeHitting();
    phone.sensors.play(flick(8, 400));
    await wait(900);

    await tap('Stop');

    expect(find('Swings: 1')).toBeVisible();
  });

  test('"Keep going" carries on the same session', async () => {
    const phone = await startFreeHitting();
    await swing(phone, whip());
    await tap('Stop');

    await startSession('Keep going');
    await swing(phone, whip());

    expect(phone.sqlite.query('SELECT swingCount FROM sessions')).toEqual([{ swingCount: 2 }]);
  });

  test('a session with no swings is dropped', async () => {
    const phone = await launchApp();
    await practise(phone, holdStill(1000));
    expect(storedCount(phone, 'sessions')).toBe(0);
  });

  test('ten hits in ten offer the next level, and taking it changes the setting', async () => {
    const phone = await startFreeHitting({ store: 'active' });
    await swing(phone, whips(10));
    await tap('Stop');

    await tap('Switch to Club');

    expect(storedValue(phone, 'settings').level).toBe('club');
  });
});

describe('locking the phone', () => {
  test('pauses the session, which waits to be resumed', async () => {
    const phone = await startFreeHitting();
    await lockPhone(phone);
    await unlockPhone(phone);

    await swing(phone, whip());

    expect(find('Paused')).toBeVisible();
    expect(find('0 swings')).toBeVisible();
  });

  test('does not count as practice', async () => {
    const phone = await startFreeHitting();
    await swing(phone, whip());
    await lockPhone(phone);
    await wait(30_000);
    await unlockPhone(phone);
    await tap('Stop');

    expect(phone.sqlite.query('SELECT practiceSec FROM days')[0].practiceSec).toBeLessThan(6);
  });
});

test.each([
  [{ isStalled: true }, 'The motion sensor has stopped'],
  [{ rateHz: 5 }, 'The motion sensor is very slow'],
])('a sensor with %j gets "%s"', async (fault, message) => {
  const phone = await startFreeHitting();
  phone.sensors.configure(fault);
  await wait(3000);
  expect(find(message)).toBeVisible();
});
