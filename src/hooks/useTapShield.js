import { createContext, useContext, useLayoutEffect } from 'react';

export const TapShieldContext = createContext(null);

/**
 * A second tap must not land on whatever took the first one's place. This holds off touches for a
 * moment when the component comes, when it goes, and when `layout` changes.
 */
export function useTapShield(layout) {
  const raise = useContext(TapShieldContext);

  useLayoutEffect(() => {
    raise();
    return raise;
  }, [raise, layout]);
}
