import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import type { DatePickerProps } from '../../src/services/interfaces/views';
import { SystemDialog } from './SystemDialog';

const INPUT_FORMAT = 'yyyy-MM-dd';

export function BrowserDatePicker({
  title,
  initialDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [value, setValue] = useState(format(initialDate, INPUT_FORMAT));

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
        max={maximumDate ? format(maximumDate, INPUT_FORMAT) : '9999-12-31'}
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
