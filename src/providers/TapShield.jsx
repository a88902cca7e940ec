import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapShieldContext } from '../hooks/useTapShield';

// Android takes two taps up to 300 ms apart for a double tap.
const SHIELD_MS = 350;

/** A clear view over the whole app, which takes the touches while useTapShield has it raised. */
export function TapShield({ children }) {
  const [raises, setRaises] = useState(0);
  const raise = useCallback(() => setRaises((count) => count + 1), []);

  useEffect(() => {
    if (raises === 0) return undefined;
    const timer = setTimeout(() => setRaises(0), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [raises]);

  return (
    <TapShieldContext value={raise}>
      {children}
      {raises > 0 && (
        <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </TapShieldContext>
  );
}
