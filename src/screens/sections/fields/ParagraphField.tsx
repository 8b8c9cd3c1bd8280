import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../../../components/forms/FormTextField';
import { MAX_LENGTH } from '../../../domain/limits';
import { normalizeMultiline } from '../../../domain/text/normalizeText';

export function ParagraphField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormTextField
      multiline
      minLineCount={3}
      autoCapitalize="sentences"
      autoComplete="off"
      characterLimit={MAX_LENGTH.description}
      normalizeText={normalizeMultiline}
      {...props}
    />
  );
}
