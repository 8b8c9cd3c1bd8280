import * as fc from 'fast-check';
import { dragCrop, getInitialCrop, growCrop, moveCrop, rotateCrop } from './cropGeometry';
import { listCropHandles, type CropShape } from './cropHandles';
import { getBoundsSize } from './geometry';

const IMAGE_SIZE = { width: 1000, height: 800 };
const CROP = { left: 100, top: 200, right: 500, bottom: 600 };

describe('getInitialCrop', () => {
  it('centers the largest square', () => {
    expect(getInitialCrop(IMAGE_SIZE, 'square')).toEqual({ left: 100, top: 0, right: 900, bottom: 800 });
  });

  it('selects the whole image for a free crop', () => {
    expect(getInitialCrop(IMAGE_SIZE, 'free')).toEqual({ left: 0, top: 0, right: 1000, bottom: 800 });
  });
});

describe('moveCrop', () => {
  it('stops at the image edges without resizing', () => {
    expect(moveCrop(CROP, { x: -500, y: 500 }, IMAGE_SIZE)).toEqual({ left: 0, top: 400, right: 400, bottom: 800 });
  });
});

describe('dragCrop', () => {
  function createDraggedCropArbitrary(shape: CropShape) {
    const side = fc.integer({ min: 1, max: 3000 });
    const distance = fc.integer({ min: -3000, max: 3000 });
    const drag = fc.record({
      handle: fc.constantFrom(null, ...listCropHandles(shape)),
      offset: fc.record({ x: distance, y: distance }),
    });
    return fc.tuple(fc.record({ width: side, height: side }), fc.array(drag)).map(([imageSize, drags]) => ({
      imageSize,
      crop: drags.reduce(
        (crop, { handle, offset }) => dragCrop(crop, handle, offset, imageSize, shape),
        getInitialCrop(imageSize, shape),
      ),
    }));
  }

  it('moves only the edge of an edge handle', () => {
    expect(dragCrop(CROP, { x: 1, y: 0 }, { x: 50, y: 70 }, IMAGE_SIZE, 'free')).toEqual({ ...CROP, right: 550 });
  });

  it('stops an edge before it reaches the opposite edge', () => {
    expect(dragCrop(CROP, { x: -1, y: 0 }, { x: 900, y: 0 }, IMAGE_SIZE, 'free')).toEqual({ ...CROP, left: 400 });
  });

  it('anchors a square at the opposite corner', () => {
    expect(dragCrop(CROP, { x: -1, y: -1 }, { x: 40, y: 60 }, IMAGE_SIZE, 'square')).toEqual({
      ...CROP,
      left: 150,
      top: 250,
    });
  });

  it('keeps equal sides on a square after any drags', () => {
    const property = fc.property(createDraggedCropArbitrary('square'), ({ crop }) => {
      const { width, height } = getBoundsSize(crop);
      expect(width).toBeCloseTo(height);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it.each(['square', 'free'] as const)('keeps a %s crop inside the image after any drags', (shape) => {
    const property = fc.property(createDraggedCropArbitrary(shape), ({ crop, imageSize }) => {
      const margins = [crop.left, crop.top, imageSize.width - crop.right, imageSize.height - crop.bottom];
      expect(Math.min(...margins)).toBeGreaterThan(-1e-6);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('growCrop', () => {
  it('keeps the center', () => {
    expect(growCrop(CROP, { x: -100, y: 0 }, IMAGE_SIZE, 'free')).toEqual({ ...CROP, left: 150, right: 450 });
  });

  it('limits a square to the shorter side and shifts it into the image', () => {
    expect(growCrop(CROP, { x: 900, y: 900 }, IMAGE_SIZE, 'square')).toEqual({
      left: 0,
      top: 0,
      right: 800,
      bottom: 800,
    });
  });
});

describe('rotateCrop', () => {
  it('moves a top left crop to the top right', () => {
    const crop = { left: 0, top: 0, right: 300, bottom: 100 };

    expect(rotateCrop(crop, IMAGE_SIZE)).toEqual({ left: 700, top: 0, right: 800, bottom: 300 });
  });
});
