import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playHaptic } from '../../services/playHaptic';
import { useThemeColors } from '../../theme/themes';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { OpacityPressable } from './OpacityPressable';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 150 };

interface SwitchRowProps extends PropsWithChildren {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A Material 3 switch whose whole row is the touch target. `children` appear under the label. */
export function SwitchRow({ label, value, onChange, children }: SwitchRowProps): ReactNode {
  const colors = useThemeColors();
  const trackStyle = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_TIMING) },
      { scale: withTiming(value ? 1 : 2 / 3, THUMB_TIMING) },
    ],
  }));

  function handlePress(): void {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <OpacityPressable role="switch" aria-label={label} aria-checked={value} onPress={handlePress} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="titleSmall">{label}</AppText>
        {children}
      </View>
      <View style={[styles.track, trackStyle]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.outline }, thumbStyle]}
        />
      </View>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: RADIUS.full },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full },
});
