import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import App from '../../App';
import { range } from '../../src/domain/math';
import { MINUTE_MS } from '../../src/domain/progress/dates';
import { launchPro, setUpPhone, wait } from '../support/app';
import { openTab, startFreeHitting, startSession, swing, tap, whips } from '../support/player';
import { advanceTime } from '../support/time';

const SESSIONS = [
  ['Home', 'Free Hitting', 'Stop', 'Done'],
  ['Home', 'Rally', 'Pause', 'Resume', 'Stop', 'Done'],
  ['Home', 'Shot Analysis', 'Record a stroke', 'Cancel', 'Back'],
  ['Workouts', 'Loosen Up', 'Start', 'Skip', 'End', 'Done'],
];

async function heldBy(phone) {
  // Long enough for the query cache to drop what no screen shows.
  await act(() => advanceTime(10 * MINUTE_MS));
  await wait(1000);
  return {
    sensorListeners: phone.sensors.listenerCount(),
    audioPools: phone.sounds.openPoolCount(),
    wakeLock: phone.seen.isAwake,
    timers: jest.getTimerCount(),
  };
}

test('50 sessions leave no sensor listener, timer, audio player or wake lock', async () => {
  const phone = await launchPro();
  await openTab('Workouts');
  await openTab('Home');
  const before = await heldBy(phone);

  for (const index of range(50)) {
    const [tab, ...taps] = SESSIONS[index % SESSIONS.length];
    await openTab(tab);
    for (const name of taps) await tap(name);
  }
  expect(await heldBy(phone)).toEqual(before);
});

test('a session keeps the screen awake', async () => {
  expect((await startFreeHitting()).seen.isAwake).toBe(true);
});

async function rendersForThreeWhips(rateHz) {
  const phone = await setUpPhone();
  phone.sensors.configure({ rateHz });
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={phone.services} />
    </Profiler>,
  );
  await wait(800);
  await startSession('Free Hitting');
  await wait(500);
  onRender.mockClear();

  await swing(phone, whips(3));
  return onRender.mock.calls.length;
}

test.each([50, 416])(
  'at %i Hz the app renders once for each swing, and never for a sample',
  async (rateHz) => {
    expect(await rendersForThreeWhips(rateHz)).toBe(3);
  },
);
