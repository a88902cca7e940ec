import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { accessFor } from '../domain/access/access';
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

/** True while the store may yet say that a lapsed Pro has renewed. Sell nothing until it has. */
export function useIsAwaitingRenewal() {
  const { isPro } = useAccess();
  return useStore(
    useCore().stores.entitlement,
    ({ isChecking, entitlement }) => isChecking && entitlement.isPro && !isPro,
  );
}
