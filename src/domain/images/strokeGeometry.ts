import { range } from 'es-toolkit';
import type { Point } from './geometry';

/** The touch samples of one pen stroke, in dp. */
export type Stroke = readonly Point[];

interface QuadraticCurve {
  start: Point;
  control: Point;
  end: Point;
}

export const PEN = { color: '#16225C', width: 3.5 };

const SEGMENTS_PER_CURVE = 6;

function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

/** Each sample is the control point of a curve between the midpoints to its neighbors, so the curves join smoothly. */
function smoothStroke(stroke: Stroke): QuadraticCurve[] {
  'worklet';
  return stroke.map((control, index) => ({
    start: interpolatePoint(control, stroke[index - 1] ?? control, 0.5),
    control,
    end: interpolatePoint(control, stroke[index + 1] ?? control, 0.5),
  }));
}

/** Returns the smoothed stroke as SVG path data. */
export function buildStrokePath(stroke: Stroke): string {
  'worklet';
  const firstPoint = stroke[0];
  if (!firstPoint) return '';
  const curveCommands = smoothStroke(stroke).map(({ control, end }) => `Q${control.x} ${control.y} ${end.x} ${end.y}`);
  return `M${firstPoint.x} ${firstPoint.y} ${curveCommands.join(' ')}`;
}

/** Returns the smoothed stroke as the vertices of a polyline. */
export function flattenStroke(stroke: Stroke): Point[] {
  const curvePoints = smoothStroke(stroke).flatMap(({ start, control, end }) =>
    range(SEGMENTS_PER_CURVE).map((index) => {
      const ratio = index / SEGMENTS_PER_CURVE;
      return interpolatePoint(interpolatePoint(start, control, ratio), interpolatePoint(control, end, ratio), ratio);
    }),
  );
  return [...curvePoints, ...stroke.slice(-1)];
}
