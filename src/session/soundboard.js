import { FAILURES } from '../constants/failures.constants';
import { selectOwnSounds } from '../database/sounds.sql';
import { clipOf, drawSound, soundChoicesFor, soundOfSport, TONES } from '../domain/sound/sounds';
import { STRENGTHS } from '../domain/swing/speed';

/** Keeps the tones and the next hit's sound loaded, so that playing one waits for nothing. */
export function createSoundboard({ services, database, fail }, settings) {
  const strengths = settings.dynamicHit ? STRENGTHS : ['medium'];
  const clipsOf = (sound) => strengths.map((strength) => clipOf(sound, strength));
  const players = services.sounds.createPool();
  let choices = [];
  let next = soundOfSport(settings.sport);

  async function loadNext(playingClips) {
    const sound = next;
    try {
      await players.load([...Object.values(TONES), ...playingClips, ...clipsOf(sound)]);
    } catch (error) {
      if (sound.builtIn) return fail(FAILURES.sounds, error);
      // The player's own file is damaged, so the sport's sound takes its place.
      services.crashReports.report(error);
      choices = choices.filter((choice) => choice !== sound);
      next = soundOfSport(settings.sport);
      await loadNext(playingClips);
    }
  }

  async function readOwnSounds() {
    try {
      const sounds = await database.read((db) => selectOwnSounds(db, services.soundFiles));
      return sounds.filter((sound) => sound.uri);
    } catch (error) {
      fail(FAILURES.read, error);
      return [];
    }
  }

  return {
    async load() {
      choices = soundChoicesFor(settings, await readOwnSounds());
      next = drawSound(choices, null, Math.random());
      await loadNext([]);
    },

    playHit(strength) {
      const clip = clipOf(next, strength);
      players.play(clip);
      if (choices.length > 1) {
        next = drawSound(choices, next, Math.random());
        loadNext([clip]);
      }
    },

    playTone: (name) => players.play(TONES[name]),
    release: players.release,
  };
}
