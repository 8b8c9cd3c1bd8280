import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useThemeColors } from '../../theme/themes';

const DIAMETER = 84;
const STROKE_WIDTH = 7;
const CIRCLE = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: (DIAMETER - STROKE_WIDTH) / 2, strokeWidth: STROKE_WIDTH };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const ANIMATION_DURATION_MS = 300;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function CoverageRing({ percent }: { percent: number }): ReactNode {
  const colors = useThemeColors();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - percent / 100), { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Keyword coverage"
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.ring}
    >
      <View style={styles.circles}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE} fill="none" stroke={colors.successContainer} />
          <AnimatedCircle
            {...CIRCLE}
            fill="none"
            stroke={colors.secondary}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {/* The ring cannot grow; the sentence beside it gives the figure at the user's font size. */}
      <AppText variant="titleLarge" maxFontSizeMultiplier={1.1}>{`${percent}%`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
