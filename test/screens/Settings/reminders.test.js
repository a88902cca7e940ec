import { act, screen } from '@testing-library/react-native';
import { addDays, MINUTE_MS } from '../../../src/domain/progress/dates';
import {
  closeApp,
  comeBackAt,
  launchApp,
  lockPhone,
  restartApp,
  TODAY,
  wait,
} from '../../support/app';
import { find, openTab, practise, startSession, swing, tap, whips } from '../../support/player';

const launchWithReminder = (at) => launchApp({ at, settings: { reminderOn: true, goalSwings: 2 } });

async function deliveredBy(phone, localTime) {
  await closeApp();
  jest.setSystemTime(new Date(localTime));
  return phone.reminders.delivered();
}

async function moveTimeTo(phone, time) {
  phone.timePicker.answer = time;
  await openTab('Settings');
  await tap('Reminder time');
}

test('a goal met at 17:59, with the session still open, skips today and not tomorrow', async () => {
  const phone = await launchWithReminder(`${TODAY} 17:59`);
  await startSession('Rally');
  await swing(phone, whips(2));

  jest.setSystemTime(new Date('2027-03-11 23:00'));

  expect(phone.reminders.delivered()).toEqual(['2027-03-11 18:00']);
});

test('an app left closed for three days reminds once each day', async () => {
  const phone = await launchWithReminder();
  expect(await deliveredBy(phone, '2027-03-12 23:00')).toEqual([
    '2027-03-10 18:00',
    '2027-03-11 18:00',
    '2027-03-12 18:00',
  ]);
});

test('moving the time later after it fired sends no second one', async () => {
  const phone = await launchWithReminder();
  await comeBackAt(phone, `${TODAY} 18:30`);
  await restartApp(phone);

  await moveTimeTo(phone, '21:00');

  expect(await deliveredBy(phone, '2027-03-11 23:00')).toEqual([
    '2027-03-10 18:00',
    '2027-03-11 21:00',
  ]);
});

test('moving the time before it fired moves today’s reminder', async () => {
  const phone = await launchWithReminder();
  await moveTimeTo(phone, '21:00');
  expect(await deliveredBy(phone, `${TODAY} 23:00`)).toEqual([`${TODAY} 21:00`]);
});

test('raising a met goal before the time brings the reminder back', async () => {
  const phone = await launchWithReminder();
  await practise(phone, whips(2));
  await openTab('Settings');
  await tap('20');

  expect(await deliveredBy(phone, `${TODAY} 23:00`)).toEqual([`${TODAY} 18:00`]);
});

test('opening the app does not lose a reminder that Android is delivering late', async () => {
  const phone = await launchWithReminder();
  phone.reminders.system.lateMs = 40 * MINUTE_MS;
  await comeBackAt(phone, `${TODAY} 18:10`);

  expect(await deliveredBy(phone, `${TODAY} 23:00`)).toEqual([`${TODAY} 18:40`]);
});

test('meeting the goal stops a reminder that is late', async () => {
  const phone = await launchWithReminder();
  phone.reminders.system.lateMs = 40 * MINUTE_MS;
  await comeBackAt(phone, `${TODAY} 18:10`);
  await practise(phone, whips(2));

  expect(await deliveredBy(phone, `${TODAY} 23:00`)).toEqual([]);
});

test.each([
  ['Europe/Madrid', '2027-03-28'],
  ['America/Los_Angeles', '2027-11-07'],
])('in %s it stays at 18:00 when the clocks change on %s', async (zone, date) => {
  global.setTimeZone(zone);
  const dates = [-1, 0, 1].map((days) => addDays(date, days));
  const phone = await launchWithReminder(`${dates[0]} 10:00`);
  await comeBackAt(phone, `${date} 10:00`);

  expect(await deliveredBy(phone, `${dates[2]} 23:00`)).toEqual(
    dates.map((each) => `${each} 18:00`),
  );
});

test('a reminder that came an hour early as the clocks went back is not sent again', async () => {
  const phone = await launchWithReminder('2027-10-30 10:00');
  await comeBackAt(phone, '2027-10-31 17:30');

  expect(await deliveredBy(phone, '2027-10-31 23:00')).toEqual([
    '2027-10-30 18:00',
    '2027-10-31 17:00',
  ]);
});

test('switching the reminder off cancels it', async () => {
  const phone = await launchWithReminder();
  await openTab('Settings');
  await tap('Daily reminder');
  expect(await deliveredBy(phone, `${TODAY} 23:00`)).toEqual([]);
});

test('a denied permission leaves the switch off, and offers the phone’s settings', async () => {
  const phone = await launchApp();
  phone.reminders.system.isPermitted = false;
  await openTab('Settings');

  await tap('Daily reminder');
  await tap('Open phone settings');

  expect(screen.getByRole('switch', { name: /Daily reminder/ })).not.toBeChecked();
  expect(phone.seen.links).toEqual(['app settings']);
});

test('a permission taken away later is noticed on resume', async () => {
  const phone = await launchWithReminder();
  await openTab('Settings');
  phone.reminders.system.isPermitted = false;

  await comeBackAt(phone, `${TODAY} 11:00`);

  expect(screen.getByRole('switch', { name: /Daily reminder/ })).not.toBeChecked();
  expect(find('Your reminder is off')).toBeVisible();
});

test('a tap on the reminder opens Home', async () => {
  const phone = await launchWithReminder();
  await openTab('Workouts');
  await tap('Four-week plan');
  await lockPhone(phone);

  act(() => phone.reminders.tap());
  await wait(500);

  expect(find('Free Hitting')).toBeVisible();
});

test('moving the time before a late reminder has come moves that reminder', async () => {
  const phone = await launchWithReminder();
  phone.reminders.system.lateMs = 40 * MINUTE_MS;
  await comeBackAt(phone, `${TODAY} 18:10`);

  await moveTimeTo(phone, '20:00');

  expect(await deliveredBy(phone, `${TODAY} 23:00`)).toEqual([`${TODAY} 20:40`]);
});

describe('a lost permission', () => {
  async function losePermission() {
    const phone = await launchWithReminder();
    phone.reminders.system.isPermitted = false;
    await comeBackAt(phone, `${TODAY} 11:00`);
    return phone;
  }

  test('is still told on Home after a restart', async () => {
    await restartApp(await losePermission());

    expect(find('Your reminder is off')).toBeVisible();
  });

  test('is not told again once the player has answered', async () => {
    const phone = await losePermission();

    await tap('Not now');
    await restartApp(phone);

    expect(screen.queryByText('Your reminder is off')).toBeNull();
  });
});

test('a phone with a 12-hour clock gets its times that way', async () => {
  await launchApp({ uses24Hours: false });

  await openTab('Settings');

  expect(find('Around 6:00 pm')).toBeVisible();
});
