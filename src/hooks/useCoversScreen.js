import { createContext, useContext, useEffect } from 'react';
import { useTapShield } from './useTapShield';

export const CoverContext = createContext(null);

/** For a sheet or a dialog: keeps TalkBack off the screen behind it, and a second tap off either. */
export function useCoversScreen() {
  useTapShield();
  const setCoverCount = useContext(CoverContext);

  useEffect(() => {
    setCoverCount((count) => count + 1);
    return () => setCoverCount((count) => count - 1);
  }, [setCoverCount]);
}
