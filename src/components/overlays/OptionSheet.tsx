import type { ReactNode } from 'react';
import { RadioRows, type RadioOption } from '../lists/RadioRows';
import { BottomSheet } from './BottomSheet';

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of radio rows that closes on selection. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function handleSelect(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <RadioRows isInSheet options={options} value={value} onChange={handleSelect} />
    </BottomSheet>
  );
}
