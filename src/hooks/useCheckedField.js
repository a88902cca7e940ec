import { useState } from 'react';
import { useOneAtATime } from './useOneAtATime';

/** The props of one `field`, and `submit`, which hands its value on once `schema` accepts it. */
export function useCheckedField(schema, initialText, onSubmit) {
  const [value, setValue] = useState(initialText);
  const [error, setError] = useState(null);
  const { run } = useOneAtATime();

  function submit() {
    const result = schema.safeParse(value);
    setError(result.error?.issues[0].message);
    if (result.success) run(() => onSubmit(result.data));
  }

  return {
    submit,
    field: {
      value,
      error,
      selectTextOnFocus: true,
      onChangeText: setValue,
      onSubmitEditing: submit,
    },
  };
}
