import { useStore } from 'zustand';
import { useCore } from '../hooks/useCore';
import { useLinks } from '../hooks/useLinks';
import { Callout } from './Callout';

/** Says that the reminder lost its permission, until the player has answered. */
export function ReminderProblem() {
  const { isDenied, acknowledge } = useStore(useCore().stores.reminder);
  const { openAppSettings } = useLinks();
  if (!isDenied) return null;

  return (
    <Callout
      isProblem
      title="Your reminder is off"
      message="Allow notifications for Thwock in your phone’s settings, then switch the reminder on again."
      actionLabel="Open phone settings"
      onAction={openAppSettings}
      onDismiss={acknowledge}
    />
  );
}
