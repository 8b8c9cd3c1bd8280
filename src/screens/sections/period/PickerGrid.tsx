import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { OpacityPressable } from '../../../components/controls/OpacityPressable';
import { useThemeColors } from '../../../theme/themes';
import { MIN_TOUCH_TARGET, SPACING } from '../../../theme/tokens';

const COLUMN_COUNT = 4;
const CELL_RADIUS = MIN_TOUCH_TARGET / 2;
// The largest scale at which a four-digit year fits a quarter of a 360 dp screen.
const MAX_CELL_FONT_SCALE = 1.6;

interface PickerCell {
  /** `YYYY-MM` or `YYYY`. */
  value: string;
  label: string;
  accessibilityLabel?: string;
}

interface PickerGridProps {
  cells: PickerCell[];
  selectedValue: string | null;
  /** The other end of the period. */
  anchorValue: string | null;
  isInPeriod: (value: string) => boolean;
  onSelect: (value: string) => void;
}

/** Months or years as radio buttons. A band joins the cells that are in the period. */
export function PickerGrid({ cells, selectedValue, anchorValue, isInPeriod, onSelect }: PickerGridProps): ReactNode {
  const colors = useThemeColors();
  const hasBand = (cell: PickerCell | undefined): boolean => cell !== undefined && isInPeriod(cell.value);

  function renderCell(cell: PickerCell, columnIndex: number, row: PickerCell[]): ReactNode {
    // The cell of a year also matches the months of that year.
    const isSelected = selectedValue?.startsWith(cell.value) ?? false;
    const isAnchor = anchorValue?.startsWith(cell.value);
    return (
      <OpacityPressable
        key={cell.value}
        role="radio"
        aria-label={cell.accessibilityLabel ?? cell.label}
        aria-checked={isSelected}
        onPress={() => onSelect(cell.value)}
        style={[
          styles.cell,
          hasBand(cell) && { backgroundColor: colors.elevation.level3 },
          !hasBand(row[columnIndex - 1]) && styles.bandStart,
          !hasBand(row[columnIndex + 1]) && styles.bandEnd,
        ]}
      >
        <View
          style={[
            styles.pill,
            isAnchor && { backgroundColor: colors.secondaryContainer },
            isSelected && { backgroundColor: colors.primary },
          ]}
        >
          <AppText
            variant="labelLarge"
            color={isSelected ? 'onPrimary' : 'onSurface'}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          >
            {cell.label}
          </AppText>
        </View>
      </OpacityPressable>
    );
  }

  return chunk(cells, COLUMN_COUNT).map((row, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {row.map(renderCell)}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: SPACING.sm },
  cell: { flex: 1 },
  bandStart: { borderTopLeftRadius: CELL_RADIUS, borderBottomLeftRadius: CELL_RADIUS },
  bandEnd: { borderTopRightRadius: CELL_RADIUS, borderBottomRightRadius: CELL_RADIUS },
  pill: {
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CELL_RADIUS,
    overflow: 'hidden',
  },
});
