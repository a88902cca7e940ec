import { useEffect } from 'react';
import { useCore } from './useCore';

export function useOnResume(listener) {
  const { appState } = useCore().services;

  useEffect(
    () =>
      appState.subscribe((isActive) => {
        if (isActive) listener();
      }),
    [appState, listener],
  );
}
