export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getBoundsSize({ left, top, right, bottom }: Bounds): Size {
  'worklet';
  return { width: right - left, height: bottom - top };
}

/** Returns the size after a rotation by a multiple of 90 degrees. */
export function getRotatedSize({ width, height }: Size, rotationDegrees = 0): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}
