import { findKey } from 'es-toolkit';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
// This ScrollView, unlike React Native's, also scrolls inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { Icon } from 'react-native-paper';
import { ACCENT_COLORS } from '../../domain/accentColors';
import { playHaptic } from '../../services/playHaptic';
import { PAGE_COLORS } from '../../theme/colors';
import { useThemeColors } from '../../theme/themes';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { OpacityPressable } from './OpacityPressable';

interface AccentSwatchesProps {
  label: string;
  value: string;
  onChange: (accentColor: string) => void;
}

/** Returns a width at which the edge of the row cuts a swatch in half, which shows that the row scrolls. */
function getSwatchWidth(rowWidth: number): number {
  const availableWidth = rowWidth - SPACING.md;
  return availableWidth / (Math.round(availableWidth / MIN_TOUCH_TARGET) - 0.5);
}

/** A labeled, scrolling row of the accent palette. It has its own side padding, so give it the full width. */
export function AccentSwatches({ label, value, onChange }: AccentSwatchesProps): ReactNode {
  const colors = useThemeColors();
  const scrollViewRef = useRef<ScrollView>(null);
  const rowWidth = useWindowDimensions().width;
  const swatchWidth = getSwatchWidth(rowWidth);

  function scrollToSelection(): void {
    const selectedIndex = Object.values<string>(ACCENT_COLORS).indexOf(value);
    const x = SPACING.md + (selectedIndex + 1.5) * swatchWidth - rowWidth;
    if (x > 0) scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  function handleSelect(accentColor: string): void {
    playHaptic('selection');
    onChange(accentColor);
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <View style={styles.header}>
        <AppText variant="titleSmall">{label}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {findKey(ACCENT_COLORS, (accentColor) => accentColor === value)}
        </AppText>
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={scrollToSelection}
        contentContainerStyle={styles.swatches}
      >
        {Object.entries(ACCENT_COLORS).map(([colorName, accentColor]) => {
          const isSelected = accentColor === value;
          return (
            <OpacityPressable
              key={colorName}
              role="radio"
              aria-label={colorName}
              aria-checked={isSelected}
              onPress={() => handleSelect(accentColor)}
              style={[styles.target, { width: swatchWidth }]}
            >
              <View aria-hidden style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
                <View style={[styles.swatch, { backgroundColor: accentColor, borderColor: colors.outline }]}>
                  {isSelected && <Icon source="check" size={20} color={PAGE_COLORS.paper} />}
                </View>
              </View>
            </OpacityPressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xl,
  },
  swatches: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  target: { height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.full },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.full,
  },
});
