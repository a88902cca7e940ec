import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

const ACTIVATE = [{ name: 'activate' }];

/**
 * A hand that grips the phone also covers its screen. `guard(action)` gives a control the props
 * that make it act only on a short, single touch while the phone is still, or through TalkBack.
 */
export function useTouchGuard(session) {
  const isGrip = useRef(false);

  return (action) => ({
    onPressIn({ nativeEvent }) {
      isGrip.current = nativeEvent.touches?.length > 1 || !session.isStill();
    },
    onLongPress() {
      isGrip.current = true;
    },
    onPress() {
      if (!isGrip.current && session.isStill()) action();
    },
    accessibilityActions: ACTIVATE,
    onAccessibilityAction: action,
  });
}

/** While `isSwinging`, Back calls `onBack` instead of leaving, and only if the phone is still. */
export function useBackGuard(session, isSwinging, onBack) {
  usePreventRemove(isSwinging, () => {
    if (session.isStill()) onBack();
  });
}
