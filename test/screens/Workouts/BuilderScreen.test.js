import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { whip } from '../../../dev/motion/strokes';
import { launchApp, launchPro, NO_DEMO } from '../../support/app';
import { fillDisk, find, openTab, pressBack, swing, tap, type } from '../../support/player';
import {
  addBlock,
  openBuilder,
  openOwnWorkout,
  repsBlock,
  startOwnWorkout,
} from '../../support/workouts';

test('an empty workout gets an error for its name and for its blocks', async () => {
  await openBuilder();
  await tap('Save');

  expect(find('Enter a name.')).toBeVisible();
  expect(find('Add at least one block.')).toBeVisible();
});

test.each([
  ['Reps', 'Target (reps)', '201', '1 to 200'],
  ['Timed', 'Target (seconds)', '9', '10 to 600'],
  ['Reps', 'Rest (seconds)', '301', '0 to 300'],
])('%s: "%s" of %s gets its limits', async (blockType, field, text, limits) => {
  await openBuilder();
  await tap('Add block');
  await tap(blockType);
  type(field, text);

  await tap('Done');

  expect(find(`Enter a whole number from ${limits}.`)).toBeVisible();
});

test('the total adds up the work and the rests between blocks', async () => {
  await openBuilder();
  await addBlock('Forehand', '10', '20');
  await addBlock('Serve', '5', '60');
  expect(find('2 blocks: 1:20 min')).toBeVisible();
});

test('a block’s sheet does not open behind the keyboard', async () => {
  await openBuilder();
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await tap('Add block');
  expect(dismiss).toHaveBeenCalled();
});

test('TalkBack cannot reach the screen behind a sheet', async () => {
  await openBuilder();
  await tap('Add block');
  expect(screen.queryByText('Save')).toBeNull();
});

test('TalkBack can move a block', async () => {
  await openBuilder();
  await addBlock('Forehand', '10', '0');
  await addBlock('Serve', '5', '0');

  fireEvent(find('2. Serve, 5 reps'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(find('1. Serve, 5 reps')).toBeVisible();
});

test('a workout with 30 blocks takes no more', async () => {
  await openOwnWorkout(Array(30).fill(repsBlock('dink', 5)));
  await tap('Edit');

  expect(find('A workout holds up to 30 blocks.')).toBeVisible();
  expect(screen.queryByText('Add block')).toBeNull();
});

test('leaving with unsaved changes asks first, and staying keeps them', async () => {
  await openBuilder();
  type('Name', 'Half done');

  await pressBack();
  await tap('Keep editing');

  expect(find('Name')).toHaveDisplayValue('Half done');
});

test('a failed save says so, and keeps the workout in the builder', async () => {
  const phone = await openOwnWorkout([repsBlock('dink', 5)]);
  await tap('Copy');
  fillDisk(phone);

  await tap('Save');

  expect(find('Couldn’t save that change. Your phone’s storage is full.')).toBeOnTheScreen();
  expect(find('Name')).toHaveDisplayValue('Mine copy');
});

test('a save that works ends the message of one that failed', async () => {
  const phone = await openOwnWorkout([repsBlock('dink', 5)]);
  await tap('Copy');
  fillDisk(phone);
  await tap('Save');

  phone.disk.setFull(false);
  await tap('Save');

  expect(screen.queryByText(/Couldn’t save/)).toBeNull();
});

test('a built-in workout can be copied', async () => {
  await launchPro();
  await openTab('Workouts');
  await tap('Serve Day');
  await tap('Copy');
  await tap('Save');

  expect(find('Serve Day copy')).toBeVisible();
  expect(find('Forehands, serves, volleys')).toBeVisible();
});

test('editing replaces the workout', async () => {
  const phone = await openOwnWorkout([repsBlock('dink', 5), repsBlock('serve', 5)]);
  await tap('Edit');
  await tap('Remove block 1');
  await tap('Save');

  expect(phone.sqlite.query('SELECT workoutId, stroke FROM workoutBlocks')).toEqual([
    { workoutId: 'mine', stroke: 'serve' },
  ]);
});

test('deleting a workout leaves its past sessions', async () => {
  const phone = await startOwnWorkout([repsBlock('forehand', 1)]);
  await swing(phone, whip());
  await tap('Done');
  await tap('Mine');
  await tap('Delete Mine');
  await tap('Delete');

  await openTab('Stats');
  expect(find('Workout: 1')).toBeVisible();
  await tap('Session history');
  expect(find('Mine')).toBeVisible();
});

test('after the demo, "New workout" opens the paywall', async () => {
  await launchApp({ demo: NO_DEMO });
  await openTab('Workouts');
  await tap('New workout');
  expect(find('Build your own workouts')).toBeVisible();
});

test('a duplicate follows its block, with its effort', async () => {
  await openBuilder();
  await tap('Add block');
  await tap('Flat out');
  await tap('Done');
  await addBlock('Volley', '5', '0');

  await tap('Duplicate block 1');

  expect(screen.getAllByText(/^\d\. /).map((text) => text.props.children)).toEqual([
    '1. Forehand, flat out',
    '2. Forehand, flat out',
    '3. Volley',
  ]);
});

test('closing a block’s sheet asks before it drops what was typed', async () => {
  await openBuilder();
  await tap('Add block');
  type('Target (reps)', '42');

  await tap('Close');
  await tap('Keep editing');

  expect(find('Target (reps)')).toHaveDisplayValue('42');
});

test('choosing the sport that is already chosen is no change', async () => {
  await openBuilder();

  await tap('Tennis');
  await tap('Back');

  expect(find('With the coach')).toBeVisible();
});
