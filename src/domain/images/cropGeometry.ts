import type { CropHandle, CropShape } from './cropHandles';
import { getBoundsSize, type Bounds, type Point, type Size } from './geometry';

// Lengths are in image pixels. The 'worklet' functions also run on the UI thread, where libraries are unavailable.

const MIN_SIDE_RATIO = 0.1;

function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

function getMinSide({ width, height }: Size): number {
  'worklet';
  return Math.min(MIN_SIDE_RATIO * Math.max(width, height), width, height);
}

/** Returns the largest centered crop of `shape`. */
export function getInitialCrop(imageSize: Size, shape: CropShape): Bounds {
  const side = Math.min(imageSize.width, imageSize.height);
  const { width, height } = shape === 'square' ? { width: side, height: side } : imageSize;
  const left = (imageSize.width - width) / 2;
  const top = (imageSize.height - height) / 2;
  return { left, top, right: left + width, bottom: top + height };
}

export function moveCrop({ left, top, right, bottom }: Bounds, offset: Point, imageSize: Size): Bounds {
  'worklet';
  const x = clamp(offset.x, -left, imageSize.width - right);
  const y = clamp(offset.y, -top, imageSize.height - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

function resizeFreeCrop(crop: Bounds, handle: CropHandle, offset: Point, imageSize: Size): Bounds {
  'worklet';
  const { left, top, right, bottom } = crop;
  const minSide = getMinSide(imageSize);
  return {
    left: handle.x < 0 ? clamp(left + offset.x, 0, right - minSide) : left,
    top: handle.y < 0 ? clamp(top + offset.y, 0, bottom - minSide) : top,
    right: handle.x > 0 ? clamp(right + offset.x, left + minSide, imageSize.width) : right,
    bottom: handle.y > 0 ? clamp(bottom + offset.y, top + minSide, imageSize.height) : bottom,
  };
}

function resizeSquareCrop(crop: Bounds, corner: CropHandle, offset: Point, imageSize: Size): Bounds {
  'worklet';
  const growth = Math.min(
    (corner.x * offset.x + corner.y * offset.y) / 2,
    corner.x < 0 ? crop.left : imageSize.width - crop.right,
    corner.y < 0 ? crop.top : imageSize.height - crop.bottom,
  );
  return resizeFreeCrop(crop, corner, { x: corner.x * growth, y: corner.y * growth }, imageSize);
}

/** Returns `crop` after dragging `handle` by `offset`. Without a handle the whole crop moves. */
export function dragCrop(
  crop: Bounds,
  handle: CropHandle | null,
  offset: Point,
  imageSize: Size,
  shape: CropShape,
): Bounds {
  'worklet';
  if (!handle) return moveCrop(crop, offset, imageSize);
  const resizeCrop = shape === 'square' ? resizeSquareCrop : resizeFreeCrop;
  return resizeCrop(crop, handle, offset, imageSize);
}

/** Changes the size of `crop` about its center, shifting it where it would leave the image. */
export function growCrop(crop: Bounds, growth: Point, imageSize: Size, shape: CropShape): Bounds {
  const size = getBoundsSize(crop);
  const maxSize = getBoundsSize(getInitialCrop(imageSize, shape));
  const width = clamp(size.width + growth.x, getMinSide(imageSize), maxSize.width);
  const height = clamp(size.height + growth.y, getMinSide(imageSize), maxSize.height);
  const origin = { x: crop.left + (size.width - width) / 2, y: crop.top + (size.height - height) / 2 };
  return moveCrop({ left: 0, top: 0, right: width, bottom: height }, origin, imageSize);
}

/** Returns the crop that selects the same pixels after the image turns 90 degrees clockwise. */
export function rotateCrop({ left, top, right, bottom }: Bounds, imageSize: Size): Bounds {
  return { left: imageSize.height - bottom, top: left, right: imageSize.height - top, bottom: right };
}
