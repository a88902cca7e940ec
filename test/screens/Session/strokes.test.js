import { screen } from '@testing-library/react-native';
import { inSequence, repeated } from '../../../dev/motion/motion';
import { dink, rally, whip } from '../../../dev/motion/strokes';
import { restartApp } from '../../support/app';
import { find, pushAndLook, startFreeHitting, swing, tap } from '../../support/player';

const storedStrokes = (phone) =>
  phone.sqlite.query('SELECT stroke FROM swings').map(({ stroke }) => stroke);

test('Auto stores each swing under its own name', async () => {
  const phone = await startFreeHitting();

  await swing(phone, inSequence(rally(2), whip('serve')));

  expect(storedStrokes(phone)).toEqual(['forehand', 'backhand', 'serve']);
});

test('the screen says what the last swing was', async () => {
  await swing(await startFreeHitting(), whip('topspin'));

  expect(find('Topspin forehand')).toBeVisible();
});

test('a swing is stored with its measures', async () => {
  const phone = await startFreeHitting();

  await swing(phone, whip('slice'));

  expect(phone.sqlite.query('SELECT measuredStroke, spin, pathDeg, faceDeg FROM swings')).toEqual([
    {
      measuredStroke: 'backhand',
      spin: 'slice',
      pathDeg: expect.closeTo(-20, -1),
      faceDeg: expect.closeTo(20, -1),
    },
  ]);
});

test('a swing is saved with the stroke that was picked when it peaked', async () => {
  const phone = await startFreeHitting();
  await pushAndLook(phone);

  await tap('Volley');
  await swing(phone, whip());

  expect(storedStrokes(phone)).toEqual(['forehand', 'volley']);
});

test.each([
  ['Tennis', 'Volley'],
  ['Padel', 'Auto'],
])('after Volley is picked in tennis, %s opens on %s', async (sport, pick) => {
  const phone = await startFreeHitting();
  await tap('Volley');

  await restartApp(phone);
  await tap(sport);
  await tap('Shot Analysis');

  expect(screen.getByRole('radio', { name: pick })).toBeChecked();
});

test.each([
  ['tennis', false],
  ['padel', true],
  ['pickleball', true],
])('%s offers Overhead: %s', async (sport, isOffered) => {
  await startFreeHitting({ settings: { sport } });

  expect(screen.queryByText('Overhead') !== null).toBe(isOffered);
});

describe('dinks', () => {
  async function playDinks(count) {
    const phone = await startFreeHitting({ store: 'active', settings: { level: 'club' } });
    await tap('Dink');
    await swing(phone, repeated(count, 1500, dink));
  }

  test('are never told to whip it', async () => {
    await playDinks(1);

    expect(find('Keep it flowing')).toBeVisible();
  });

  test('bring no offer of an easier level', async () => {
    await playDinks(10);
    await tap('Stop');

    expect(find('Swings: 10')).toBeVisible();
    expect(screen.queryByText(/Switch to/)).toBeNull();
  });
});
