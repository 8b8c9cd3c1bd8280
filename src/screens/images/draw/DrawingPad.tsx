import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { AppText } from '../../../components/AppText';
import { formatCount } from '../../../domain/formatCount';
import { buildStrokePath, PEN, type Stroke } from '../../../domain/images/strokeGeometry';
import { LIGHT_COLORS, PAGE_COLORS } from '../../../theme/colors';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../theme/tokens';
import { useEditorCardWidth } from '../EditorCard';

const PAD_HEIGHT = 260;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DrawingPadProps {
  strokes: readonly Stroke[];
  onStrokeEnd: (stroke: Stroke) => void;
}

/** A white pad in both themes. The stroke under the finger is drawn on the UI thread. */
export function DrawingPad({ strokes, onStrokeEnd }: DrawingPadProps): ReactNode {
  const width = useEditorCardWidth();
  const liveStroke = useSharedValue<Stroke>([]);
  const isDrawing = useSharedValue(false);
  const livePathProps = useAnimatedProps(() => ({ d: buildStrokePath(liveStroke.get()) }));

  // A finished stroke stays in the live path until `strokes` renders it, so that it does not flicker.
  useEffect(() => {
    scheduleOnUI(() => {
      if (!isDrawing.get()) liveStroke.set([]);
    });
  }, [strokes, isDrawing, liveStroke]);

  const gesture = Gesture.Pan()
    .withTestId('draw')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      isDrawing.set(true);
      liveStroke.set([{ x, y }]);
    })
    .onUpdate(({ x, y }) =>
      liveStroke.set([...liveStroke.get(), { x: clamp(x, 0, width), y: clamp(y, 0, PAD_HEIGHT) }]),
    )
    // A tap never activates the pan, and still draws a dot.
    .onFinalize(() => {
      isDrawing.set(false);
      scheduleOnRN(onStrokeEnd, liveStroke.get());
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Signature pad, ${formatCount(strokes.length, 'stroke')}`}
        style={styles.pad}
      >
        <View style={styles.baseline}>
          <AppText variant="bodySmall" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.hint}>
            Sign above the line
          </AppText>
        </View>
        <Svg width="100%" height="100%" style={styles.ink}>
          <G fill="none" stroke={PEN.color} strokeWidth={PEN.width} strokeLinecap="round" strokeLinejoin="round">
            {strokes.map((stroke, index) => (
              <Path key={index} d={buildStrokePath(stroke)} />
            ))}
            <AnimatedPath animatedProps={livePathProps} />
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { height: PAD_HEIGHT, backgroundColor: PAGE_COLORS.paper },
  baseline: {
    position: 'absolute',
    top: '72%',
    right: SPACING.xxl,
    left: SPACING.xxl,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: LIGHT_COLORS.outline,
  },
  hint: { textAlign: 'center', color: LIGHT_COLORS.onSurfaceVariant },
  ink: { zIndex: 1, pointerEvents: 'none' },
});
