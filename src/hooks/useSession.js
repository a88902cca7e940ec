import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createSwingSession } from '../session/swingSession';
import { currentSettings } from '../stores/current';
import { useCore } from './useCore';
import { useTapShield } from './useTapShield';

/** Runs a session in the mode that `modeOf(settings)` gives, while the component is mounted. */
export function useSession(modeOf) {
  const core = useCore();
  const [session] = useState(() => createSwingSession(core, modeOf(currentSettings(core))));

  useEffect(() => {
    session.open();
    return session.close;
  }, [session]);

  const live = useStore(session.live);
  useTapShield(`${live.run.phase} ${live.run.index}`);

  return { session, live };
}
