import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { playHaptic } from '../../services/playHaptic';
import { useThemeColors } from '../../theme/themes';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { OpacityPressable } from './OpacityPressable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

export interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useThemeColors();

  function handleSelect(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <OpacityPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => handleSelect(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                { borderColor: colors.outline },
                index === 0 && styles.firstSegment,
                index === options.length - 1 && styles.lastSegment,
                isSelected && { backgroundColor: colors.secondaryContainer },
              ]}
            >
              <AppText
                variant="labelLarge"
                color={isSelected ? 'onSecondaryContainer' : 'onSurface'}
                maxFontSizeMultiplier={1.6}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </OpacityPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { flex: 1, paddingVertical: SPACING.xs },
  segment: {
    flexGrow: 1,
    minHeight: 40,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 1,
    borderLeftWidth: 0,
  },
  firstSegment: { borderLeftWidth: 1, borderTopLeftRadius: RADIUS.sheet, borderBottomLeftRadius: RADIUS.sheet },
  lastSegment: { borderTopRightRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  label: { fontSize: 14, textAlign: 'center' },
});
