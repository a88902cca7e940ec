import { Box3, Vector3 } from 'three';
import { range } from '../../src/domain/math';
import { launchApp, restartApp } from '../support/app';
import { find, openTab, recordReplay, tap, type } from '../support/player';
import { sceneOnShow } from '../support/viewer';

async function recordPadelReplay() {
  const phone = await launchApp();
  await tap('Padel');
  await recordReplay(phone);
  return phone;
}

test('check 6: a padel replay shows a court of 10 by 20 m, walled with glass', async () => {
  await recordPadelReplay();

  const glass = new Box3().setFromObject(sceneOnShow().root.getObjectByName('glass'));

  expect(glass.getSize(new Vector3()).round().toArray()).toEqual([10, 3, 20]);
});

test('check 6: the ball reaches the far glass and comes back off it', async () => {
  await recordPadelReplay();
  const { model, placeAt } = sceneOnShow();

  const depths = range(model.durationMs / 10 + 1).map((step) => placeAt('ball', 10 * step).z);

  expect(Math.min(...depths)).toBeCloseTo(-10);
  expect(depths.at(-1)).toBeGreaterThan(-9.5);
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
