import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { listCropHandles, type CropHandle, type CropShape } from '../../../domain/images/cropHandles';
import type { Bounds, Point } from '../../../domain/images/geometry';
import { LIGHT_COLORS, PAGE_COLORS } from '../../../theme/colors';

// The scrim is a border around the frame, wide enough to reach every edge of the canvas.
const SCRIM_WIDTH = 1000;
const HANDLE_LENGTH = 24;
const HANDLE_THICKNESS = 5;

interface CropFrameProps {
  crop: SharedValue<Bounds>;
  shape: CropShape;
  origin: Point;
  scale: number;
}

/** A handle is a box at a corner or mid-edge of the frame, with a border on each side that it resizes. */
function getHandleStyle({ x, y }: CropHandle): ViewStyle {
  const getOffset = (edge: number): number => -HANDLE_LENGTH / 2 - (edge * (HANDLE_LENGTH - HANDLE_THICKNESS)) / 2;
  return {
    left: `${50 + 50 * x}%`,
    top: `${50 + 50 * y}%`,
    transform: [{ translateX: getOffset(x) }, { translateY: getOffset(y) }],
    borderLeftWidth: x < 0 ? HANDLE_THICKNESS : 0,
    borderRightWidth: x > 0 ? HANDLE_THICKNESS : 0,
    borderTopWidth: y < 0 ? HANDLE_THICKNESS : 0,
    borderBottomWidth: y > 0 ? HANDLE_THICKNESS : 0,
  };
}

/** Outlines `crop` with its handles and dims everything outside it. */
export function CropFrame({ crop, shape, origin, scale }: CropFrameProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = crop.get();
    return {
      left: origin.x + left * scale,
      top: origin.y + top * scale,
      width: (right - left) * scale,
      height: (bottom - top) * scale,
    };
  });

  return (
    <Animated.View testID="crop-frame" style={[styles.frame, positionStyle]}>
      <View style={styles.scrim} />
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
      {listCropHandles(shape).map((handle) => (
        <View
          key={`${handle.x},${handle.y}`}
          testID={`crop-handle:${handle.x},${handle.y}`}
          style={[styles.handle, getHandleStyle(handle)]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  // Without `overflow: 'hidden'`, iOS draws a translucent border into a bitmap on every resize.
  scrim: {
    position: 'absolute',
    inset: -SCRIM_WIDTH,
    borderWidth: SCRIM_WIDTH,
    borderColor: LIGHT_COLORS.scrim,
    overflow: 'hidden',
  },
  outline: { borderWidth: 1, borderColor: PAGE_COLORS.paper },
  handle: {
    position: 'absolute',
    width: HANDLE_LENGTH,
    height: HANDLE_LENGTH,
    borderColor: LIGHT_COLORS.inversePrimary,
  },
});
