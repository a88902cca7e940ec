import { useEffect } from 'react';
import { useCore } from '../useCore';
import { useOnResume } from '../useOnResume';

/** Asks the store at launch, on resume, and when it says that a purchase has changed. */
export function useEntitlementUpkeep() {
  const { services, stores } = useCore();
  const { check } = stores.entitlement.getState();

  useOnResume(check);
  useEffect(() => {
    check();
    return services.billing.onChange(check);
  }, [services, check]);
}
