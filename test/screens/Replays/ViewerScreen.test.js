import { act, fireEvent, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { flick } from '../../../dev/motion/moves';
import { launchApp, NO_DEMO, wait } from '../../support/app';
import { find, openTab, recordReplay, storedCount, tap, type } from '../../support/player';
import { expectWarnings } from '../../support/warnings';

async function reopenFromList(name = 'Tennis forehand') {
  await tap('Back');
  await openTab('Replays');
  await tap(name);
}

test('a saturated stroke keeps its "≥" in the viewer and the list', async () => {
  await recordReplay(await launchApp(), flick(50, 300));
  expect(find('Ball (est.): ≥ 93 km/h')).toBeVisible();

  await tap('Back');
  await openTab('Replays');
  expect(find('Flat · ≥ 93 km/h 10 Mar 2027, 10:00')).toBeVisible();
});

test('the replay that ends the demo keeps its numbers only until it is closed', async () => {
  await recordReplay(await launchApp({ demo: { ...NO_DEMO, replaysLeft: 1 } }));
  expect(find('Ball (est.): 59 km/h')).toBeVisible();

  await reopenFromList();
  expect(find(/Your forehand on a tennis court/)).toBeVisible();
  expect(screen.queryByText(/km\/h/)).toBeNull();
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
])('the name "%s" gets "%s"', async (name, message) => {
  await recordReplay(await launchApp());
  await tap('Rename');
  type('Name', name);
  await tap('Save');
  expect(find(message)).toBeVisible();
});

test('a name that looks like SQL stays a name', async () => {
  await recordReplay(await launchApp());
  await tap('Rename');
  type('Name', "'); DROP TABLE replays; -- 球");
  await tap('Save');
  expect(screen.getByRole('header')).toHaveTextContent("'); DROP TABLE replays; -- 球");
});

test('the speed button steps through 1×, 0.5× and 0.25×', async () => {
  await recordReplay(await launchApp());
  await tap('Speed 1×');
  await tap('Speed 0.5×');
  expect(find('Speed 0.25×')).toBeVisible();
});

test('cancelling a delete keeps the replay', async () => {
  const phone = await launchApp();
  await recordReplay(phone);
  await tap('Delete Tennis forehand');
  await tap('Cancel');
  expect(storedCount(phone, 'replays')).toBe(1);
});

async function openDamagedReplay() {
  const phone = await launchApp();
  await recordReplay(phone);
  phone.sqlite.query("UPDATE replaySamples SET samples = x'0100ff'");

  await reopenFromList();
  return phone;
}

test('a damaged replay says so', async () => {
  await openDamagedReplay();
  expect(find('This replay is damaged')).toBeVisible();
});

test('a damaged replay can be deleted with its blob', async () => {
  const phone = await openDamagedReplay();

  await tap('Delete Tennis forehand');
  await tap('Delete');
  expect(storedCount(phone, 'replaySamples')).toBe(0);
});

test('where GL fails, the numbers and the curve still show', async () => {
  await recordReplay(await launchApp());
  expectWarnings(/is not a function|THREE.Clock/);
  fireEvent(find(/Your forehand/), 'layout', {
    nativeEvent: { layout: { width: 360, height: 400 } },
  });
  const canvas = find(/Your forehand/)
    .findAll((node) => node.type === 'View' && node.props.onLayout)
    .at(-1);
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 400 } } });

  act(() => screen.UNSAFE_getByType(GLView).props.onContextCreate({}));
  await wait(500);

  for (const name of [
    'This phone can’t draw the 3D view',
    'Ball (est.): 59 km/h',
    'Position on the speed curve',
  ]) {
    expect(find(name)).toBeVisible();
  }
});
