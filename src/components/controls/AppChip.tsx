import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../theme/themes';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { OpacityPressable } from './OpacityPressable';

interface AppChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When set, the chip has the radio role and this state. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function AppChip({ label, onPress, icon, isSelected, accessibilityLabel = label }: AppChipProps): ReactNode {
  const colors = useThemeColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.secondaryContainer }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <OpacityPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, (icon || isSelected) && styles.chipWithIcon, colorStyle]}>
        {isSelected && <AppIcon name="check" size={18} color="onSecondaryContainer" />}
        {icon && <AppIcon name={icon} size={18} color="primary" />}
        <AppText variant="labelLarge" color={isSelected ? 'onSecondaryContainer' : 'onSurface'} style={styles.label}>
          {label}
        </AppText>
      </View>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  chipWithIcon: { gap: SPACING.xs, paddingLeft: SPACING.sm },
  label: { flexShrink: 1, fontSize: 14 },
});
