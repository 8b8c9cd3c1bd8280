import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FormTextFieldProps } from '../../../components/forms/FormTextField';
import { normalizeWebAddress } from '../../../domain/text/webAddress';
import { LineField } from './LineField';

export function WebAddressField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  return (
    <LineField
      keyboardType="url"
      autoCapitalize="none"
      autoComplete="url"
      autoCorrect={false}
      normalizeText={normalizeWebAddress}
      {...props}
    />
  );
}
