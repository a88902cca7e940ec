import { Dialog, Portal } from 'react-native-paper';
import { useCoversScreen } from '../hooks/useCoversScreen';
import { ActionButton } from './ActionButton';

/** Each of its `actions` is a button's `label` and props. With no `onDismiss`, it cannot be closed. */
export function DialogBox({ title, actions, onDismiss, children }) {
  useCoversScreen();

  return (
    <Portal>
      <Dialog visible dismissable={Boolean(onDismiss)} onDismiss={onDismiss}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content>{children}</Dialog.Content>
        {actions && (
          <Dialog.Actions>
            {actions.map(({ label, ...props }) => (
              <ActionButton key={label} mode="text" {...props}>
                {label}
              </ActionButton>
            ))}
          </Dialog.Actions>
        )}
      </Dialog>
    </Portal>
  );
}
