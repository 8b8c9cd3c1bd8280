import type { Bounds, Point } from './geometry';

export type CropShape = 'square' | 'free';

/** -1 is the left or top edge, 1 the right or bottom edge, and 0 neither. */
type Edge = -1 | 0 | 1;

export interface CropHandle {
  x: Edge;
  y: Edge;
}

const EDGES: Edge[] = [-1, 0, 1];

function isHandleOfShape({ x, y }: CropHandle, shape: CropShape): boolean {
  'worklet';
  return shape === 'square' ? x !== 0 && y !== 0 : x !== 0 || y !== 0;
}

/** A square crop has a handle on each corner. A free crop also has one on each edge. */
export function listCropHandles(shape: CropShape): CropHandle[] {
  return EDGES.flatMap((x) => EDGES.map((y) => ({ x, y }))).filter((handle) => isHandleOfShape(handle, shape));
}

function findEdge(coordinate: number, start: number, end: number, targetSize: number): Edge | null {
  'worklet';
  // On a small crop the targets shift outward, so that its middle third can still be moved.
  const inset = Math.min(targetSize / 2, (end - start) / 3);
  const outset = targetSize - inset;
  if (coordinate < start - outset || coordinate > end + outset) return null;
  if (coordinate <= start + inset) return -1;
  return coordinate >= end - inset ? 1 : 0;
}

/** Returns the handle whose touch target of `targetSize` contains `point`. */
export function findCropHandle(crop: Bounds, point: Point, targetSize: number, shape: CropShape): CropHandle | null {
  'worklet';
  const x = findEdge(point.x, crop.left, crop.right, targetSize);
  const y = findEdge(point.y, crop.top, crop.bottom, targetSize);
  return x !== null && y !== null && isHandleOfShape({ x, y }, shape) ? { x, y } : null;
}
