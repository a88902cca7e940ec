import { useState } from 'react';
import { Confirmation } from './Confirmation';
import { IconAction } from './IconAction';

/** A bin that asks before it deletes. */
export function DeleteAction({ name, title = `Delete “${name}”?`, message, onDelete }) {
  const [isAsking, setIsAsking] = useState(false);

  function confirm() {
    setIsAsking(false);
    onDelete();
  }

  return (
    <>
      <IconAction
        icon="trash-can-outline"
        label={`Delete ${name}`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Confirmation
          title={title}
          message={message}
          confirmLabel="Delete"
          onConfirm={confirm}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
