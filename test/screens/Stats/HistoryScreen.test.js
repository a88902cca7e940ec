import { screen } from '@testing-library/react-native';
import { NO_DEMO, restartApp, TODAY } from '../../support/app';
import { openStats, swingOn, swingsOn } from '../../support/history';
import { find, openTab, tap } from '../../support/player';

const session = { id: 'today', kind: 'free' };

async function openTodaysSession(options) {
  const phone = await openStats(
    [...swingsOn('2027-03-09', [17]), ...swingsOn(TODAY, [14, 30], { session })],
    options,
  );
  await tap('Session history');
  await tap('Free Hitting');
  return phone;
}

async function remove(name) {
  await tap(`Delete ${name}`);
  await tap('Delete');
}

test('a session has a row for each stroke, with the change since last time', async () => {
  await openTodaysSession();

  expect(find('Forehand: swings 2, average 59, best 80, change +14')).toBeVisible();
});

test('a session names its sport and the time taken', async () => {
  await openTodaysSession();

  expect(find('Tennis · 10 s')).toBeVisible();
});

test('without Pro a session opens, with no speeds', async () => {
  await openTodaysSession({ demo: NO_DEMO });

  expect(find('1 of 2 at hit speed')).toBeVisible();
  expect(screen.queryByText(/km\/h/)).toBeNull();
});

test('deleting a false swing takes its record with it', async () => {
  await openTodaysSession();

  await remove('swing 2');
  await tap('Back');
  await tap('Back');

  expect(find(/^Forehand .*best 45$/)).toBeVisible();
});

test('deleting a session empties the ring', async () => {
  await openTodaysSession();

  await remove('session');
  await tap('Back');
  await openTab('Home');

  expect(find('Today: 0 of 20 swings')).toBeVisible();
});

test('deleting gives no demo back', async () => {
  const phone = await openTodaysSession();

  await remove('session');
  await restartApp(phone);

  expect(find('8 swings · 1 workout · 5 replays')).toBeVisible();
});

test('a workout that was left early is marked so', async () => {
  await openStats([swingOn(TODAY, { session: { kind: 'workout' } })]);

  await tap('Session history');

  expect(find(/Not finished/)).toBeVisible();
});

test('deleting all of a day’s swings breaks the streak there', async () => {
  await openStats([swingOn('2027-03-08'), swingOn('2027-03-09', { session }), swingOn(TODAY)]);
  await tap('Session history');
  await tap('Free Hitting');

  await remove('session');
  await tap('Back');

  expect(find('Current streak: 1 day')).toBeVisible();
});
