import { seededRandom } from '../../dev/seededRandom';
import { openCore } from '../../src/core';
import { insertSound } from '../../src/database/sounds.sql';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { BUILT_IN_SOUNDS } from '../../src/domain/sound/sounds';
import { createSoundboard } from '../../src/session/soundboard';
import { createPhone } from '../fakes/phone.fake';
import { expectWarnings } from '../support/warnings';

async function loadSoundboard(settings, prepare) {
  const phone = createPhone();
  const core = await openCore(phone.services);
  phone.microphone.soundFiles.write('clap.m4a');
  await core.database.write((db) =>
    insertSound(db, { id: 'clap', name: 'Clap', fileName: 'clap.m4a', onsetMs: 0 }),
  );
  prepare?.(phone);

  const soundboard = createSoundboard(core, { ...DEFAULT_SETTINGS, sport: 'padel', ...settings });
  await soundboard.load();
  return { phone, soundboard };
}

async function shuffledHits(count) {
  const { phone, soundboard } = await loadSoundboard({ shuffle: true });
  const random = jest.spyOn(Math, 'random').mockImplementation(seededRandom(99_991));
  for (let hit = 0; hit < count; hit += 1) {
    soundboard.playHit('medium');
    await new Promise(setImmediate);
  }
  random.mockRestore();
  return phone.sounds.hits();
}

test('shuffle never plays a sound twice running', async () => {
  const hits = await shuffledHits(100);
  expect(hits.filter((id, index) => id !== hits[index - 1])).toHaveLength(100);
});

test('shuffle draws on every sound, the player’s own too', async () => {
  expect(new Set(await shuffledHits(100)).size).toBe(BUILT_IN_SOUNDS.length + 1);
});

test.each([
  ['missing', (phone) => phone.microphone.files.clear()],
  [
    'damaged',
    (phone) => {
      expectWarnings(/Source error/);
      phone.sounds.damaged.add('clap-medium');
    },
  ],
])('an own sound whose file is %s falls back to the sport’s', async (_, spoil) => {
  const { phone, soundboard } = await loadSoundboard({ soundId: 'clap' }, spoil);
  soundboard.playHit('medium');
  expect(phone.sounds.hits()).toEqual(['padel-medium']);
});
