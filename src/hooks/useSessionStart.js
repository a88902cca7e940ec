import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMissingSensor } from './queries/useMissingSensor';
import { useGate } from './useGate';
import { useSettings } from './useSettings';

/**
 * `start(feature, begin)` begins a session, by way of the paywall if its feature is locked, and of
 * the grip guide the very first time. The caller draws that guide while there are `guideProps`.
 */
export function useSessionStart() {
  const { settings, change } = useSettings();
  const navigation = useNavigation();
  const gate = useGate();
  const [waiting, setWaiting] = useState(null);

  function start(feature, begin) {
    // Two fingers on two modes must not start two sessions.
    if (!navigation.isFocused()) return;
    gate(feature, () => (settings.hasSeenGuide ? begin() : setWaiting({ begin })));
  }

  const guideProps = waiting && {
    onDismiss: () => setWaiting(null),
    onDone() {
      setWaiting(null);
      change({ hasSeenGuide: true });
      waiting.begin();
    },
  };

  return { start, guideProps, missingSensor: useMissingSensor() };
}
