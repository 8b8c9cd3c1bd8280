import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../services/interfaces/views';

/** Uses the imperative API, because the library's component reopens the dialog whenever a callback prop changes. */
export function AndroidDatePicker({ initialDate, maximumDate, onConfirm, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
