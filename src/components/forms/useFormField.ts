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
  listName?: FieldPath<Values>,
): FormField<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: registerFocusHandle, value, onChange, onBlur } = field;
  const scrollToField = use(ScrollToFieldContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  // A list item that moves gets a new name, and then counts as unedited again.
  const editedNameRef = useRef<Name>(null);
  const { trigger } = form;

  // Imported, pasted or restored text can be invalid before the user has touched the field.
  useEffect(() => {
    if (value && editedNameRef.current !== name) void trigger(name);
  }, [value, trigger, name]);

  function handleChange(newValue: unknown): void {
    editedNameRef.current = name;
    onChange(newValue);
    // The form revalidates only touched fields, and a field that was flagged on mount is untouched.
    if (fieldState.invalid) void trigger(name);
  }

  function handleBlur(): void {
    onBlur();
    // Rules such as a list's item limit put their error on another item than the edited one.
    if (listName && form.getFieldState(listName).invalid) void trigger(listName);
  }

  useImperativeHandle(registerFocusHandle, () => ({
    focus: (): void => {
      // Focusing a valid text input needs no scrolling here: the keyboard-aware view reveals it.
      const shouldScroll = !inputRef.current || form.getFieldState(name).invalid;
      if (shouldScroll && containerRef.current) scrollToField?.(containerRef.current);
      inputRef.current?.focus();
    },
  }));

  return {
    value,
    errorMessage: fieldState.error?.message,
    onChange: handleChange,
    onBlur: handleBlur,
    containerRef,
    inputRef,
  };
}
