import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Confirmation } from '../Confirmation';

/** Asks before the screen is left while `hasUnsavedChanges`. */
export function LeaveGuard({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setHeldAction(data.action));
  if (!heldAction) return null;

  function discard() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  }

  return (
    <Confirmation
      title="Discard your changes?"
      message="This workout has changes that aren’t saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discard}
      onCancel={() => setHeldAction(null)}
    />
  );
}
