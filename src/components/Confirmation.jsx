import { Dialog, Portal, useTheme } from 'react-native-paper';
import { useCoversScreen } from '../hooks/useCoversScreen';
import { ActionButton } from './ActionButton';
import { Note } from './Note';

export function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isHarmless = false,
  onConfirm,
  onCancel,
}) {
  const theme = useTheme();
  useCoversScreen();

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content>
          <Note>{message}</Note>
        </Dialog.Content>
        <Dialog.Actions>
          <ActionButton mode="text" onPress={onCancel}>
            {cancelLabel}
          </ActionButton>
          <ActionButton
            mode="text"
            textColor={isHarmless ? undefined : theme.colors.error}
            onPress={onConfirm}
          >
            {confirmLabel}
          </ActionButton>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

export const DiscardQuestion = ({ onDiscard, onKeep }) => (
  <Confirmation
    title="Discard your changes?"
    message="They haven’t been saved."
    confirmLabel="Discard"
    cancelLabel="Keep editing"
    onConfirm={onDiscard}
    onCancel={onKeep}
  />
);
