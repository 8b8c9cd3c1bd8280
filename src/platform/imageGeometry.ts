import { clamp } from 'es-toolkit';
import type { Size } from '../domain/images/geometry';
import type { CropRectangle, ImageOperations } from '../services/interfaces/images';

interface ImageGeometry {
  crop: CropRectangle;
  outputSize: Size;
}

// The native croppers validate the origin and the size separately, never their sum.
function clampCrop(crop: CropRectangle, imageSize: Size): CropRectangle {
  const width = clamp(Math.round(crop.width), 1, imageSize.width);
  const height = clamp(Math.round(crop.height), 1, imageSize.height);
  return {
    x: clamp(Math.round(crop.x), 0, imageSize.width - width),
    y: clamp(Math.round(crop.y), 0, imageSize.height - height),
    width,
    height,
  };
}

/** Resolves `operations` to an integer crop inside the rotated image, and an output size that never upscales. */
export function resolveImageGeometry(
  rotatedSize: Size,
  operations: Pick<ImageOperations, 'crop' | 'maxSidePx'>,
): ImageGeometry {
  const fullImage = { x: 0, y: 0, width: rotatedSize.width, height: rotatedSize.height };
  const crop = clampCrop(operations.crop ?? fullImage, rotatedSize);
  const scale = Math.min(1, (operations.maxSidePx ?? Infinity) / Math.max(crop.width, crop.height));
  const scaleSide = (sidePx: number): number => Math.max(1, Math.round(sidePx * scale));
  return { crop, outputSize: { width: scaleSide(crop.width), height: scaleSide(crop.height) } };
}
