import { useClockUpkeep } from '../hooks/upkeep/useClockUpkeep';
import { useEntitlementUpkeep } from '../hooks/upkeep/useEntitlementUpkeep';
import { useGoalUpkeep } from '../hooks/upkeep/useGoalUpkeep';
import { useReminderUpkeep } from '../hooks/upkeep/useReminderUpkeep';

/** Keeps the app in step with the phone, whichever screen is open. It draws nothing. */
export function Upkeep() {
  useClockUpkeep();
  useEntitlementUpkeep();
  useGoalUpkeep();
  useReminderUpkeep();
  return null;
}
