import { useTheme } from 'react-native-paper';
import { DialogBox } from './DialogBox';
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
  const actions = [
    { label: cancelLabel, onPress: onCancel },
    {
      label: confirmLabel,
      textColor: isHarmless ? undefined : theme.colors.error,
      onPress: onConfirm,
    },
  ];

  return (
    <DialogBox title={title} actions={actions} onDismiss={onCancel}>
      <Note>{message}</Note>
    </DialogBox>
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
