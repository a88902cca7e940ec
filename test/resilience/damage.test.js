import { DEMO } from '../../src/domain/access/allowance';
import { createFakeDisk } from '../fakes/disk.fake';
import { createFakeSqlite } from '../fakes/sqlite.fake';
import { launchApp, restartApp, TODAY, wait } from '../support/app';
import { damagedIn, RELEASED_BACKUP } from '../support/backup';
import { addHistory, swingOn } from '../support/history';
import {
  find,
  openTab,
  practise,
  startSession,
  storedValue,
  swing,
  tap,
  whips,
} from '../support/player';
import { expectWarnings } from '../support/warnings';

async function launchDamagedIn(table) {
  const sqlite = createFakeSqlite(createFakeDisk());
  await addHistory(sqlite, [swingOn(TODAY)]);
  const databaseFile = damagedIn(sqlite, table);

  expectWarnings(/malformed/);
  return launchApp({ databaseFile, demo: DEMO, settings: { crashReports: true } });
}

async function runIntoDamage() {
  const phone = await launchDamagedIn('swings');
  await startSession('Free Hitting');
  await swing(phone, whips(2));
  return phone;
}

test('damage that a swing would meet is found before the demo is spent', async () => {
  const phone = await runIntoDamage();

  expect(find('Your saved data is damaged')).toBeVisible();
  expect(storedValue(phone, 'allowance').swingsLeft).toBe(10);
});

test('damage is reported once', async () => {
  expect((await launchDamagedIn('days')).seen.reported).toHaveLength(1);
});

test('damaged data is not saved as a backup, which could never be restored', async () => {
  const phone = await launchDamagedIn('replaySamples');
  await openTab('Settings');

  await tap('Save a backup');

  expect(find('Your saved data is damaged')).toBeVisible();
  expect(phone.pickers.folder.size).toBe(0);
});

describe('starting afresh', () => {
  async function startAfresh() {
    const phone = await runIntoDamage();
    await tap('Start afresh');
    await tap('Start afresh');
    await wait(800);
    return phone;
  }

  test('saves swings again', async () => {
    await practise(await startAfresh(), whips(2));

    expect(find('Today: 2 of 20 swings')).toBeVisible();
  });

  test('keeps the damaged file aside', async () => {
    expect((await startAfresh()).dataFiles.exists('damaged-2027-03-10.db')).toBe(true);
  });
});

test('a backup can be restored over the damage', async () => {
  const phone = await runIntoDamage();
  phone.pickers.file = RELEASED_BACKUP;

  await tap('Restore a backup');
  await tap('Replace');
  await wait(800);

  expect(find('Today: 3 of 30 swings')).toBeVisible();
});

test.each([
  ['unreadable', (items) => items.set('settings', '{"crashReports":fa')],
  ['wiped', (items) => items.delete('settings')],
])('settings that are %s do not switch crash reports back on', async (how, spoil) => {
  const phone = await launchApp({ settings: { crashReports: false } });
  if (how === 'unreadable') expectWarnings(/JSON/);

  spoil(phone.storage.items);
  await restartApp(phone);

  expect(phone.seen.sendsReports).toBe(false);
});

test('a new install sends crash reports, also after a restart', async () => {
  const phone = await launchApp({ saved: {} });

  await restartApp(phone);

  expect(phone.seen.sendsReports).toBe(true);
});
