import { createContext, useContext, useEffect } from 'react';

export const CoverContext = createContext(null);

/** For a sheet or a dialog: keeps TalkBack off the screen behind it while it is mounted. */
export function useCoversScreen() {
  const setCoverCount = useContext(CoverContext);

  useEffect(() => {
    setCoverCount((count) => count + 1);
    return () => setCoverCount((count) => count - 1);
  }, [setCoverCount]);
}
