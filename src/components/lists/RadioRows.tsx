import type { ReactNode } from 'react';
import { playHaptic } from '../../services/playHaptic';
import { AppIcon } from '../AppIcon';
import { ListRow } from './ListRow';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface RadioRowsProps<Value> {
  options: readonly RadioOption<Value>[];
  value: Value | null;
  isInSheet?: boolean;
  onChange: (value: Value) => void;
}

export function RadioRows<Value extends string>({
  options,
  value,
  isInSheet,
  onChange,
}: RadioRowsProps<Value>): ReactNode {
  function handleSelect(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return options.map((option) => (
    <ListRow
      key={option.value}
      isInSheet={isInSheet}
      role="radio"
      isChecked={option.value === value}
      leading={
        option.value === value ? <AppIcon name="radiobox-marked" color="primary" /> : <AppIcon name="radiobox-blank" />
      }
      title={option.label}
      subtitle={option.description}
      onPress={() => handleSelect(option.value)}
    />
  ));
}
