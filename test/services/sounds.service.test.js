import { Asset } from 'expo-asset';
import { range } from '../../src/domain/math';
import { createSounds } from '../../src/services/sounds.service';
import { audio } from '../fakes/expoAudio.fake';
import { freezeTimeAt } from '../support/time';

jest.mock('expo-audio', () => require('../fakes/expoAudio.fake'));

const clip = (uri, fields) => ({ id: uri, uri, ...fields });

let pool;
beforeEach(() => {
  Object.assign(audio, { mode: null, players: [], heard: [] });
  pool = createSounds(console.error).createPool();
});

test('a clip sounds every time that it is played', async () => {
  await pool.load([clip('hit')]);
  range(3).forEach(() => pool.play(clip('hit')));
  expect(audio.heard).toHaveLength(3);
});

test('a hit that follows a finished one needs no seek', async () => {
  await pool.load([clip('hit')]);
  pool.play(clip('hit'));
  await new Promise(setImmediate);
  audio.calls = [];

  pool.play(clip('hit'));

  expect(audio.calls).toEqual(['play']);
  expect(audio.heard).toHaveLength(2);
});

test('a short hit is rewound without waiting for its padding to end', async () => {
  freezeTimeAt('2027-03-10 10:00');
  await pool.load([clip('hit', { lengthMs: 600 })]);
  audio.calls = [];

  pool.play(clip('hit'));
  jest.advanceTimersByTime(600);

  expect(audio.calls).toEqual(['play', 'seekTo']);
});

test('a built-in sound plays from a file on the phone', async () => {
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: 'file:///cache/go.wav' }) });
  await pool.load([{ id: 'go' }]);

  pool.play({ id: 'go' });

  expect(audio.heard).toMatchObject([{ source: 'file:///cache/go.wav' }]);
});

test('an own sound plays from its onset', async () => {
  await pool.load([clip('clap', { onsetMs: 600 })]);
  pool.play(clip('clap', { onsetMs: 600 }));
  expect(audio.heard).toEqual([{ source: 'clap', fromSec: 0.6 }]);
});

test('the player’s music keeps playing', async () => {
  await pool.load([clip('hit')]);
  expect(audio.mode.interruptionMode).toBe('mixWithOthers');
});

test('loading into a player that has played makes no sound', async () => {
  await pool.load([clip('first')]);
  pool.play(clip('first'));
  await pool.load([clip('second')]);
  expect(audio.heard).toHaveLength(1);
});

test('players are reused, however many clips pass through', async () => {
  for (const index of range(50)) await pool.load([clip('tone'), clip(`hit ${index}`)]);
  expect(audio.players).toHaveLength(2);
});

test('a damaged file fails every load', async () => {
  await expect(pool.load([clip('damaged')])).rejects.toThrow('Source error');
  await expect(pool.load([clip('damaged')])).rejects.toThrow('Source error');
});

test('releasing during a load leaves no player behind', async () => {
  await pool.load([clip('first')]);
  const loading = pool.load([clip('first'), clip('second')]);
  pool.release();
  await loading;
  expect(audio.players).toMatchObject([{ isReleased: true }]);
});
