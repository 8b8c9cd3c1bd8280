import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { getCalendarDate } from '../../src/domain/dates/calendarDate';
import type { DatePickerProps } from '../../src/services/interfaces/views';
import { SystemDialog } from './SystemDialog';

export function BrowserDatePicker({
  title,
  initialDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [value, setValue] = useState(getCalendarDate(initialDate));

  function handleClose(returnValue: string): void {
    if (returnValue === 'confirm') onConfirm(parseISO(value));
    else onDismiss();
  }

  return (
    <SystemDialog title={title} onClose={handleClose}>
      <input
        type="date"
        aria-label="Date"
        required
        max={maximumDate ? getCalendarDate(maximumDate) : '9999-12-31'}
        value={value}
        onChange={(event) => setValue(event.target.value)}
      />
      <footer>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
        <button value="confirm">Done</button>
      </footer>
    </SystemDialog>
  );
}
