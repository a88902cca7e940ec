import { readdirSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import {
  closeApp,
  launchApp,
  launchPro,
  NO_DEMO,
  restartApp,
  TODAY,
  wait,
} from '../../support/app';
import { damagedIn, pickBackup, RELEASED_BACKUP, saveFile, sqliteOn } from '../../support/backup';
import { launchWithHistory, swingOn } from '../../support/history';
import {
  fillDisk,
  find,
  openTab,
  recordReplay,
  storedCount,
  storedValue,
  tap,
} from '../../support/player';

const launchWithOneSwing = (options) => launchWithHistory([swingOn(TODAY)], options);

const TABLES = [
  'sessions',
  'swings',
  'practice',
  'days',
  'dayStrokes',
  'replays',
  'replaySamples',
  'workouts',
  'workoutBlocks',
  'sounds',
];

const everythingOn = (phone) => ({
  tables: TABLES.map((table) => phone.sqlite.query(`SELECT * FROM ${table}`)),
  settings: storedValue(phone, 'settings'),
  sounds: [...phone.microphone.files].map(([uri, bytes]) => [uri, [...bytes]]),
});

async function restore(phone, bytes) {
  await pickBackup(phone, bytes);
  await tap('Replace');
  await wait(800);
}

test('a backup restored on a fresh install holds all that the first phone did', async () => {
  const first = await launchApp({ settings: { crashReports: true } });
  await restore(first, RELEASED_BACKUP);
  await recordReplay(first);
  await tap('Back');
  const backup = await saveFile(first, 'Save a backup');
  await closeApp();

  const second = await launchApp({ saved: {} });
  await restore(second, backup);

  expect(everythingOn(second).sounds).toHaveLength(1);
  expect(everythingOn(second)).toEqual(everythingOn(first));
});

test.each(readdirSync('test/fixtures/backups'))('the released backup %s restores', async (name) => {
  await restore(
    await launchApp({ at: '2027-03-11 12:00' }),
    readFileSync(`test/fixtures/backups/${name}`),
  );

  expect(find('Today: 4 of 30 swings')).toBeVisible();
});

test('restore first says what the file holds and what it replaces', async () => {
  await pickBackup(await launchWithOneSwing(), RELEASED_BACKUP);

  expect(
    find(
      /holds 7 swings, 3 sessions, 2 replays, 1 own workout, 1 own sound.*this phone: 1 swing, 1 session/,
    ),
  ).toBeVisible();
});

test('saying no changes nothing, and leaves no file behind', async () => {
  const phone = await launchWithOneSwing();
  await pickBackup(phone, RELEASED_BACKUP);

  await tap('Cancel');

  expect(storedCount(phone, 'swings')).toBe(1);
  expect([...phone.sqlite.files.keys()]).toEqual(['thwock.db']);
});

test('a Pro player’s backup grants no Pro and gives no demo back', async () => {
  const backup = await saveFile(await launchPro(), 'Save a backup');
  await closeApp();

  await restore(await launchApp({ demo: NO_DEMO, store: 'offline' }), backup);

  expect(find('0 swings · 0 workouts · 0 replays')).toBeVisible();
});

test('a restore does not switch crash reports back on', async () => {
  const phone = await launchApp({ settings: { crashReports: false } });

  await restore(phone, RELEASED_BACKUP);

  expect(phone.seen.sendsReports).toBe(false);
});

const changed = (change) => change(Buffer.from(RELEASED_BACKUP));

test.each([
  ['is empty', new Uint8Array()],
  ['isn’t a Thwock backup', Buffer.from('Date,Time,Sport')],
  ['isn’t a Thwock backup', changed((bytes) => bytes.fill(0, 68, 72))],
  ['is cut off', RELEASED_BACKUP.subarray(0, 50)],
  ['is cut off', RELEASED_BACKUP.subarray(0, -4096)],
  ['is from a newer Thwock', changed((bytes) => bytes.fill(99, 63, 64))],
  ['is damaged', changed((bytes) => bytes.fill(0, 4 * 4096, 5 * 4096))],
  ['is over 500 MB', { length: 500_000_001 }],
])('a file that %s is refused in those words, and changes nothing', async (cause, bytes) => {
  const phone = await launchWithOneSwing();

  await pickBackup(phone, bytes);

  expect(find(new RegExp(cause))).toBeVisible();
  await restartApp(phone);
  expect(find('Today: 1 of 20 swings')).toBeVisible();
});

test('a backup is refused for damage in a part that only a replay would read', async () => {
  const phone = await launchWithOneSwing();
  const sqlite = await sqliteOn(await saveFile(phone, 'Save a backup'));

  await pickBackup(phone, damagedIn(sqlite, 'replaySamples'));

  expect(find(/is damaged/)).toBeVisible();
});

test('a backup is refused if a sound’s name leads out of its folder', async () => {
  const sqlite = await sqliteOn(RELEASED_BACKUP);
  sqlite.query(`UPDATE backupSounds SET fileName = '../SQLite/thwock.db'`);

  await pickBackup(await launchApp(), sqlite.exportFile());

  expect(find(/is damaged/)).toBeVisible();
});

test('a restore leaves no log of the old database for the new one to read', async () => {
  const phone = await launchWithOneSwing();
  phone.dataFiles.append('thwock.db-wal', 'pages of the old database');

  await restore(phone, RELEASED_BACKUP);

  expect(phone.dataFiles.exists('thwock.db-wal')).toBe(false);
});

test('a backup on a full disk says so, and saves no part of a file', async () => {
  const phone = await launchWithOneSwing();
  await openTab('Settings');
  fillDisk(phone);

  await tap('Save a backup');

  expect(find('Couldn’t save the file. Your phone’s storage is full.')).toBeVisible();
  expect(phone.pickers.folder.size).toBe(0);
});

describe('exported swings', () => {
  async function exportedRows(options) {
    const session = { kind: 'workout', workout: { id: 'mine', name: '=1+1' } };
    const phone = await launchWithHistory([swingOn(TODAY, { session, pathDeg: -12.4 })], options);
    return Papa.parse(String(await saveFile(phone, 'Export swings')), {
      header: true,
      skipEmptyLines: true,
    }).data;
  }

  test('have their measures', async () => {
    expect(await exportedRows()).toMatchObject([
      {
        Date: TODAY,
        Time: '12:00:00',
        Stroke: 'Forehand',
        'Ball speed (km/h)': '53',
        'Path (degrees up)': '-12',
      },
    ]);
  });

  test('are all there, though they are read a thousand at a time', async () => {
    const phone = await launchWithOneSwing();
    for (let doublings = 0; doublings < 11; doublings += 1) {
      phone.sqlite.query('INSERT INTO swings SELECT * FROM swings');
    }

    const lines = String(await saveFile(phone, 'Export swings'))
      .trim()
      .split('\r\n');

    expect(lines).toHaveLength(1 + 2048);
  });

  test('keep a name that looks like a formula as text', async () => {
    expect(await exportedRows()).toMatchObject([{ Workout: "'=1+1" }]);
  });

  test('have no speeds while those are locked', async () => {
    const [row] = await exportedRows({ demo: NO_DEMO });

    expect(Object.keys(row).join()).not.toMatch(/speed/i);
  });
});
