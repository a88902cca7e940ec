import { useState } from 'react';
import { useSettings } from './useSettings';

/** `afterGuide(start)` starts a session, but the very first time shows the grip guide before it. */
export function useFirstGuide() {
  const { settings, change } = useSettings();
  const [waiting, setWaiting] = useState(null);

  const afterGuide = (start) => (settings.hasSeenGuide ? start() : setWaiting({ start }));

  const guideProps = waiting && {
    onDismiss: () => setWaiting(null),
    onDone() {
      setWaiting(null);
      change({ hasSeenGuide: true });
      waiting.start();
    },
  };

  return { afterGuide, guideProps };
}
