import { useEffect, useState } from 'react';
import { FAILURES } from '../constants/failures.constants';
import { clipOf } from '../domain/sound/sounds';
import { useCore } from './useCore';

/** Gives the function that plays a sound once, as it would sound for a hit. */
export function useSoundPreview() {
  const { services, fail } = useCore();
  const [players] = useState(services.sounds.createPool);

  useEffect(
    () => () => {
      players.release();
    },
    [players],
  );

  return (sound) => {
    const clip = clipOf(sound, 'medium');
    players.load([clip]).then(
      () => players.play(clip),
      (error) => fail(FAILURES.preview, error),
    );
  };
}
