import { launchApp, openApp, setUpPhone } from '../support/app';
import { find, storedCount, tap } from '../support/player';
import { expectWarnings } from '../support/warnings';

test('a database that will not open is reported, and left as it is', async () => {
  expectWarnings(/not a database/);
  const phone = await launchApp({ databaseFile: new Uint8Array(4096).fill(7) });

  expect(find('Your saved data is damaged')).toBeVisible();
  expect(phone.seen.reported).toEqual(['file is not a database']);
  expect(() => storedCount(phone, 'swings')).toThrow('file is not a database');
});

test('settings that could not be read are not replaced, and a second try opens them', async () => {
  const phone = await setUpPhone({ settings: { goalSwings: 40 } });
  expectWarnings(/disk I\/O error/);
  jest.spyOn(phone.storage, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
  await openApp(phone);

  await tap('Try again');

  expect(find('Today: 0 of 40 swings')).toBeVisible();
});

test('a crash while drawing is reported, and the player can start again', async () => {
  const phone = await launchApp();
  const fault = new Error('The sensor service died');
  jest.spyOn(phone.gyroscope, 'rangeRadS').mockImplementation(() => {
    throw fault;
  });
  expectWarnings(/sensor service died/);

  await tap('Rally');
  await tap('Start again');

  expect(phone.seen.reported).toEqual([fault.message]);
  expect(find('Today: 0 of 20 swings')).toBeVisible();
});
