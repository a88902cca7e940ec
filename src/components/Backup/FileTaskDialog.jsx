import { Dialog, Portal } from 'react-native-paper';
import { formatPercent } from '../../helpers/format.helper';
import { useCoversScreen } from '../../hooks/useCoversScreen';
import { ActionButton } from '../ActionButton';
import { Meter } from '../Meter';
import { Note } from '../Note';

function Standing({ title, onDismiss, children }) {
  useCoversScreen();

  return (
    <Portal>
      <Dialog visible dismissable={Boolean(onDismiss)} onDismiss={onDismiss}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content>{children}</Dialog.Content>
        {onDismiss && (
          <Dialog.Actions>
            <ActionButton mode="text" onPress={onDismiss}>
              OK
            </ActionButton>
          </Dialog.Actions>
        )}
      </Dialog>
    </Portal>
  );
}

/** The progress of a task from useFileTask, and then how it ended. */
export function FileTaskDialog({ task: { progress, outcome, dismiss } }) {
  if (progress) {
    return (
      <Standing title={progress.label}>
        <Meter
          share={progress.share}
          accessible
          aria-label={`${formatPercent(progress.share)} done`}
        />
      </Standing>
    );
  }
  if (!outcome) return null;

  return (
    <Standing title={outcome.isProblem ? 'That didn’t work' : 'Saved'} onDismiss={dismiss}>
      <Note>{outcome.message}</Note>
    </Standing>
  );
}
