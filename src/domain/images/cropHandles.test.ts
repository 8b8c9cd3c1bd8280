import { findCropHandle, listCropHandles } from './cropHandles';

const CROP = { left: 100, top: 100, right: 300, bottom: 300 };
const TARGET_SIZE = 48;

it.each([
  ['square', 4],
  ['free', 8],
] as const)('gives a %s crop %i handles', (shape, handleCount) => {
  expect(listCropHandles(shape)).toHaveLength(handleCount);
});

it.each([
  ['just outside a corner', { x: 77, y: 77 }, { x: -1, y: -1 }],
  ['just inside an edge', { x: 277, y: 200 }, { x: 1, y: 0 }],
  ['at the center', { x: 200, y: 200 }, null],
  ['beyond the touch target', { x: 75, y: 100 }, null],
])('hit-tests a point %s', (_description, point, expectedHandle) => {
  expect(findCropHandle(CROP, point, TARGET_SIZE, 'free')).toEqual(expectedHandle);
});

it('finds no handle on the edge of a square', () => {
  expect(findCropHandle(CROP, { x: 300, y: 200 }, TARGET_SIZE, 'square')).toBeNull();
});

it('leaves the center of a crop smaller than a touch target free for moving', () => {
  const crop = { left: 100, top: 100, right: 130, bottom: 130 };

  expect(findCropHandle(crop, { x: 115, y: 115 }, TARGET_SIZE, 'free')).toBeNull();
});
