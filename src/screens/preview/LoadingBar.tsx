import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useThemeColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';

const CYCLE_DURATION_MS = 1200;
const SEGMENT_WIDTH_RATIO = 0.4;

/** An indeterminate bar along the top of its parent. Unlike Paper's, it stops when motion is reduced. */
export function LoadingBar({ label }: { label: string }): ReactNode {
  const colors = useThemeColors();
  const { width } = useWindowDimensions();
  const positionRatio = useSharedValue(-SEGMENT_WIDTH_RATIO);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: positionRatio.get() * width }] }));

  useEffect(() => {
    positionRatio.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS }), -1));
  }, [positionRatio]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.secondaryContainer }]}
    >
      <Animated.View style={[styles.segment, { backgroundColor: colors.primary }, positionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, right: 0, left: 0, overflow: 'hidden' },
  segment: { width: `${SEGMENT_WIDTH_RATIO * 100}%`, height: 4, borderRadius: RADIUS.full },
});
