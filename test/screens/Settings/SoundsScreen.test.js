import { screen } from '@testing-library/react-native';
import { whip } from '../../../dev/motion/strokes';
import { MAX_TAKE_MS } from '../../../src/domain/sound/onset';
import { comeBackAt, launchPro, NO_DEMO, TODAY, wait } from '../../support/app';
import { find, openTab, practise, storedValue, tap, type } from '../../support/player';
import { expectWarnings } from '../../support/warnings';

async function openSounds(room) {
  const phone = await launchPro();
  Object.assign(phone.microphone.room, room);
  await openTab('Settings');
  await tap('Hit sounds');
  return phone;
}

async function recordTake() {
  await tap('Record your own');
  await tap('Record');
  await wait(MAX_TAKE_MS);
}

async function hitOnce(phone, motion = whip()) {
  await tap('Back');
  await openTab('Home');
  await practise(phone, motion, 'Free Hitting');
  return phone.sounds.played.at(-1);
}

test('a chosen sound is previewed, and then plays for hits', async () => {
  const phone = await openSounds();
  await tap('Wooden racket');
  await hitOnce(phone);
  expect(phone.sounds.hits()).toEqual(['wood-medium', 'wood-medium']);
});

test('with dynamic hits, a hard swing plays the hard sample', async () => {
  const phone = await openSounds();
  await tap('Dynamic hits');
  expect(await hitOnce(phone, whip('forehand', 28))).toMatchObject({ id: 'tennis-hard' });
});

test('an own sound plays from the documents folder, past its 600 ms of silence', async () => {
  const phone = await openSounds({ clapAtMs: 600 });
  await recordTake();
  await tap('Keep');

  expect(await hitOnce(phone)).toMatchObject({ uri: 'file:///documents/take-1.m4a', onsetMs: 600 });
});

test('a take can be heard before it is kept', async () => {
  const phone = await openSounds();
  await recordTake();
  await tap('Listen');
  expect(phone.sounds.played).toMatchObject([{ uri: 'file:///cache/take-1.m4a' }]);
});

test('a take that is not kept leaves no file', async () => {
  const phone = await openSounds();
  await recordTake();
  await tap('Close');
  await tap('Discard');
  expect(phone.microphone.files.size).toBe(0);
});

test('closing the sheet in the middle of a take leaves no file', async () => {
  const phone = await openSounds({ clapAtMs: 100 });
  await tap('Record your own');
  await tap('Record');
  await tap('Close');
  expect(phone.microphone.files.size).toBe(0);
});

test('deleting the chosen sound removes its file and goes back to the sport’s', async () => {
  const phone = await openSounds();
  await recordTake();
  await tap('Keep');

  await tap('Delete My sound');
  await tap('Delete');

  expect(phone.microphone.files.size).toBe(0);
  expect(screen.getByRole('radio', { name: /Match my sport/ })).toBeChecked();
});

test('a recording that fails says so', async () => {
  expectWarnings(/stop failed/);
  await openSounds({ isBroken: true });
  await recordTake();
  expect(find('The recording failed')).toBeVisible();
});

test.each([
  [{ isPermitted: false }, 'The microphone is off for Thwock'],
  [{ clapAtMs: null }, 'That take was silent'],
])('a microphone with %j gets "%s"', async (room, message) => {
  await openSounds(room);
  await recordTake();
  expect(find(message)).toBeVisible();
});

test('with Shuffle on, no sound shows as chosen', async () => {
  await openSounds();

  await tap('Shuffle');

  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
});

test('the recorder counts down', async () => {
  await openSounds();
  await tap('Record your own');
  await tap('Record');

  await wait(1000);

  expect(find('2 s left')).toBeVisible();
});

test('Redo keeps the name that was typed', async () => {
  await openSounds();
  await recordTake();
  type('Name', 'Saucepan');

  await tap('Redo');
  await wait(MAX_TAKE_MS);

  expect(find('Name')).toHaveDisplayValue('Saucepan');
});

test('a sound can be renamed, and heads the list', async () => {
  await openSounds();
  await recordTake();
  await tap('Keep');

  await tap('Rename My sound');
  type('Name', 'Saucepan');
  await tap('Save');

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent('Saucepan');
});

test('the screen locks when Pro lapses, and the choice is kept', async () => {
  const phone = await launchPro({ demo: NO_DEMO, settings: { soundId: 'wood' } });
  await openTab('Settings');
  await tap('Hit sounds');

  phone.billing.setMode('expired');
  await comeBackAt(phone, `${TODAY} 11:00`);

  expect(screen.queryByText('Arcade')).toBeNull();
  expect(storedValue(phone, 'settings').soundId).toBe('wood');
});
