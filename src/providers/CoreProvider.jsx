import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';
import { openCore } from '../core';
import { isDamage } from '../database/connection';
import { CoreContext } from '../hooks/useCore';
import { DamagedDataScreen } from '../screens/Failure/DamagedDataScreen';
import { UnreadableDataScreen } from '../screens/Failure/UnreadableDataScreen';
import { FONT_ASSETS } from '../theme';
import { OverlayHost } from './OverlayHost';

SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the player's data are ready. */
export function CoreProvider({ services, children }) {
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const [{ status, core, news }, setOpening] = useState({ status: 'pending' });
  const isPending = status === 'pending';
  const isReady = !isPending && (hasFonts || fontError !== null);

  const context = useMemo(
    () => ({
      ...core,
      async reopen(message) {
        await core?.close();
        setOpening({ status: 'pending', news: message });
      },
    }),
    [core],
  );

  useEffect(() => {
    if (!isPending) return;
    const onDamage = () => setOpening((opening) => ({ ...opening, status: 'damaged' }));

    openCore(services, { onDamage }).then(
      (opened) => {
        if (news) opened.stores.notice.getState().show(news);
        setOpening({ status: 'open', core: opened });
      },
      (error) => {
        services.crashReports.report(error);
        setOpening({ status: isDamage(error) ? 'damaged' : 'failed' });
      },
    );
  }, [services, isPending, news]);

  useEffect(() => {
    if (fontError) services.crashReports.report(fontError);
    if (isReady) SplashScreen.hide();
  }, [services, isReady, fontError]);

  if (!isReady) return null;
  if (status === 'failed') return <UnreadableDataScreen onRetry={() => context.reopen()} />;
  if (status === 'damaged') {
    return (
      <OverlayHost>
        <DamagedDataScreen
          services={services}
          opensInPart={Boolean(core)}
          onReopen={context.reopen}
        />
      </OverlayHost>
    );
  }
  return <CoreContext value={context}>{children}</CoreContext>;
}
