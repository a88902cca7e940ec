import { fireEvent, screen } from '@testing-library/react-native';
import { holdStill, inSequence } from '../../dev/motion/motion';
import { flick, raiseToRead } from '../../dev/motion/moves';
import { whip } from '../../dev/motion/strokes';
import { wait } from '../support/app';
import { find, pressBack, startFreeHitting, tap, whips } from '../support/player';

const isStopped = () => screen.queryByText('Keep going') !== null;

async function startMoving() {
  const phone = await startFreeHitting();
  phone.sensors.play(flick(3, 4000));
  await wait(1500);
  return phone;
}

test('a touch during a swing does nothing', async () => {
  await startMoving();
  await tap('Stop');
  expect(isStopped()).toBe(false);
});

test('Back during a swing does nothing', async () => {
  await startMoving();
  await pressBack();
  expect(find('Stop')).toBeVisible();
});

test('Back on a still phone leads to the summary', async () => {
  await startFreeHitting();
  await pressBack();
  expect(isStopped()).toBe(true);
});

test.each([
  ['is joined by a second finger', 'touchStart', { touches: [{}, {}], timestamp: 20 }],
  ['rests', 'longPress', {}],
  ['slides about', 'touchMove', { timestamp: 900 }],
])('a touch that %s does nothing', async (_, eventName, nativeEvent) => {
  await startFreeHitting();
  fireEvent(find('Stop'), 'touchStart', { nativeEvent: { touches: [{}], timestamp: 0 } });
  fireEvent(find('Stop'), eventName, { nativeEvent });
  await tap('Stop');
  expect(isStopped()).toBe(false);
});

test('controls work when the sensor has gone silent in mid-swing', async () => {
  const phone = await startMoving();
  phone.sensors.configure({ stalled: 'gyroscope' });
  await wait(600);

  await tap('Stop');

  expect(isStopped()).toBe(true);
});

test('a summary that appears by itself is safe from a player who swings on', async () => {
  const phone = await startFreeHitting({ demo: { swingsLeft: 1 } });
  phone.sensors.play(whips(4));
  await wait(4300);

  await tap('Done');
  await pressBack();

  expect(find('Swing: 1')).toBeVisible();
});

test('Back on the summary goes Home', async () => {
  await startFreeHitting();
  await pressBack();
  await pressBack();
  expect(find('Shot Analysis')).toBeVisible();
});

test('TalkBack can stop a session while the phone moves', async () => {
  await startMoving();
  fireEvent(find('Stop'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await wait(100);
  expect(isStopped()).toBe(true);
});

test.each([
  ['in the ready pose for half a second', holdStill(500), false],
  ['in the ready pose for 1.6 s', holdStill(1600), true],
  ['held up to be read', inSequence(raiseToRead(), holdStill(400)), true],
])('after a stroke, a phone %s takes a touch: %s', async (_, pose, takesTouch) => {
  const phone = await startFreeHitting();
  const motion = inSequence(whip(), pose);
  phone.sensors.play(motion);
  await wait(motion.durationMs);

  await tap('Stop');

  expect(isStopped()).toBe(takesTouch);
});
