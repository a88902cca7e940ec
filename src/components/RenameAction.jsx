import { useState } from 'react';
import { nameSchema } from '../domain/typedInput';
import { IconAction } from './IconAction';
import { OneFieldSheet } from './OneFieldSheet';

/** A pencil that asks for a new name. `onRename(name, onDone)` saves it. */
export function RenameAction({ label = 'Rename', title, name, onRename }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <IconAction icon="pencil-outline" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OneFieldSheet
          title={title}
          label="Name"
          schema={nameSchema}
          initialText={name}
          onSubmit={(next) => onRename(next, close)}
          onDismiss={close}
        />
      )}
    </>
  );
}
