import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useCore } from './useCore';

/** Runs the session that `create(core)` makes for as long as the component is mounted. */
export function useSession(create) {
  const core = useCore();
  const [session] = useState(() => create(core));

  useEffect(() => {
    session.open();
    return () => {
      session.close();
    };
  }, [session]);

  return { session, live: useStore(session.live) };
}
