import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useThemeColors } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { StatusLine } from './StatusLine';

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
      <StatusLine
        variant="labelMedium"
        icon={isComplete ? 'check-circle' : undefined}
        color={isComplete ? 'secondary' : 'onSurface'}
        text={label}
      />
      <View style={[styles.bar, { backgroundColor: trackColor }]}>
        <Animated.View style={[styles.bar, { backgroundColor: fillColor }, widthStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  bar: { height: 4, borderRadius: RADIUS.full },
});
