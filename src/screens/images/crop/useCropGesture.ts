import { useLayoutEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dragCrop } from '../../../domain/images/cropGeometry';
import { findCropHandle } from '../../../domain/images/cropHandles';
import type { Bounds, Point } from '../../../domain/images/geometry';
import { playHaptic } from '../../../services/playHaptic';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import type { CropControlProps } from './cropControlProps';

/**
 * Drags `liveCrop` on the UI thread and reports it on release. The image is drawn at `origin`, `scale` dp per pixel.
 * One gesture hit-tests all handles, because their touch targets would overlap on a small crop.
 */
export function useCropGesture(
  { crop, imageSize, shape, onChange }: CropControlProps,
  origin: Point,
  scale: number,
): { gesture: PanGesture; liveCrop: SharedValue<Bounds> } {
  const liveCrop = useSharedValue(crop);
  const dragStart = useSharedValue({ crop, x: 0, y: 0 });

  useLayoutEffect(() => liveCrop.set(crop), [liveCrop, crop]);

  const gesture = Gesture.Pan()
    .withTestId('crop')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => dragStart.set({ crop: liveCrop.get(), x, y }))
    .onStart(() => scheduleOnRN(playHaptic, 'impact'))
    .onUpdate(({ x, y }) => {
      const start = dragStart.get();
      const startPoint = { x: (start.x - origin.x) / scale, y: (start.y - origin.y) / scale };
      const handle = findCropHandle(start.crop, startPoint, MIN_TOUCH_TARGET / scale, shape);
      const offset = { x: (x - start.x) / scale, y: (y - start.y) / scale };
      liveCrop.set(dragCrop(start.crop, handle, offset, imageSize, shape));
    })
    .onEnd(() => {
      scheduleOnRN(playHaptic, 'impact');
      scheduleOnRN(onChange, liveCrop.get());
    });

  return { gesture, liveCrop };
}
