import { useCheckedField } from '../hooks/useCheckedField';
import { ActionButton } from './ActionButton';
import { Field } from './Field';
import { Sheet } from './Sheet';

/** Asks for one value, and hands it to `onSubmit` once `schema` accepts it. */
export function OneFieldSheet({ title, schema, initialText, onSubmit, onDismiss, ...fieldProps }) {
  const { field, submit } = useCheckedField(schema, initialText, onSubmit);

  return (
    <Sheet title={title} hasChanges={field.value !== initialText} onDismiss={onDismiss}>
      <Field autoFocus {...field} {...fieldProps} />
      <ActionButton onPress={submit}>Save</ActionButton>
    </Sheet>
  );
}
