import { useState } from 'react';
import { nameSchema } from '../domain/typedInput';
import { IconAction } from './IconAction';
import { OneFieldForm } from './OneFieldForm';
import { Sheet } from './Sheet';

/** A pencil that asks for a new name. `onRename(name, onDone)` saves it. */
export function RenameAction({ label = 'Rename', title, name, onRename }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <IconAction icon="pencil-outline" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet holdsTyping title={title} onDismiss={close}>
          <OneFieldForm
            autoFocus
            label="Name"
            schema={nameSchema}
            initialText={name}
            onSubmit={(next) => onRename(next, close)}
          />
        </Sheet>
      )}
    </>
  );
}
