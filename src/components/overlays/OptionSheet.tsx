import type { ReactNode } from 'react';
import { playHaptic } from '../../services/playHaptic';
import { AppIcon } from '../AppIcon';
import { ListRow } from '../lists/ListRow';
import { BottomSheet } from './BottomSheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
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
    playHaptic('selection');
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          isInSheet
          role="radio"
          isChecked={option.value === value}
          leading={
            option.value === value ? (
              <AppIcon name="radiobox-marked" color="primary" />
            ) : (
              <AppIcon name="radiobox-blank" />
            )
          }
          title={option.label}
          subtitle={option.description}
          onPress={() => handleSelect(option.value)}
        />
      ))}
    </BottomSheet>
  );
}
