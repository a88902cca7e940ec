import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { openCore } from '../core';
import { CoreContext } from '../hooks/useCore';
import { UnreadableDataScreen } from '../screens/Failure/UnreadableDataScreen';
import { FONT_ASSETS } from '../theme';

SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the player's data are ready. */
export function CoreProvider({ services, children }) {
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const [opening, setOpening] = useState({ status: 'pending' });
  const isPending = opening.status === 'pending';
  const isReady = !isPending && (hasFonts || fontError !== null);

  useEffect(() => {
    if (!isPending) return;
    openCore(services).then(
      (core) => setOpening({ status: 'open', core }),
      (error) => {
        services.crashReports.report(error);
        setOpening({ status: 'failed' });
      },
    );
  }, [services, isPending]);

  useEffect(() => {
    if (fontError) services.crashReports.report(fontError);
    if (isReady) SplashScreen.hide();
  }, [services, isReady, fontError]);

  if (!isReady) return null;
  if (opening.status === 'failed') {
    return <UnreadableDataScreen onRetry={() => setOpening({ status: 'pending' })} />;
  }
  return <CoreContext value={opening.core}>{children}</CoreContext>;
}
