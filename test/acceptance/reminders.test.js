import { comeBackAt, launchApp, TODAY } from '../support/app';
import { openTab, practise, tap, whips } from '../support/player';

async function launchWithReminder() {
  const phone = await launchApp();
  await openTab('Settings');
  await tap('10');
  await tap('Daily reminder');
  await openTab('Home');
  return phone;
}

test('check 7: a goal met before 18:00 brings no notification that day', async () => {
  const phone = await launchWithReminder();

  await practise(phone, whips(10));
  await comeBackAt(phone, `${TODAY} 23:58`);

  expect(phone.reminders.delivered()).toEqual([]);
});

test('check 8: a goal unmet at 18:00 brings exactly one notification', async () => {
  const phone = await launchWithReminder();

  await practise(phone, whips(9));
  await comeBackAt(phone, `${TODAY} 18:05`);
  await comeBackAt(phone, `${TODAY} 23:58`);

  expect(phone.reminders.delivered()).toEqual([`${TODAY} 18:00`]);
});
