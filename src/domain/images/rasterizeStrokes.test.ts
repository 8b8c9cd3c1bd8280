import { rasterizeStrokes, type AlphaMask } from './rasterizeStrokes';

const MAX_SIDE_PX = 720;

function buildHorizontalStroke(left: number, right: number, y: number) {
  return [left, right].map((x) => ({ x, y }));
}

function getCenterAlpha({ width, height, alphas }: AlphaMask) {
  return alphas[Math.floor(height / 2) * width + Math.floor(width / 2)];
}

it('gives the same mask wherever the stroke is on the pad', () => {
  const mask = rasterizeStrokes([buildHorizontalStroke(0, 96, 0)], MAX_SIDE_PX);

  expect(rasterizeStrokes([buildHorizontalStroke(192, 288, 144)], MAX_SIDE_PX)).toEqual(mask);
});

it('limits the longer side to maxSidePx', () => {
  expect(rasterizeStrokes([buildHorizontalStroke(0, 350, 0)], MAX_SIDE_PX).width).toBe(MAX_SIDE_PX);
});

it('draws a single sample as a round dot', () => {
  const mask = rasterizeStrokes([[{ x: 40, y: 40 }]], MAX_SIDE_PX);

  expect(getCenterAlpha(mask)).toBe(255);
  expect(mask.alphas[0]).toBe(0);
});

it('antialiases the edge of the ink', () => {
  const { alphas } = rasterizeStrokes([[{ x: 40, y: 40 }]], MAX_SIDE_PX);

  expect(alphas.some((alpha) => alpha > 0 && alpha < 255)).toBe(true);
});

it('does not join separate strokes', () => {
  const strokes = [buildHorizontalStroke(0, 40, 0), buildHorizontalStroke(60, 100, 0)];

  expect(getCenterAlpha(rasterizeStrokes(strokes, MAX_SIDE_PX))).toBe(0);
});

it('rejects strokes without a point', () => {
  expect(() => rasterizeStrokes([], MAX_SIDE_PX)).toThrow('strokes must contain at least one point');
});
