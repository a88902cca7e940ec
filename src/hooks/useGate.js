import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { ROUTES } from '../constants/routes.constants';
import { currentAccess } from '../stores/current';
import { useCore } from './useCore';

/**
 * `gate(feature, action)` runs the action if the feature is open. If not, it opens the paywall, and
 * runs the action when the player comes back with Pro.
 */
export function useGate() {
  const core = useCore();
  const navigation = useNavigation();
  const wanted = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const waiting = wanted.current;
      wanted.current = null;
      if (waiting && currentAccess(core)[waiting.feature]) waiting.action?.();
    }, [core]),
  );

  return (feature, action) => {
    if (currentAccess(core)[feature]) {
      action?.();
    } else {
      wanted.current = { feature, action };
      navigation.navigate(ROUTES.paywall, { feature });
    }
  };
}
