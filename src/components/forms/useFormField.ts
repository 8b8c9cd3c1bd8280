import { use, useEffect, useImperativeHandle, useRef, type RefObject } from 'react';
import { useController, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import { ScrollToFieldContext } from './FormScrollView';
import type { SchemaForm } from './useSchemaForm';

interface FormField<Value> {
  value: Value;
  errorMessage: string | undefined;
  onChange: (value: unknown) => void;
  onBlur: () => void;
  containerRef: RefObject<View | null>;
  /** Left unattached by a field that has no text input. */
  inputRef: RefObject<TextInput | null>;
}

/** Binds a field to `form`, so that the form can focus it and a blocked Save scrolls to it. */
export function useFormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  form: SchemaForm<Values, Output>,
  name: Name,
): FormField<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: registerFocusHandle, value, onChange, onBlur } = field;
  const scrollToField = use(ScrollToFieldContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const { getValues, trigger } = form;

  // Imported or pasted text can be invalid before the user has touched the field.
  useEffect(() => {
    if (getValues(name)) void trigger(name);
  }, [getValues, trigger, name]);

  function handleChange(newValue: unknown): void {
    onChange(newValue);
    // The form revalidates only touched fields, and a field that was flagged on mount is untouched.
    if (fieldState.invalid) void trigger(name);
  }

  useImperativeHandle(registerFocusHandle, () => ({
    focus: (): void => {
      // Focusing a valid text input needs no scrolling here: the keyboard-aware view reveals it.
      const shouldScroll = !inputRef.current || form.getFieldState(name).invalid;
      if (shouldScroll && containerRef.current) scrollToField?.(containerRef.current);
      inputRef.current?.focus();
    },
  }));

  return { value, errorMessage: fieldState.error?.message, onChange: handleChange, onBlur, containerRef, inputRef };
}
