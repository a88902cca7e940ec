import { act, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import App from '../../App';
import { DEMO } from '../../src/domain/access/allowance';
import { createPhone } from '../fakes/phone.fake';
import { loadSqlJs } from '../fakes/sqlite.fake';
import { advanceTime, freezeTimeAt } from './time';

const STEP_MS = 100;

// Jest's ScrollView has no native view behind it, and Reanimated listens to that for scrolling.
const nativeScrollView = Object.assign(new EventTarget(), { __nativeTag: 1 });
ScrollView.prototype.getScrollableNode.mockReturnValue(nativeScrollView);

export const TODAY = '2027-03-10';

export const NO_DEMO = { swingsLeft: 0, workoutsLeft: 0, replaysLeft: 0 };

/** Lets time pass in short steps, so that promises and renders keep up with the timers. */
export async function wait(ms) {
  for (let left = ms; left > 0; left -= STEP_MS) {
    await act(() => advanceTime(Math.min(left, STEP_MS)));
  }
}

export async function openApp(phone) {
  render(<App services={phone.services} />);
  await wait(800);
}

export async function closeApp() {
  screen.unmount();
  await wait(STEP_MS);
  // The app's timers die with it. Clearing them also rewinds Jest's clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

export async function restartApp(phone) {
  await closeApp();
  await openApp(phone);
}

/** A phone with Thwock installed, whose player has seen the grip guide. */
export async function setUpPhone({ at = `${TODAY} 10:00`, settings, demo, ...options } = {}) {
  await loadSqlJs();
  freezeTimeAt(at);
  const saved = {
    settings: { hasSeenGuide: true, crashReports: true, ...settings },
    ...(demo && { allowance: { ...DEMO, ...demo } }),
  };
  return createPhone({ saved, ...options });
}

export async function launchApp(options) {
  const phone = await setUpPhone(options);
  await openApp(phone);
  return phone;
}

export const launchPro = (options) => launchApp({ store: 'active', ...options });

export async function lockPhone(phone) {
  act(() => phone.appState.setActive(false));
  await wait(STEP_MS);
}

export async function unlockPhone(phone) {
  act(() => phone.appState.setActive(true));
  await wait(800);
}

/** Leaves the app in the background until `localTime`. */
export async function comeBackAt(phone, localTime) {
  await lockPhone(phone);
  jest.setSystemTime(new Date(localTime));
  await unlockPhone(phone);
}
