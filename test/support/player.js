import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { holdStill, inSequence, repeated } from '../../dev/motion/motion';
import { flick, raiseToRead } from '../../dev/motion/moves';
import { whip } from '../../dev/motion/strokes';
import { COUNTDOWN_SEC } from '../../src/constants/session.constants';
import { launchApp, wait } from './app';
import { expectWarnings } from './warnings';

/** The topmost element with this label or text. */
export const find = (name) =>
  screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1);

const isShielded = () =>
  screen.queryByTestId('tap-shield', { includeHiddenElements: true }) !== null;

/** A tap that is over in 200 ms and waits for nothing. Any shield takes it, as it would a finger's. */
export async function tapHastily(name) {
  const target = find(name);
  if (!isShielded()) fireEvent.press(target);
  await wait(200);
}

export async function tap(name) {
  fireEvent.press(find(name));
  await wait(500);
}

export async function doubleTap(name) {
  const element = find(name);
  // Both taps land before React has drawn the result of the first.
  act(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await wait(500);
}

export async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await wait(500);
}

export async function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait(500);
}

export const type = (label, text) => fireEvent.changeText(find(label), text);

/** Plays a motion, then holds still for as long as a slow stroke can take to count. */
export async function swing(phone, motion) {
  phone.sensors.play(motion);
  await wait(motion.durationMs + 2000);
}

export const whips = (count) => repeated(count, 2000, () => whip());

export async function startSession(mode) {
  await tap(mode);
  await wait(COUNTDOWN_SEC * 1000);
}

export async function startFreeHitting(options) {
  const phone = await launchApp(options);
  await startSession('Free Hitting');
  return phone;
}

/** A whole session, from Home and back. */
export async function practise(phone, motion, mode = 'Rally') {
  await startSession(mode);
  await swing(phone, motion);
  await tap('Stop');
  await tap('Done');
}

export async function startCapture() {
  await tap('Shot Analysis');
  await startSession('Record a stroke');
  await wait(500);
}

/** From Home to the viewer of a new replay. */
export async function recordReplay(phone, motion = whip()) {
  await startCapture();
  await swing(phone, inSequence(motion, holdStill(3500)));
}

export function fillDisk(phone) {
  expectWarnings(/disk is full/);
  phone.disk.setFull(true);
}

export const storedCount = (phone, table) =>
  phone.sqlite.query(`SELECT count(*) AS count FROM ${table}`)[0].count;

export const storedValue = (phone, key) => JSON.parse(phone.storage.items.get(key) ?? null);

/** A slow push that is still in doubt, with the phone then held up so that its controls answer. */
export async function pushAndLook(phone) {
  phone.sensors.play(inSequence(flick(8, 400), raiseToRead()));
  await wait(1400);
}
