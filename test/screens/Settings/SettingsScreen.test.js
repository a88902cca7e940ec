import { fireEvent } from '@testing-library/react-native';
import { whip } from '../../../dev/motion/strokes';
import { PRODUCT_IDS } from '../../../src/domain/access/entitlement';
import { launchApp, NO_DEMO } from '../../support/app';
import { fillDisk, find, openTab, practise, storedValue, tap, type } from '../../support/player';

async function openSettings(options) {
  const phone = await launchApp(options);
  await openTab('Settings');
  return phone;
}

test('Pro can set a goal of any number', async () => {
  await openSettings({ store: 'active' });
  await tap('Your own number');
  type('Swings', ' 125 ');
  await tap('Save');

  await openTab('Home');
  expect(find('Today: 0 of 125 swings')).toBeVisible();
});

test('a higher sensitivity makes a slower swing a hit', async () => {
  const phone = await openSettings();
  fireEvent(find('Sensitivity'), 'valueChange', 130);
  await openTab('Home');

  await practise(phone, whip('forehand', 13), 'Free Hitting');

  expect(phone.sounds.hits()).toHaveLength(1);
});

test.each(['Your own number', 'Sensitivity', 'Hit sounds', 'Speak each speed'])(
  'after the demo, "%s" opens the paywall',
  async (row) => {
    await openSettings({ demo: NO_DEMO });
    await tap(row);
    expect(find('Start free trial')).toBeVisible();
  },
);

test('a restored subscription shows its plan', async () => {
  const phone = await openSettings();
  phone.billing.setMode('trial');
  await tap('Restore purchases');
  expect(find('Yearly plan, in its free trial')).toBeVisible();
});

test('a subscriber can reach their plan in Google Play', async () => {
  const phone = await openSettings({ store: 'active' });
  await tap('Manage in Google Play');
  expect(phone.seen.links).toEqual([PRODUCT_IDS.yearly]);
});

test('a setting that cannot be saved says so', async () => {
  const phone = await openSettings();
  fillDisk(phone);
  await tap('mph');
  expect(find('Couldn’t save your settings yet. Your phone’s storage is full.')).toBeOnTheScreen();
});

test('tapping the preset that stands in for a locked goal does not erase that goal', async () => {
  const phone = await launchApp({ demo: NO_DEMO, settings: { goalSwings: 75 } });
  await openTab('Settings');

  await tap('40');

  expect(storedValue(phone, 'settings').goalSwings).toBe(75);
});

test('the vibration can be switched off', async () => {
  const phone = await launchApp();
  await openTab('Settings');
  await tap('Vibrate on each hit');
  await openTab('Home');

  await practise(phone, whip(), 'Free Hitting');

  expect(phone.seen.vibrations).toBe(0);
});
