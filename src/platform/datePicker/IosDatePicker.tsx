import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppButton } from '../../components/controls/AppButton';
import { AppDialog } from '../../components/overlays/AppDialog';
import type { DatePickerProps } from '../../services/interfaces/views';

/** The iOS picker is an inline view, so the app supplies the dialog around it. */
export function IosDatePicker({
  title,
  initialDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const theme = useTheme();
  const [date, setDate] = useState(initialDate);

  useEffect(() => Keyboard.dismiss(), []);

  const actions = (
    <>
      <AppButton variant="text" label="Cancel" onPress={onDismiss} />
      <AppButton label="Done" onPress={() => onConfirm(date)} />
    </>
  );
  return (
    <AppDialog title={title} actions={actions} onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="spinner"
        value={date}
        maximumDate={maximumDate}
        // The app's theme can differ from the system's.
        themeVariant={theme.dark ? 'dark' : 'light'}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
