import { useEffect, useState } from 'react';

/** An AbortSignal that aborts when the component goes, for work that may outlast it. */
export function useUnmountSignal() {
  const [controller] = useState(() => new AbortController());
  useEffect(() => () => controller.abort(), [controller]);
  return controller.signal;
}
