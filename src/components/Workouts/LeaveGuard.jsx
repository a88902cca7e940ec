import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardQuestion } from '../Confirmation';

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

  return <DiscardQuestion onDiscard={discard} onKeep={() => setHeldAction(null)} />;
}
