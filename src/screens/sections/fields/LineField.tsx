import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../../../components/forms/FormTextField';
import { MAX_LENGTH } from '../../../domain/limits';
import { normalizeSingleLine } from '../../../domain/text/normalizeText';

/** A name, title or place. */
export function LineField<Values extends FieldValues, Output>(props: FormTextFieldProps<Values, Output>): ReactNode {
  return (
    <FormTextField
      autoCapitalize="words"
      autoComplete="off"
      characterLimit={MAX_LENGTH.singleLine}
      normalizeText={normalizeSingleLine}
      {...props}
    />
  );
}
