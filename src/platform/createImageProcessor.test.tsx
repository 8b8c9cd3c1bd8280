import { File } from 'expo-file-system';
import { resetNativeFiles, writeCacheFile } from '../../tests/support/nativeFiles';
import { createImageProcessor } from './createImageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SOURCE_URI = 'file:///cache/ImagePicker/1.heic';
const JPEG_OPERATIONS = { format: 'jpeg', quality: 0.8 } as const;

const evaluateScript = jest.fn();
const imageProcessor = createImageProcessor(evaluateScript);

afterEach(resetNativeFiles);

function mockManipulator(width: number, height: number) {
  const result = { uri: writeCacheFile('output.jpg').uri, width, height };
  const image = { width, height, saveAsync: jest.fn().mockResolvedValue(result), release: jest.fn() };
  const renderAsync = jest.fn().mockResolvedValue(image);
  const context = { rotate: jest.fn(), crop: jest.fn(), resize: jest.fn(), renderAsync, release: jest.fn() };
  const manipulate = jest.requireMock('expo-image-manipulator').ImageManipulator.manipulate;
  manipulate.mockReset().mockReturnValue(context);
  return { manipulate, context, image, result };
}

it('saves in the requested format and quality', async () => {
  const { image, result } = mockManipulator(400, 300);

  expect(await imageProcessor.processImage(SOURCE_URI, JPEG_OPERATIONS)).toEqual(result);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('fills a background by passing a PNG through the web view', async () => {
  const { image } = mockManipulator(400, 300);
  writeCacheFile('output.jpg', 'transparent');
  evaluateScript.mockResolvedValue(btoa('opaque'));

  const { uri } = await imageProcessor.processImage(SOURCE_URI, { ...JPEG_OPERATIONS, backgroundColor: '#FFFFFF' });

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
  expect(evaluateScript).toHaveBeenCalledWith(expect.stringContaining(btoa('transparent')));
  expect(await new File(uri).text()).toBe('opaque');
});

it('rotates before it reads the image size', async () => {
  const { context } = mockManipulator(400, 300);

  await imageProcessor.processImage(SOURCE_URI, { ...JPEG_OPERATIONS, rotationDegrees: 90 });

  expect(context.rotate).toHaveBeenCalledWith(90);
  expect(context.rotate.mock.invocationCallOrder[0]).toBeLessThan(context.renderAsync.mock.invocationCallOrder[0]!);
});

it('clamps the crop to the rendered size', async () => {
  const { context } = mockManipulator(400, 300);

  await imageProcessor.processImage(SOURCE_URI, {
    ...JPEG_OPERATIONS,
    crop: { x: 150.2, y: 0, width: 300, height: 301 },
  });

  expect(context.crop).toHaveBeenCalledWith({ originX: 100, originY: 0, width: 300, height: 300 });
});

it('downscales a large image to maxSidePx', async () => {
  const { context } = mockManipulator(3000, 4000);

  await imageProcessor.processImage(SOURCE_URI, { ...JPEG_OPERATIONS, maxSidePx: 600 });

  expect(context.resize).toHaveBeenCalledWith({ width: 450, height: 600 });
});

it('does not resize an image smaller than maxSidePx', async () => {
  const { context } = mockManipulator(400, 300);

  await imageProcessor.processImage(SOURCE_URI, { ...JPEG_OPERATIONS, maxSidePx: 600 });

  expect(context.resize).not.toHaveBeenCalled();
});

it('rejects when the encoder wrote an empty file', async () => {
  mockManipulator(400, 300);
  writeCacheFile('output.jpg', '');

  await expect(imageProcessor.processImage(SOURCE_URI, JPEG_OPERATIONS)).rejects.toThrow('missing or empty');
});

it('releases the context and both images after a failure', async () => {
  const { context, image } = mockManipulator(400, 300);
  image.saveAsync.mockRejectedValue(new Error('Encoding failed'));

  await expect(imageProcessor.processImage(SOURCE_URI, JPEG_OPERATIONS)).rejects.toThrow('Encoding failed');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});

it('decodes a second image only after it has released the first', async () => {
  const { manipulate, context } = mockManipulator(400, 300);

  await Promise.all([SOURCE_URI, SOURCE_URI].map((uri) => imageProcessor.processImage(uri, JPEG_OPERATIONS)));

  expect(context.release.mock.invocationCallOrder[0]).toBeLessThan(manipulate.mock.invocationCallOrder[1]);
});

it('deletes a temporary image idempotently', async () => {
  const { uri } = writeCacheFile('picked.jpg');

  await imageProcessor.deleteTemporaryImage(uri);
  await imageProcessor.deleteTemporaryImage(uri);

  expect(new File(uri).exists).toBe(false);
});
