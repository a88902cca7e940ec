import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openDatabase } from '../../src/database/connection';
import { saveWorkout } from '../../src/database/workouts.sql';
import { launchPro, openApp, setUpPhone, wait } from './app';
import { openTab, startSession, tap, type } from './player';

export const repsBlock = (stroke, target, restSec = 0) => ({
  id: stroke,
  stroke,
  effort: 'match',
  type: 'reps',
  target,
  restSec,
});

export const timedBlock = (stroke, target, restSec = 0) => ({
  ...repsBlock(stroke, target, restSec),
  type: 'timed',
});

/** Launches with these tennis workouts saved. */
export async function openWorkoutsTab(workouts, options) {
  const phone = await setUpPhone(options);
  const database = await openDatabase(phone.sqlite);
  await database.write(async (db) => {
    for (const workout of workouts) await saveWorkout(db, { sport: 'tennis', ...workout });
  });
  await openApp(phone);
  await openTab('Workouts');
  return phone;
}

/** Launches with a saved workout called "Mine", and opens it. */
export async function openOwnWorkout(blocks, options) {
  const phone = await openWorkoutsTab([{ id: 'mine', name: 'Mine', blocks }], options);
  await tap('Mine');
  return phone;
}

export async function startOwnWorkout(blocks, options) {
  const phone = await openOwnWorkout(blocks, options);
  await startSession('Start');
  return phone;
}

export async function openBuilder() {
  const phone = await launchPro();
  await openTab('Workouts');
  await tap('New workout');
  return phone;
}

export async function addBlock(stroke, reps, restSec) {
  await tap('Add block');
  await tap(stroke);
  type('Target (reps)', reps);
  type('Rest (seconds)', restSec);
  await tap('Done');
}

/** Drags the block at a position, counted from 1, down by so many rows. */
export async function dragBlock(position, rows) {
  const translationY = rows * 76 * Dimensions.get('window').fontScale;
  act(() =>
    fireGestureHandler(getByGestureTestId(`drag-${position}`), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { translationY },
      { state: State.END, translationY },
    ]),
  );
  await wait(500);
}
