import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useCore } from './useCore';

/** Whether the player can see this screen: it is on top, and the app is in the foreground. */
export function useIsOnScreen() {
  const { appState } = useCore().services;
  const isActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  return useIsFocused() && isActive;
}
