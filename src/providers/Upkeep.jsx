import { useClockUpkeep } from '../hooks/useClockUpkeep';
import { useEntitlementUpkeep } from '../hooks/useEntitlementUpkeep';
import { useGoalUpkeep } from '../hooks/useGoalUpkeep';
import { useReminderUpkeep } from '../hooks/useReminderUpkeep';

/** Keeps the app in step with the phone, whichever screen is open. It draws nothing. */
export function Upkeep() {
  useClockUpkeep();
  useEntitlementUpkeep();
  useGoalUpkeep();
  useReminderUpkeep();
  return null;
}
