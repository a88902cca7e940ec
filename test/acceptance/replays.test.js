import { launchApp, restartApp } from '../support/app';
import { find, openTab, recordReplay, tap, type } from '../support/player';

async function recordPadelReplay() {
  const phone = await launchApp();
  await tap('Padel');
  await recordReplay(phone);
  return phone;
}

test('check 6: a padel replay shows the glass court, and the ball comes off the glass', async () => {
  await recordPadelReplay();

  expect(find(/glass-walled padel court.*then comes off the glass/)).toBeVisible();
});

test('check 6: a new replay appears in the list', async () => {
  await recordPadelReplay();

  await tap('Back');
  await openTab('Replays');

  expect(find('Padel forehand')).toBeVisible();
});

test('check 6: a replay renamed "Lob test" keeps that name after a restart', async () => {
  const phone = await recordPadelReplay();
  await tap('Rename');
  type('Name', 'Lob test');
  await tap('Save');

  await restartApp(phone);
  await openTab('Replays');

  expect(find('Lob test')).toBeVisible();
});

test('check 12: a deleted replay leaves the list, and the counter stays as it was', async () => {
  await recordPadelReplay();

  await tap('Delete Padel forehand');
  await tap('Delete');

  expect(find('10 swings · 1 workout · 4 replays')).toBeVisible();
  await openTab('Replays');
  expect(find('No replays yet – record one from Home')).toBeVisible();
});
