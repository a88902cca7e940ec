import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useCore } from '../hooks/useCore';

// Clear of the tab bar, and of the buttons at the foot of a screen.
const FOOT_CLEARANCE = 76;

export function NoticeBar() {
  const { message, dismiss } = useStore(useCore().stores.notice);
  if (!message) return null;

  return (
    <Snackbar
      key={message}
      visible
      duration={Snackbar.DURATION_MEDIUM}
      onDismiss={dismiss}
      onIconPress={dismiss}
      iconAccessibilityLabel="Dismiss"
      wrapperStyle={{ bottom: FOOT_CLEARANCE }}
    >
      {message}
    </Snackbar>
  );
}
