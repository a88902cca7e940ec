import { addBreadcrumb, setContext, setUser } from '@sentry/react-native';
import { createCrashReports } from '../../src/services/crashReports.service';
import { openApp, setUpPhone, wait } from '../support/app';
import { openTab, recordReplay, tap, type } from '../support/player';
import { expectWarnings } from '../support/warnings';

const TYPED_NAME = 'Secret lob';

// On any other engine than the phone's, Sentry would swap in a Promise of its own.
global.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker() {} };

let sent;
beforeEach(() => {
  sent = [];
  global.fetch = async (_url, { body }) => {
    sent.push(String(body));
    return { status: 200, headers: new Map() };
  };
});

async function launchWithSentry({ dsn = 'http://key@localhost/1', ...options } = {}) {
  const phone = await setUpPhone(options);
  phone.services.crashReports = createCrashReports({ dsn });
  await openApp(phone);

  return phone;
}

async function crash(phone) {
  expectWarnings(/Broken string/);
  phone.services.crashReports.report(new Error('Broken string'));
  await wait(1000);
  return sent.join();
}

test('a build with no DSN sends nothing', async () => {
  expect(await crash(await launchWithSentry({ dsn: null }))).toBe('');
});

test('a report holds the error and the screens before it, but no name that the player typed', async () => {
  const phone = await launchWithSentry();
  await recordReplay(phone);
  await tap('Rename');
  type('Name', TYPED_NAME);
  await tap('Save');
  addBreadcrumb({ category: 'touch', message: `Touch event within element: ${TYPED_NAME}` });

  const report = await crash(phone);

  expect(report).toMatch(/Broken string.*ReplayViewer/);
  expect(report).not.toContain(TYPED_NAME);
});

test('a report holds no user id and no device name', async () => {
  const phone = await launchWithSentry();
  setUser({ id: 'install-42' });
  setContext('device', { name: 'Phone of a player', model: 'Pixel' });

  const report = await crash(phone);

  expect(report).toContain('Pixel');
  expect(report).not.toMatch(/install-42|Phone of a player/);
});

test('the switch in Settings stops reports', async () => {
  const phone = await launchWithSentry();
  await openTab('Settings');
  await tap('Send crash reports');

  expect(await crash(phone)).toBe('');
});
