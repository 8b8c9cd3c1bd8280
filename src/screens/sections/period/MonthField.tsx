import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { PickerField } from '../../../components/forms/PickerField';
import { useFormField } from '../../../components/forms/useFormField';
import { formatMonthValue } from '../../../domain/dates/monthValue';
import type { Period } from '../../../domain/resume/itemSchemas';
import { useSettingsStore } from '../../../store/settingsStore';
import { MonthPickerSheet, type MonthFieldName } from './MonthPickerSheet';

interface MonthFieldProps {
  name: MonthFieldName;
  label: string;
  isRequired?: boolean;
  /** Disables the field and shows "Present". */
  isPresent?: boolean;
}

/** One month of the enclosing form's period. */
export function MonthField({ name, label, isRequired, isPresent }: MonthFieldProps): ReactNode {
  const form = useFormContext<Period>();
  const dateFormat = useSettingsStore((settings) => settings.dateFormat);
  const { value, errorMessage, onChange, containerRef } = useFormField(form, name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value && formatMonthValue(value, dateFormat);

  function handleChange(monthValue: string | null): void {
    onChange(monthValue);
    // The error for months out of order belongs to `endMonth`, whichever month changed.
    void form.trigger([name, 'endMonth']);
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <PickerField
        label={label}
        text={isPresent ? 'Present' : text}
        placeholder="Choose"
        icon="calendar-month-outline"
        isRequired={isRequired}
        isDisabled={isPresent}
        errorMessage={errorMessage}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          label={label}
          name={name}
          period={form.getValues()}
          onChange={handleChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
