import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { useThemeColors } from '../../theme/themes';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { OpacityPressable } from './OpacityPressable';

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text' | 'destructive' | 'destructiveText';

const COLORS_BY_VARIANT: Record<ButtonVariant, { content: ColorToken; fill?: ColorToken; border?: ColorToken }> = {
  filled: { content: 'onPrimary', fill: 'primary' },
  tonal: { content: 'onSecondaryContainer', fill: 'secondaryContainer' },
  outlined: { content: 'primary', border: 'outline' },
  text: { content: 'primary' },
  destructive: { content: 'onError', fill: 'error' },
  destructiveText: { content: 'error' },
};

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Draws a 40 dp pill inside the full touch target, for headers. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A pill button whose label wraps at large font scales, where Paper's `Button` truncates it. */
export function AppButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: AppButtonProps): ReactNode {
  const colors = useThemeColors();
  const { content, fill, border } = COLORS_BY_VARIANT[variant];
  const contentColor = isDisabled ? 'onSurfaceDisabled' : content;

  return (
    <OpacityPressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          isCompact && styles.compactPill,
          !fill && !border && styles.textPill,
          fill && { backgroundColor: colors[isDisabled ? 'surfaceDisabled' : fill] },
          border && { borderWidth: 1, borderColor: colors[border] },
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[contentColor]} />}
        {icon && !isBusy && <AppIcon name={icon} size={20} color={contentColor} />}
        <AppText
          variant="labelLarge"
          color={contentColor}
          maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : undefined}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  compactPill: { minHeight: 40, paddingHorizontal: SPACING.lg },
  textPill: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
