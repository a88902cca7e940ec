import { useState } from 'react';
import { renameReplay } from '../../database/replays.sql';
import { nameSchema } from '../../domain/typedInput';
import { useWrite } from '../../hooks/useWrite';
import { IconAction } from '../IconAction';
import { OneFieldForm } from '../OneFieldForm';
import { Sheet } from '../Sheet';

export function RenameAction({ replay }) {
  const [isOpen, setIsOpen] = useState(false);
  const write = useWrite();
  const close = () => setIsOpen(false);
  const rename = (name) => write((db) => renameReplay(db, { id: replay.id, name }), close);

  return (
    <>
      <IconAction icon="pencil-outline" label="Rename" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet holdsTyping title="Rename replay" onDismiss={close}>
          <OneFieldForm
            autoFocus
            label="Name"
            schema={nameSchema}
            initialText={replay.name}
            onSubmit={rename}
          />
        </Sheet>
      )}
    </>
  );
}
