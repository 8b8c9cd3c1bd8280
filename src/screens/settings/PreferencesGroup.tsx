import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedRow } from '../../components/controls/SegmentedRow';
import { LabeledGroup } from '../../components/LabeledGroup';
import { DividedCard } from '../../components/lists/DividedCard';
import { formatMonthValue, getMonthValue } from '../../domain/dates/monthValue';
import { settingsSchema } from '../../domain/settings';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { SPACING } from '../../theme/tokens';
import { AccentColorsRow } from './AccentColorsRow';

const THEME_OPTIONS = [
  { value: 'automatic', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const PAPER_SIZE_OPTIONS = settingsSchema.shape.paperSize.options.map((value) => ({ value, label: value }));

export function PreferencesGroup(): ReactNode {
  const settings = useSettingsStore();
  const currentMonth = getMonthValue(new Date());
  const dateFormatOptions = settingsSchema.shape.dateFormat.options.map((value) => ({
    value,
    label: formatMonthValue(currentMonth, value),
  }));

  return (
    <LabeledGroup label="Preferences">
      <DividedCard dividerInset={SPACING.lg}>
        <SegmentedRow
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.themeMode}
          onChange={(themeMode) => updateSettings({ themeMode })}
          style={styles.row}
        />
        <SegmentedRow
          label="Paper size"
          options={PAPER_SIZE_OPTIONS}
          value={settings.paperSize}
          onChange={(paperSize) => updateSettings({ paperSize })}
          style={styles.row}
        />
        <SegmentedRow
          label="Date format"
          options={dateFormatOptions}
          value={settings.dateFormat}
          onChange={(dateFormat) => updateSettings({ dateFormat })}
          style={styles.row}
        />
        <AccentColorsRow />
      </DividedCard>
    </LabeledGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
