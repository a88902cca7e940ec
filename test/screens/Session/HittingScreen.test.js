import { act, screen } from '@testing-library/react-native';
import { holdStill, inSequence } from '../../../dev/motion/motion';
import { flick } from '../../../dev/motion/moves';
import { slowPush, whip } from '../../../dev/motion/strokes';
import { MINUTE_MS } from '../../../src/domain/progress/dates';
import { launchApp, lockPhone, TODAY, unlockPhone, wait } from '../../support/app';
import { launchWithHistory, swingOn } from '../../support/history';
import {
  find,
  practise,
  pushAndLook,
  startFreeHitting,
  startSession,
  storedCount,
  storedValue,
  swing,
  tap,
  whips,
} from '../../support/player';
import { advanceTime } from '../../support/time';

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

  await swing(phone, whip('forehand', 21));

  expect(find('New record!')).toBeVisible();
});

test('a slower swing leaves the record standing for the next one', async () => {
  const phone = await launchWithHistory([swingOn(TODAY, { peakAngVel: 25 })]);
  await startSession('Free Hitting');

  await swing(phone, whip('forehand', 18));
  await swing(phone, whip('forehand', 22));

  expect(phone.speech.started).toEqual([]);
});

test('a record that does not raise the number on show passes without a word', async () => {
  const phone = await launchApp();
  await practise(phone, flick(19.7, 400));
  await startSession('Free Hitting');

  await swing(phone, flick(19.9, 400));

  expect(find('Thwock!')).toBeVisible();
});

test('a stroke’s own record is called, though a serve has been faster', async () => {
  const phone = await launchWithHistory([
    swingOn(TODAY),
    swingOn(TODAY, { stroke: 'serve', peakAngVel: 30 }),
  ]);
  await startSession('Free Hitting');

  await swing(phone, whip());

  expect(phone.speech.started).toEqual(['Forehand record! Fifty-nine.']);
});

test('a volley’s record is not called', async () => {
  const phone = await launchWithHistory([swingOn(TODAY, { stroke: 'volley' })]);
  await startSession('Free Hitting');
  await tap('Volley');

  await swing(phone, whip());

  expect(phone.speech.started).toEqual([]);
});

test.each([
  [13.5, '36, need 43'],
  [15.95, '43, need 44'],
  [20, '53, hits from 43'],
])('after %d rad/s the gauge reads "%s"', async (peak, text) => {
  await swing(await startFreeHitting(), flick(peak, 400));

  expect(find(text)).toBeVisible();
});

test('spoken speeds can be switched on in the session', async () => {
  const phone = await startFreeHitting();

  await tap('Speak each speed');
  await swing(phone, whip());

  expect(phone.speech.started).toEqual(['Fifty-nine']);
});

test('pickleball has a paddle', async () => {
  await swing(await startFreeHitting({ settings: { sport: 'pickleball' } }), flick(20, 400));

  expect(find('Paddle speed: 23 km/h')).toBeVisible();
});

describe('stopping', () => {
  test('the summary has the swings, the hits and a row for the stroke', async () => {
    const phone = await startFreeHitting();
    await swing(phone, inSequence(flick(20, 400), holdStill(3000), flick(10, 400)));

    await tap('Stop');

    for (const figure of [
      'Swings: 2',
      '1 of 2 at hit speed',
      'Forehand: swings 2, average 40, best 53, change –',
    ]) {
      expect(find(figure)).toBeVisible();
    }
  });

  test('Stop counts a slow stroke that was still waiting', async () => {
    const phone = await startFreeHitting();
    await pushAndLook(phone);

    await tap('Stop');

    expect(find('Swing: 1')).toBeVisible();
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
  ['Pause', 'Paused.'],
  ['Stop', 'Stopped.'],
])('%s is heard', async (control, words) => {
  const phone = await startFreeHitting();

  await tap(control);

  expect(phone.speech.started).toEqual([words]);
});

describe('a forgotten session', () => {
  async function swingAndWalkAway(awayMs) {
    const phone = await startFreeHitting();
    phone.sensors.configure({ rateHz: 50 });
    await swing(phone, whip());
    await act(() => advanceTime(awayMs));
    return phone;
  }

  test.each([
    [115_000, false],
    [120_000, true],
  ])('is paused %i ms later: %s', async (awayMs, isPaused) => {
    await swingAndWalkAway(awayMs);

    expect(screen.queryByText('No swings for two minutes') !== null).toBe(isPaused);
  });

  test('counts half a minute of the gap as practice', async () => {
    const phone = await swingAndWalkAway(10 * MINUTE_MS);

    expect(phone.sqlite.query('SELECT round(practiceSec) AS seconds FROM days')).toEqual([
      { seconds: 32 },
    ]);
  });
});
