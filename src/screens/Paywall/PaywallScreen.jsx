import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ProOffer } from '../../components/Paywall/ProOffer';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useIsAwaitingRenewal, useStanding } from '../../hooks/useAccess';
import { useCore } from '../../hooks/useCore';
import { useLeave } from '../../hooks/useLeave';

/** With Pro it gives way to the route `next`, or else to the screen that opened it. */
export function PaywallScreen({ route, navigation }) {
  const { feature, next } = route.params ?? {};
  const standing = useStanding();
  const isAwaitingRenewal = useIsAwaitingRenewal();
  const isPro = standing === 'pro';
  const leave = useLeave();

  // A check that is under way as this opens may find a subscription, so the offer waits for it.
  // Later checks, such as the one after Play's own sheet, leave the offer up.
  const { isChecking, check } = useStore(useCore().stores.entitlement);
  const [hasAnswer, setHasAnswer] = useState(false);
  if (!isChecking && !hasAnswer) setHasAnswer(true);

  useEffect(() => {
    if (isPro && next) navigation.replace(next.name, next.params);
    else if (isPro) leave();
  }, [isPro, next, navigation, leave]);

  const isWaiting = !hasAnswer || isPro || isAwaitingRenewal;

  return (
    <Screen>
      <TopBar closes title="Thwock Pro" />
      {isWaiting && <Placeholder icon="google-play" title="Checking your subscription…" />}
      {!isWaiting && standing === 'unconfirmed' && (
        <Placeholder
          icon="cloud-off-outline"
          title="Couldn’t confirm your Pro"
          message="Thwock hasn’t reached Google Play since your subscription was due to renew. Go online and try again. Everything you saved is kept."
          actionLabel="Try again"
          onAction={check}
        />
      )}
      {!isWaiting && standing !== 'unconfirmed' && <ProOffer feature={feature} />}
    </Screen>
  );
}
