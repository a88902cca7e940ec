import { screen } from '@testing-library/react-native';
import { whip } from '../../../dev/motion/strokes';
import { comeBackAt, launchApp, openApp, restartApp, setUpPhone } from '../../support/app';
import { launchWithHistory, swingOn, swingsOn } from '../../support/history';
import { find, openTab, practise, startSession, swing, tap, whips } from '../../support/player';

test('the chosen sport is still chosen after a restart', async () => {
  const phone = await launchApp();
  await tap('Pickleball');
  await restartApp(phone);
  expect(screen.getByRole('radio', { name: 'Pickleball' })).toBeChecked();
});

test.each(['gyroscope', 'accelerometer'])(
  'a phone with no %s says so, and its sessions are disabled',
  async (sensor) => {
    const phone = await setUpPhone();
    phone.sensors.configure({ missing: sensor });
    await openApp(phone);

    expect(find(`This device has no ${sensor}`)).toBeVisible();
    for (const mode of ['Free Hitting', 'Rally', 'Shot Analysis']) {
      expect(find(mode)).toBeDisabled();
    }
  },
);

test('the level picked in the first guide applies to the session that follows', async () => {
  const phone = await launchApp({ saved: {} });
  await tap('Free Hitting');
  await tap('Advanced');
  await startSession('Got it');

  await swing(phone, whip());

  expect(find('Silent. Whip it!')).toBeVisible();
});

test('the guide comes only before the first session', async () => {
  const phone = await launchApp({ saved: {} });
  await tap('Rally');
  await tap('Got it');
  await restartApp(phone);

  await tap('Rally');

  expect(find(/Take your grip/)).toBeVisible();
});

test('the week shows each day’s practice', async () => {
  await practise(await launchApp(), whips(2));

  expect(find('9 Mar 2027: no practice')).toBeVisible();
  expect(find('10 Mar 2027: 2 swings, goal 20')).toBeVisible();
});

test('a new goal applies from today, and past days keep theirs', async () => {
  const phone = await launchApp();
  await practise(phone, whip());
  await comeBackAt(phone, '2027-03-11 09:00');
  await practise(phone, whip());

  await openTab('Settings');
  await tap('40');

  expect(phone.sqlite.query('SELECT goal FROM days ORDER BY date')).toEqual([
    { goal: 20 },
    { goal: 40 },
  ]);
});

test('setting the clock back leaves a day’s goal as it was', async () => {
  const phone = await launchWithHistory(swingsOn('2027-03-09', Array(20).fill(20)), {
    settings: { goalSwings: 40 },
  });

  await comeBackAt(phone, '2027-03-09 22:00');

  expect(find('Goal reached')).toBeVisible();
  expect(phone.sqlite.query('SELECT goal FROM days')).toEqual([{ goal: 20 }]);
});

test('Home shows the streak', async () => {
  await launchWithHistory([swingOn('2027-03-08'), swingOn('2027-03-09')]);

  expect(find('2-day streak')).toBeVisible();
});
