import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { OpacityPressable } from '../../components/controls/OpacityPressable';
import { useThemeColors } from '../../theme/themes';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';

interface BarButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

/** An icon above its label. */
export function BarButton({ icon, label, isDisabled, isBusy = false, onPress }: BarButtonProps): ReactNode {
  const colors = useThemeColors();
  const color = isDisabled ? 'onSurfaceDisabled' : 'primary';
  return (
    <OpacityPressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} />
      ) : (
        <AppIcon name={icon} color={color} />
      )}
      <AppText variant="labelMedium" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 56,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
  },
  spinner: { height: 24 },
});
