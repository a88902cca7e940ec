import { useState } from 'react';
import { useOneAtATime } from '../hooks/useOneAtATime';
import { ActionButton } from './ActionButton';
import { Field } from './Field';

/** Asks for one value, and hands it to `onSubmit` once `schema` accepts it. */
export function OneFieldForm({
  schema,
  initialText,
  submitLabel = 'Save',
  onSubmit,
  ...fieldProps
}) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const { run } = useOneAtATime();

  function submit() {
    const result = schema.safeParse(text);
    setError(result.error?.issues[0].message);
    if (result.success) run(() => onSubmit(result.data));
  }

  return (
    <>
      <Field
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submit}
        {...fieldProps}
      />
      <ActionButton onPress={submit}>{submitLabel}</ActionButton>
    </>
  );
}
