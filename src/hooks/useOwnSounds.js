import { FAILURES } from '../constants/failures.constants';
import { deleteSound, insertSound } from '../database/sounds.sql';
import { SPORT_SOUND_ID } from '../domain/sound/sounds';
import { useDatabaseMutation } from './mutations/useDatabaseMutation';
import { useCore } from './useCore';
import { useSettings } from './useSettings';

/** Keeping and deleting the player's own sounds, each of which is a row and a file. */
export function useOwnSounds() {
  const { services, database, fail } = useCore();
  const { soundFiles } = services;
  const { settings, change } = useSettings();
  const deleteRow = useDatabaseMutation(deleteSound);

  async function keep(take, name, onKept) {
    let fileName = null;
    try {
      fileName = await soundFiles.keep(take.uri);
      await database.write((db) => insertSound(db, { ...take, name, fileName }));
    } catch (error) {
      if (fileName) soundFiles.remove(soundFiles.uriOf(fileName));
      return fail(FAILURES.change, error);
    }
    change({ soundId: take.id });
    onKept();
  }

  const remove = (sound) =>
    deleteRow(sound.id, {
      onSuccess() {
        if (sound.uri) soundFiles.remove(sound.uri);
        if (settings.soundId === sound.id) change({ soundId: SPORT_SOUND_ID });
      },
    });

  return { keep, remove };
}
