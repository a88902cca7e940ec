import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ProOffer } from '../../components/Paywall/ProOffer';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAccess } from '../../hooks/useAccess';
import { useCore } from '../../hooks/useCore';
import { useLeave } from '../../hooks/useLeave';

export function PaywallScreen({ route }) {
  const { isPro } = useAccess();
  const leave = useLeave();

  // A check that is under way as this opens may find a subscription, so the offer waits for it.
  // Later checks, such as the one after Play's own sheet, leave the offer up.
  const isChecking = useStore(useCore().stores.entitlement, (state) => state.isChecking);
  const [hasAnswer, setHasAnswer] = useState(false);
  if (!isChecking && !hasAnswer) setHasAnswer(true);

  useEffect(() => {
    if (isPro) leave();
  }, [isPro, leave]);

  return (
    <Screen>
      <TopBar closes title="Thwock Pro" />
      {hasAnswer && !isPro ? (
        <ProOffer feature={route.params?.feature} />
      ) : (
        <Placeholder icon="google-play" title="Checking your subscription…" />
      )}
    </Screen>
  );
}
