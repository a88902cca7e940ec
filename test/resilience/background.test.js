import { screen } from '@testing-library/react-native';
import { whip } from '../../dev/motion/strokes';
import { comeBackAt, launchApp, lockPhone, TODAY, unlockPhone } from '../support/app';
import { find, openTab, recordReplay, startFreeHitting, swing, tap } from '../support/player';
import { repsBlock, startOwnWorkout } from '../support/workouts';

test.each([
  ['Home', [], 'Free Hitting'],
  ['Home', ['Free Hitting'], 'Resume'],
  ['Home', ['Rally', 'Stop'], 'Keep going'],
  ['Home', ['Shot Analysis', 'Record a stroke'], 'Record a stroke'],
  ['Home', ['Left in your demo'], 'Start free trial'],
  ['Workouts', ['Loosen Up'], 'Start'],
  ['Workouts', ['Loosen Up', 'Start'], 'Resume'],
  ['Workouts', ['New workout', 'Add block'], 'Target (reps)'],
  ['Replays', [], 'Starred'],
  ['Stats', [], 'Swings: 0'],
  ['Settings', ['Hit sounds', 'Record your own', 'Record'], 'That take was silent'],
])(
  '%s, then %j, goes quiet in the background and comes back to "%s"',
  async (tab, taps, expected) => {
    const phone = await launchApp();
    await openTab(tab);
    for (const name of taps) await tap(name);

    await lockPhone(phone);
    expect(phone.sensors.listenerCount()).toBe(0);
    expect(phone.seen.isAwake).toBe(false);

    await unlockPhone(phone);
    expect(find(expected)).toBeVisible();
  },
);

test.each([
  ['the demo', () => startFreeHitting({ demo: { swingsLeft: 1 } })],
  ['a workout', () => startOwnWorkout([repsBlock('forehand', 1)])],
])('the summary at the end of %s lets go of the sensor in the background', async (_, start) => {
  const phone = await start();
  await swing(phone, whip());
  await lockPhone(phone);
  expect(phone.sensors.listenerCount()).toBe(0);
});

test('the viewer comes back with its controls as they were', async () => {
  const phone = await launchApp();
  await recordReplay(phone);
  await tap('Above');

  await comeBackAt(phone, `${TODAY} 11:00`);

  expect(screen.getByRole('radio', { name: 'Above' })).toBeChecked();
});
