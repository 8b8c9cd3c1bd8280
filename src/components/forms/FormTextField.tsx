import type { ReactNode } from 'react';
import type { FieldPath, FieldPathByValue, FieldValues } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';
import type { SchemaForm } from './useSchemaForm';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'errorMessage' | 'onBlur'
> {
  form: SchemaForm<Values, Output>;
  name: FieldPathByValue<Values, string>;
  /** The field that the keyboard's Next key focuses. */
  nextName?: FieldPath<Values>;
  /** The list that the field belongs to. Its errors are revalidated on blur. */
  listName?: FieldPath<Values>;
  /** Applied on blur, so that the user sees the text that will be saved. */
  normalizeText?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  listName,
  normalizeText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { value, errorMessage, onChange, onBlur, containerRef, inputRef } = useFormField(form, name, listName);
  const nextKeyProps: TextInputProps = nextName
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) }
    : {};

  function handleBlur(): void {
    const normalizedText = normalizeText?.(value) ?? value;
    if (normalizedText !== value) onChange(normalizedText);
    onBlur();
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <TextField
        ref={inputRef}
        value={value}
        errorMessage={errorMessage}
        onChangeText={onChange}
        onBlur={handleBlur}
        {...nextKeyProps}
        {...fieldProps}
      />
    </View>
  );
}
