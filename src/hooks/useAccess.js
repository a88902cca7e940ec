import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { accessFor } from '../domain/access/access';
import { standingAt } from '../domain/access/entitlement';
import { useCore } from './useCore';

export const useAllowance = () => useStore(useCore().stores.allowance, (state) => state.allowance);

export const useEntitlement = () =>
  useStore(useCore().stores.entitlement, (state) => state.entitlement);

export function useAccess() {
  const allowance = useAllowance();
  const entitlement = useEntitlement();
  return useStore(
    useCore().stores.time,
    useShallow(({ now }) => accessFor({ allowance, entitlement, now })),
  );
}

export function useStanding() {
  const entitlement = useEntitlement();
  return useStore(useCore().stores.time, ({ now }) => standingAt(entitlement, now));
}

/** True while the store may yet say that a lapsed Pro has renewed. Sell nothing until it has. */
export function useIsAwaitingRenewal() {
  const isChecking = useStore(useCore().stores.entitlement, (state) => state.isChecking);
  return useStanding() === 'unconfirmed' && isChecking;
}
