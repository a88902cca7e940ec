import { screen } from '@testing-library/react-native';
import { Vector3 } from 'three';
import { slowPush, whip } from '../../../dev/motion/strokes';
import { openDatabase } from '../../../src/database/connection';
import { insertReplay, updateReplay } from '../../../src/database/replays.sql';
import { openApp, setUpPhone } from '../../support/app';
import { find, openTab, tap } from '../../support/player';
import { replayOf } from '../../support/replays';
import { sceneOnShow } from '../../support/viewer';

async function openComparePicker() {
  const phone = await setUpPhone();
  const database = await openDatabase(phone.sqlite);
  const replays = [
    replayOf(slowPush(), { name: 'Old starred', starred: true, pathDeg: 4, faceDeg: 3 }),
    replayOf(whip(), { name: 'Old plain' }),
    replayOf(whip(), { name: 'Old padel', sport: 'padel' }),
    replayOf(whip(), { name: 'Old volley', stroke: 'volley' }),
    replayOf(whip(), { name: 'Today’s', pathDeg: 20, faceDeg: -5 }),
  ].map((replay, index) => ({ starred: false, ...replay, id: replay.name, createdAt: index }));
  for (const replay of replays) {
    await database.write((db) => insertReplay(db, replay).then(() => updateReplay(db, replay)));
  }

  await openApp(phone);
  await openTab('Replays');
  await tap('Today’s');
  await tap('Compare');
}

test('the choice is of the same sport and stroke, starred first', async () => {
  await openComparePicker();

  expect(screen.getAllByText(/^Old /).map((text) => text.props.children)).toEqual([
    'Old starred',
    'Old plain',
  ]);
});

test('the table has then, now and the change', async () => {
  await openComparePicker();

  await tap('Old starred');

  expect(find('Ball, km/h: then 24, now 59, change +35')).toBeVisible();
  expect(find('Face: then 3° open, now 5° closed, change −8°')).toBeVisible();
});

test('the two rackets meet the ball at the same place and time', async () => {
  await openComparePicker();
  await tap('Old starred');
  const { model, root, placeAt } = sceneOnShow();

  const ball = placeAt('ball', model.contact.tMs);

  const otherStrings = root.getObjectByName('other racket').localToWorld(new Vector3(0, 0.45, 0));
  expect(otherStrings.distanceTo(ball)).toBeLessThan(0.01);
});
