import { screen } from '@testing-library/react-native';
import { slowPush, whip } from '../../../dev/motion/strokes';
import { poseAtTime } from '../../../src/domain/replay/replayModel';
import { launchApp } from '../../support/app';
import { find, recordReplay, tap } from '../../support/player';
import { sceneOnShow } from '../../support/viewer';

test('the reading says what the stroke was, and why', async () => {
  await recordReplay(await launchApp(), whip('topspin'));

  expect(find('Topspin forehand')).toBeVisible();
  expect(
    find(/^You swung up at \d\d° with the face \d+° closed, which gives topspin\.$/),
  ).toBeVisible();
});

test.each([
  ['Hit', whip()],
  ['Under hit speed', slowPush()],
])('it says "%s"', async (verdict, motion) => {
  await recordReplay(await launchApp(), motion);

  expect(find(verdict)).toBeVisible();
});

test('a short form is spoken after the capture', async () => {
  const phone = await launchApp();

  await recordReplay(phone, whip('slice'));

  expect(phone.speech.started).toEqual(['Ready', 'Slice backhand. Fifty-nine.']);
});

test.each([
  ['tennis', 3],
  ['padel', 0],
])('a %s forehand has %i usual ranges', async (sport, count) => {
  await recordReplay(await launchApp({ settings: { sport } }));

  expect(screen.queryAllByText(/^Usual: /)).toHaveLength(count);
});

test('a left-hander’s replay is drawn left-handed', async () => {
  await recordReplay(await launchApp({ settings: { hand: 'left' } }), whip('backhand'));

  const { shoulder, neck } = poseAtTime(sceneOnShow().model, 0);

  expect(shoulder.x).toBeLessThan(neck.x);
});

test('"Record another" goes straight to the countdown', async () => {
  await recordReplay(await launchApp());

  await tap('Record another');

  expect(find(/Take your grip \d/)).toBeVisible();
});

test('closing the paywall leaves a paused replay paused', async () => {
  await recordReplay(await launchApp({ demo: { replaysLeft: 1 } }));
  await tap('Pause');

  await tap('Record another');
  await tap('Close');

  expect(find('Play')).toBeVisible();
});

describe('correcting the stroke', () => {
  async function correctToVolley() {
    const phone = await launchApp();
    await recordReplay(phone);
    await tap('Correct the stroke');
    await tap('Volley');
    return phone;
  }

  test('changes the replay, its spin and the name that we gave it', async () => {
    expect(
      (await correctToVolley()).sqlite.query('SELECT name, stroke, spin FROM replays'),
    ).toEqual([{ name: 'Tennis volley', stroke: 'volley', spin: null }]);
  });

  test('leaves its swing alone', async () => {
    expect((await correctToVolley()).sqlite.query('SELECT stroke FROM swings')).toEqual([
      { stroke: 'forehand' },
    ]);
  });
});
