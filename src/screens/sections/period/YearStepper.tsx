import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { AppIconButton } from '../../../components/controls/AppIconButton';
import { OpacityPressable } from '../../../components/controls/OpacityPressable';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../../theme/tokens';

const MIN_YEAR = 1940;
const MAX_YEAR = 2099;

interface YearStepperProps {
  firstYear: number;
  /** Differs from `firstYear` while the year list is open. */
  lastYear?: number;
  onStep: (direction: -1 | 1) => void;
  onToggleYearList: () => void;
}

export function YearStepper({
  firstYear,
  lastYear = firstYear,
  onStep,
  onToggleYearList,
}: YearStepperProps): ReactNode {
  const isYearListOpen = lastYear !== firstYear;
  const text = isYearListOpen ? `${firstYear} – ${lastYear}` : String(firstYear);
  const unit = isYearListOpen ? 'years' : 'year';
  return (
    <View style={styles.row}>
      <AppIconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        isDisabled={firstYear <= MIN_YEAR}
        onPress={() => onStep(-1)}
      />
      <OpacityPressable
        role="button"
        aria-label="Year list"
        aria-expanded={isYearListOpen}
        accessibilityValue={{ text }}
        onPress={onToggleYearList}
        style={styles.toggle}
      >
        <AppText variant="titleMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {text}
        </AppText>
        <AppIcon name={isYearListOpen ? 'menu-up' : 'menu-down'} color="onSurface" />
      </OpacityPressable>
      <AppIconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        isDisabled={lastYear >= MAX_YEAR}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  toggle: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xxl,
    paddingRight: SPACING.md,
  },
});
