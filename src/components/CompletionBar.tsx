import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useThemeColors } from '../theme/themes';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const ANIMATION_DURATION_MS = 300;

interface CompletionBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** `success` is teal at any progress; `primary` turns teal once complete. */
  tone?: 'primary' | 'success';
}

export function CompletionBar({ label, progress, tone = 'primary' }: CompletionBarProps): ReactNode {
  const colors = useThemeColors();
  const isComplete = progress >= 1;
  const trackColor = tone === 'success' ? colors.successContainer : colors.primaryContainer;
  const fillColor = tone === 'success' || isComplete ? colors.secondary : colors.primary;
  const percent = Math.round(progress * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.container}
    >
      <View style={styles.labelRow}>
        {isComplete && <AppIcon name="check-circle" size={16} color="secondary" />}
        <AppText variant="labelMedium" color={isComplete ? 'secondary' : 'onSurface'} style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: trackColor }]}>
        <Animated.View style={[styles.bar, { backgroundColor: fillColor }, widthStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
  bar: { height: 4, borderRadius: RADIUS.full },
});
