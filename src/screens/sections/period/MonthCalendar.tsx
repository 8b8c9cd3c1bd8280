import { format } from 'date-fns/format';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../../components/controls/AppButton';
import { AppChip } from '../../../components/controls/AppChip';
import { buildMonthValue, getMonthValue, parseMonthValue } from '../../../domain/dates/monthValue';
import { playHaptic } from '../../../services/playHaptic';
import { SPACING } from '../../../theme/tokens';
import { PickerGrid } from './PickerGrid';
import { YearStepper } from './YearStepper';

const YEARS_PER_PAGE = 16;
// The page of the current year also holds the four years after it, for an expected degree.
const PAST_YEAR_COUNT = 11;

interface MonthCalendarProps {
  value: string | null;
  /** The other end of the period. Its year is shown while `value` has none. */
  anchorValue: string | null;
  isInPeriod: (value: string) => boolean;
  onChange: (value: string) => void;
  onClear?: () => void;
}

function getFirstYearOfPage(year: number, currentYear: number): number {
  const baseYear = currentYear - PAST_YEAR_COUNT;
  return baseYear + Math.floor((year - baseYear) / YEARS_PER_PAGE) * YEARS_PER_PAGE;
}

/** The months of one year, or the year list. The list has pages, because scrolling would compete with its sheet. */
export function MonthCalendar({ value, anchorValue, isInPeriod, onChange, onClear }: MonthCalendarProps): ReactNode {
  const [firstListedYear, setFirstListedYear] = useState<number | null>(null);
  const currentYear = new Date().getFullYear();
  const selection = parseMonthValue(value ?? '');
  const year = selection?.year ?? parseMonthValue(anchorValue ?? '')?.year ?? currentYear;
  const gridProps = { selectedValue: value, anchorValue, isInPeriod };

  function selectValue(monthValue: string): void {
    playHaptic('selection');
    onChange(monthValue);
  }

  function selectYear(selectedYear: number): void {
    selectValue(buildMonthValue({ year: selectedYear, month: selection?.month ?? null }));
    setFirstListedYear(null);
  }

  if (firstListedYear !== null) {
    const years = range(firstListedYear, firstListedYear + YEARS_PER_PAGE).map(String);
    return (
      <View style={styles.container}>
        <YearStepper
          firstYear={firstListedYear}
          lastYear={firstListedYear + YEARS_PER_PAGE - 1}
          onStep={(direction) => setFirstListedYear(firstListedYear + direction * YEARS_PER_PAGE)}
          onToggleYearList={() => setFirstListedYear(null)}
        />
        <PickerGrid
          {...gridProps}
          cells={years.map((label) => ({ value: label, label }))}
          onSelect={(yearValue) => selectYear(Number(yearValue))}
        />
      </View>
    );
  }

  const monthCells = range(12).map((monthIndex) => {
    const date = new Date(year, monthIndex);
    return { value: getMonthValue(date), label: format(date, 'MMM'), accessibilityLabel: format(date, 'MMMM yyyy') };
  });
  return (
    <View style={styles.container}>
      <YearStepper
        firstYear={year}
        onStep={(direction) => selectYear(year + direction)}
        onToggleYearList={() => setFirstListedYear(getFirstYearOfPage(year, currentYear))}
      />
      <PickerGrid {...gridProps} cells={monthCells} onSelect={selectValue} />
      <View style={styles.options}>
        <AppChip label="Year only" isSelected={selection?.month === null} onPress={() => selectValue(String(year))} />
        {onClear && <AppButton variant="text" label="Clear" onPress={onClear} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.xxl },
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginBottom: SPACING.sm },
});
