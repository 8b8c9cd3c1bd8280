import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import type { Period } from '../../../domain/resume/itemSchemas';
import { SPACING } from '../../../theme/tokens';
import { MonthField } from './MonthField';

interface PeriodFieldsProps {
  startLabel?: string;
  endLabel?: string;
  currentLabel: string;
  isStartRequired?: boolean;
}

/** The start, end and current switch of the enclosing form. */
export function PeriodFields({
  startLabel = 'Start',
  endLabel = 'End',
  currentLabel,
  isStartRequired,
}: PeriodFieldsProps): ReactNode {
  const { control, trigger } = useFormContext<Period>();
  const { value: isCurrent, onChange } = useController({ control, name: 'current' }).field;

  function handleCurrentChange(value: boolean): void {
    onChange(value);
    void trigger('endMonth');
  }

  return (
    <View style={styles.container}>
      <EqualColumns>
        <MonthField name="startMonth" label={startLabel} isRequired={isStartRequired} />
        <MonthField name="endMonth" label={endLabel} isPresent={isCurrent} />
      </EqualColumns>
      <SwitchRow label={currentLabel} value={isCurrent} onChange={handleCurrentChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, marginBottom: -SPACING.sm },
});
