import { useCore } from './useCore';
import { useOneAtATime } from './useOneAtATime';
import { useUnmountSignal } from './useUnmountSignal';

const OUTCOME_MESSAGES = {
  pro: 'Pro is on. Enjoy your practice.',
  pending: 'Your payment is pending. Pro starts as soon as Google Play confirms it.',
  none: 'Google Play has no Pro subscription for this account.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  refused: 'Google Play declined the request. Nothing has changed.',
  unreachable: 'Couldn’t reach Google Play. Check your connection and try again.',
};

export const PENDING_MESSAGE = OUTCOME_MESSAGES.pending;

/** Buying and restoring. `onNotPro` gets the message for any outcome but Pro. */
export function useBilling(onNotPro) {
  const { entitlement, notice } = useCore().stores;
  const { run, isBusy } = useOneAtATime();
  const { show } = notice.getState();
  const unmounted = useUnmountSignal();

  function tell(outcome) {
    const showMessage = outcome === 'pro' ? show : (onNotPro ?? show);
    showMessage(OUTCOME_MESSAGES[outcome]);
  }

  return {
    isBusy,
    purchase: (productId) =>
      run(() => entitlement.getState().purchase(productId, unmounted).then(tell)),
    restore: () => run(() => entitlement.getState().restore().then(tell)),
  };
}
