import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/AppText';
import type { WorkingImage } from '../../../services/images/workingImage';
import { LIGHT_COLORS, PAGE_COLORS } from '../../../theme/colors';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../../theme/tokens';
import { useEditorCardWidth } from '../EditorCard';
import type { CropControlProps } from './cropControlProps';
import { CropFrame } from './CropFrame';
import { describeCrop } from './describeCrop';
import { useCropGesture } from './useCropGesture';

interface CropCanvasProps extends CropControlProps {
  image: WorkingImage;
  rotationDegrees: number;
  height: number;
}

/** The image under its draggable frame. It is dark in both themes. */
export function CropCanvas({ image, rotationDegrees, height, ...cropProps }: CropCanvasProps): ReactNode {
  const { crop, imageSize, shape } = cropProps;
  const width = useEditorCardWidth();
  // The margin holds the outer half of each handle's touch target.
  const scale = Math.min((width - MIN_TOUCH_TARGET) / imageSize.width, (height - MIN_TOUCH_TARGET) / imageSize.height);
  const origin = { x: (width - imageSize.width * scale) / 2, y: (height - imageSize.height * scale) / 2 };
  const { gesture, liveCrop } = useCropGesture(cropProps, origin, scale);
  const imageStyle = {
    width: image.width * scale,
    height: image.height * scale,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Crop area, ${describeCrop(crop, imageSize)}`}
          style={[styles.canvas, { height }]}
        >
          <View style={[styles.paper, imageStyle]}>
            <Image aria-hidden source={{ uri: image.uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
          </View>
          <CropFrame crop={liveCrop} shape={shape} origin={origin} scale={scale} />
        </View>
      </GestureDetector>
      <AppText aria-hidden variant="labelMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.hint}>
        {shape === 'square' ? 'Drag the square or one of its corners' : 'Drag a corner or edge to crop'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: LIGHT_COLORS.onSurfaceVariant },
  canvas: { alignItems: 'center', justifyContent: 'center' },
  paper: { backgroundColor: PAGE_COLORS.paper, pointerEvents: 'none' },
  hint: {
    marginTop: -SPACING.sm,
    paddingBottom: SPACING.md,
    textAlign: 'center',
    color: LIGHT_COLORS.inverseOnSurface,
    pointerEvents: 'none',
  },
});
