import { useRef } from 'react';

const SHORT_TOUCH_MS = 500;
const ACTIVATE = [{ name: 'activate' }];

/**
 * A hand that grips the phone also covers its screen. `guard(action)` gives a control the props
 * that make it act only on a short, single touch while the phone is still, or through TalkBack.
 */
export function useTouchGuard(session) {
  const isGrip = useRef(false);
  const touchedAtMs = useRef(0);

  return (action) => ({
    // Unlike onPressIn, this comes again for each further finger.
    onTouchStart({ nativeEvent }) {
      touchedAtMs.current = nativeEvent.timestamp;
      isGrip.current = nativeEvent.touches.length > 1 || !session.acceptsTouch();
    },
    // A finger that slides never becomes a long press, however long it stays.
    onTouchMove({ nativeEvent }) {
      if (nativeEvent.timestamp - touchedAtMs.current > SHORT_TOUCH_MS) isGrip.current = true;
    },
    delayLongPress: SHORT_TOUCH_MS,
    onLongPress() {
      isGrip.current = true;
    },
    onPress() {
      if (!isGrip.current && session.acceptsTouch()) action();
      isGrip.current = false;
    },
    accessibilityActions: ACTIVATE,
    onAccessibilityAction: action,
  });
}
