import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import type { SchemaForm } from './useSchemaForm';

/** Sets a field as an edit by the user: `value` is validated and counts as an unsaved change. */
export function setFieldValue<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  form: SchemaForm<Values, Output>,
  name: Name,
  value: FieldPathValue<Values, Name>,
): void {
  form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
}
