import { useEffect } from 'react';
import { useClockUpkeep } from '../hooks/useClockUpkeep';
import { useCore } from '../hooks/useCore';
import { useEntitlementUpkeep } from '../hooks/useEntitlementUpkeep';
import { useGoalUpkeep } from '../hooks/useGoalUpkeep';
import { useSettings } from '../hooks/useSettings';

/** Keeps the app in step with the phone, whichever screen is open. It draws nothing. */
export function Upkeep() {
  const { crashReports } = useCore().services;
  const sendsReports = useSettings().settings.crashReports;
  useEffect(() => {
    crashReports.setEnabled(sendsReports);
  }, [crashReports, sendsReports]);

  useClockUpkeep();
  useEntitlementUpkeep();
  useGoalUpkeep();
  return null;
}
