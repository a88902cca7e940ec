import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { whip } from '../../../dev/motion/strokes';
import { openDatabase } from '../../../src/database/connection';
import { insertReplay } from '../../../src/database/replays.sql';
import { PAGE_SIZE } from '../../../src/database/sql';
import { range } from '../../../src/domain/math';
import { GROUNDSTROKES } from '../../../src/domain/sports';
import { openApp, setUpPhone, wait } from '../../support/app';
import { find, openTab, tap } from '../../support/player';
import { replayOf } from '../../support/replays';

async function openListOf(count) {
  const phone = await setUpPhone();
  const replay = replayOf(whip());
  const database = await openDatabase(phone.sqlite);
  for (const index of range(count)) {
    await database.write((db) =>
      insertReplay(db, {
        ...replay,
        stroke: GROUNDSTROKES[index % 2],
        id: `${index}`,
        name: `Replay ${index + 1}`,
      }),
    );
  }
  await openApp(phone);
  await openTab('Replays');
  return phone;
}

const namesShown = () => screen.queryAllByText(/^Replay \d/).map((text) => text.props.children);

test('the newest replay comes first', async () => {
  await openListOf(3);
  expect(namesShown()).toEqual(['Replay 3', 'Replay 2', 'Replay 1']);
});

test('the starred filter shows only starred replays', async () => {
  await openListOf(3);
  await tap('Star Replay 2');
  await tap('Starred');
  expect(namesShown()).toEqual(['Replay 2']);
});

test('the stroke filter shows only that stroke', async () => {
  await openListOf(3);

  await tap('Forehand');

  expect(namesShown()).toEqual(['Replay 3', 'Replay 1']);
});

test('the empty list leads to a capture', async () => {
  await openListOf(0);

  await tap('Record one now');

  expect(find('Record a stroke')).toBeVisible();
});

test('the list reads no blobs', async () => {
  const phone = await openListOf(3);
  expect(phone.sqlite.statements.join()).not.toContain('replaySamples');
});

test('the end of the list loads the next page', async () => {
  await openListOf(PAGE_SIZE + 5);
  const list = () => screen.UNSAFE_getByType(FlatList);
  expect(list().props.data).toHaveLength(PAGE_SIZE);

  fireEvent(list(), 'endReached');
  await wait(500);

  expect(list().props.data).toHaveLength(PAGE_SIZE + 5);
});
