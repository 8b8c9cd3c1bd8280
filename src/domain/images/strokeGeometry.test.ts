import { buildStrokePath, flattenStroke } from './strokeGeometry';

const START = { x: 0, y: 0 };
const CORNER = { x: 80, y: 0 };
const END = { x: 80, y: 80 };

it('builds a path of curves that join at the midpoints between samples', () => {
  expect(buildStrokePath([START, CORNER, END])).toBe('M0 0 Q0 0 40 0 Q80 0 80 40 Q80 80 80 80');
});

it('builds an empty path without samples', () => {
  expect(buildStrokePath([])).toBe('');
});

it('keeps the endpoints of a flattened stroke', () => {
  const points = flattenStroke([START, CORNER, END]);

  expect([points.at(0), points.at(-1)]).toEqual([START, END]);
});

it('rounds the corner of a flattened stroke', () => {
  const points = flattenStroke([START, CORNER, END]);

  expect(points).not.toContainEqual(CORNER);
  expect(points).toContainEqual({ x: 70, y: 10 });
});
