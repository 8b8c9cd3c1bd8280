import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../../components/AppText';
import { AppButton } from '../../../components/controls/AppButton';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { OverlineLabel } from '../../../components/OverlineLabel';
import { formatDuration } from '../../../domain/dates/formatDuration';
import { formatMonthValue, getMonthValue, isMonthBefore, isMonthInPeriod } from '../../../domain/dates/monthValue';
import type { Period } from '../../../domain/resume/itemSchemas';
import type { DateFormat } from '../../../domain/settings';
import { useSettingsStore } from '../../../store/settingsStore';
import { SPACING } from '../../../theme/tokens';
import { MonthCalendar } from './MonthCalendar';

export type MonthFieldName = 'startMonth' | 'endMonth';

interface MonthPickerSheetProps {
  label: string;
  /** The month of `period` that the sheet edits. */
  name: MonthFieldName;
  period: Period;
  onChange: (monthValue: string | null) => void;
  onClose: () => void;
}

function describeAnchor(
  name: MonthFieldName,
  { startMonth, endMonth, current }: Period,
  dateFormat: DateFormat,
): string | null {
  if (name === 'endMonth') return startMonth && `Started ${formatMonthValue(startMonth, dateFormat)}`;
  return current ? 'Until now' : endMonth && `Until ${formatMonthValue(endMonth, dateFormat)}`;
}

/** Months out of order stay selectable; the form validates them. */
export function MonthPickerSheet({ label, name, period, onChange, onClose }: MonthPickerSheetProps): ReactNode {
  const dateFormat = useSettingsStore((settings) => settings.dateFormat);
  const [value, setValue] = useState(period[name]);
  const periodEnd = period.current ? getMonthValue(new Date()) : period.endMonth;
  const isStart = name === 'startMonth';
  const startMonth = (isStart ? value : period.startMonth) ?? '';
  const endMonth = (isStart ? periodEnd : value) ?? '';
  const isOutOfOrder = isMonthBefore(endMonth, startMonth) && !period.current;

  function confirmValue(monthValue: string | null): void {
    onClose();
    onChange(monthValue);
  }

  return (
    <BottomSheet onClose={onClose}>
      <OverlineLabel label={label} style={styles.label} />
      <View style={[styles.row, styles.header]}>
        <AppText variant="headlineSmall" color={value ? 'onSurface' : 'onSurfaceVariant'} style={styles.leadingText}>
          {value ? formatMonthValue(value, dateFormat) : 'Not set'}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {describeAnchor(name, period, dateFormat)}
        </AppText>
      </View>
      <Divider bold />
      <MonthCalendar
        value={value}
        anchorValue={isStart ? periodEnd : period.startMonth}
        isInPeriod={(monthValue) => isMonthInPeriod(monthValue, startMonth, endMonth)}
        onChange={setValue}
        onClear={period[name] ? () => confirmValue(null) : undefined}
      />
      <View style={styles.row}>
        <AppText color={isOutOfOrder ? 'warning' : 'onSurfaceVariant'} style={styles.leadingText}>
          {isOutOfOrder ? 'Ends before start' : formatDuration(startMonth, endMonth)}
        </AppText>
        <View style={styles.buttons}>
          <AppButton variant="text" label="Cancel" onPress={onClose} />
          <AppButton label="Done" onPress={() => confirmValue(value)} />
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xxl, paddingTop: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: SPACING.xxl },
  header: { alignItems: 'baseline', columnGap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  leadingText: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginLeft: 'auto' },
});
