import { useState } from 'react';
import { useEntitlement } from './useAccess';
import { useCore } from './useCore';
import { useOneAtATime } from './useOneAtATime';
import { useUnmountSignal } from './useUnmountSignal';

const OUTCOME_MESSAGES = {
  pro: 'Pro is on. Enjoy your practice.',
  pending: 'Your payment is pending. Pro starts as soon as Google Play confirms it.',
  fellThrough: 'Your payment didn’t go through, so Pro hasn’t started.',
  none: 'Google Play has no Pro subscription for this account.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  refused: 'Google Play declined the request. Nothing has changed.',
  unreachable: 'Couldn’t reach Google Play. Check your connection and try again.',
};

/** What still holds of the `last` outcome, given what the store has said since. */
function currentOutcomeOf(last, { isPro, isPending, lastCheckedAt }) {
  if (isPending) return 'pending';
  if (last?.outcome === 'unreachable') {
    return last.checkedAt === lastCheckedAt ? last.outcome : null;
  }
  if (isPro || last?.outcome === 'pro') return null;
  return last?.outcome === 'pending' ? 'fellThrough' : last?.outcome;
}

/** Buying and restoring, which of them it is `busyWith`, and a `message` for any outcome but Pro. */
export function useBilling() {
  const { entitlement, notice } = useCore().stores;
  const { run } = useOneAtATime();
  const [busyWith, setBusyWith] = useState(null);
  const [last, setLast] = useState(null);
  const unmounted = useUnmountSignal();

  const ask = (name, question) =>
    run(async () => {
      setBusyWith(name);
      const outcome = await question(entitlement.getState());
      setBusyWith(null);
      setLast({ outcome, checkedAt: entitlement.getState().entitlement.lastCheckedAt });
      if (outcome === 'pro') notice.getState().show(OUTCOME_MESSAGES.pro);
    });

  return {
    busyWith,
    message: OUTCOME_MESSAGES[currentOutcomeOf(last, useEntitlement())],
    purchase: (productId) => ask('purchase', (store) => store.purchase(productId, unmounted)),
    restore: () => ask('restore', (store) => store.restore()),
  };
}
