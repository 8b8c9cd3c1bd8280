import { resolveImageGeometry } from './imageGeometry';

const IMAGE_SIZE = { width: 1200, height: 300 };

it('moves a square crop that overflows the image inside it without changing its shape', () => {
  const { crop } = resolveImageGeometry(IMAGE_SIZE, { crop: { x: 1000.6, y: -0.7, width: 199.6, height: 199.6 } });

  expect(crop).toEqual({ x: 1000, y: 0, width: 200, height: 200 });
});

it('scales the longer side down to maxSidePx', () => {
  expect(resolveImageGeometry(IMAGE_SIZE, { maxSidePx: 600 }).outputSize).toEqual({ width: 600, height: 150 });
});

it('never upscales', () => {
  expect(resolveImageGeometry(IMAGE_SIZE, { maxSidePx: 2000 }).outputSize).toEqual(IMAGE_SIZE);
});

it('keeps at least one pixel of a very thin image', () => {
  expect(resolveImageGeometry({ width: 9000, height: 2 }, { maxSidePx: 600 }).outputSize.height).toBe(1);
});
