import { useState, type ReactNode } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { PickerField } from '../../../components/forms/PickerField';
import { useFormField } from '../../../components/forms/useFormField';
import type { SchemaForm } from '../../../components/forms/useSchemaForm';
import { formatCalendarDate, getCalendarDate, parseCalendarDate } from '../../../domain/dates/calendarDate';
import { useServices } from '../../../hooks/useServices';

interface DateFieldProps<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  name: FieldPathByValue<Values, string | null>;
  label: string;
  /** Where the picker starts while the field is empty. */
  defaultDate: Date;
  maximumDate?: Date;
}

export function DateField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  defaultDate,
  maximumDate,
}: DateFieldProps<Values, Output>): ReactNode {
  const { DatePicker } = useServices();
  const { value, onChange, containerRef } = useFormField(form, name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(date: Date): void {
    setIsPickerOpen(false);
    onChange(getCalendarDate(date));
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <PickerField
        label={label}
        text={value ? formatCalendarDate(value) : null}
        placeholder="Choose a date"
        icon="calendar-month-outline"
        onPress={() => setIsPickerOpen(true)}
        onClear={() => onChange(null)}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={parseCalendarDate(value ?? '') ?? defaultDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
