import { clamp, windowed } from 'es-toolkit';
import { getBoundsSize, type Bounds, type Point, type Size } from './geometry';
import { flattenStroke, PEN, type Stroke } from './strokeGeometry';

export interface AlphaMask extends Size {
  /** One opacity from 0 to 255 per pixel, row by row. */
  alphas: Uint8Array;
}

const MAX_PIXELS_PER_DP = 3;

function getInkBounds(points: Point[]): Bounds {
  const radius = PEN.width / 2;
  return points.reduce<Bounds>(
    (bounds, { x, y }) => ({
      left: Math.min(bounds.left, x - radius),
      top: Math.min(bounds.top, y - radius),
      right: Math.max(bounds.right, x + radius),
      bottom: Math.max(bounds.bottom, y + radius),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

function getDistanceToSegment(x: number, y: number, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const dotProduct = (x - start.x) * deltaX + (y - start.y) * deltaY;
  const ratio = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  return Math.hypot(x - start.x - ratio * deltaX, y - start.y - ratio * deltaY);
}

/** Draws an antialiased line with round caps. */
function drawSegment({ width, height, alphas }: AlphaMask, start: Point, end: Point, radius: number): void {
  const left = Math.max(0, Math.floor(Math.min(start.x, end.x) - radius));
  const top = Math.max(0, Math.floor(Math.min(start.y, end.y) - radius));
  const right = Math.min(width, Math.ceil(Math.max(start.x, end.x) + radius));
  const bottom = Math.min(height, Math.ceil(Math.max(start.y, end.y) + radius));
  for (let y = top; y < bottom; y += 1) {
    for (let x = left; x < right; x += 1) {
      const coverage = clamp(radius + 0.5 - getDistanceToSegment(x + 0.5, y + 0.5, start, end), 0, 1);
      const index = y * width + x;
      alphas[index] = Math.max(alphas[index] ?? 0, Math.round(255 * coverage));
    }
  }
}

/** Draws `strokes` into a mask that is trimmed to the ink and at most `maxSidePx` on its longer side. */
export function rasterizeStrokes(strokes: readonly Stroke[], maxSidePx: number): AlphaMask {
  const polylines = strokes.map(flattenStroke);
  const points = polylines.flat();
  if (points.length === 0) throw new Error('strokes must contain at least one point');

  const bounds = getInkBounds(points);
  const inkSize = getBoundsSize(bounds);
  const scale = Math.min(MAX_PIXELS_PER_DP, maxSidePx / Math.max(inkSize.width, inkSize.height));
  const width = Math.round(inkSize.width * scale);
  const height = Math.round(inkSize.height * scale);
  const mask = { width, height, alphas: new Uint8Array(width * height) };

  for (const polyline of polylines) {
    const vertices = polyline.map(({ x, y }) => ({ x: (x - bounds.left) * scale, y: (y - bounds.top) * scale }));
    for (const [start, end] of windowed(vertices, 2)) {
      if (start && end) drawSegment(mask, start, end, (PEN.width * scale) / 2);
    }
  }
  return mask;
}
