import { getRotatedSize, type Size } from '../../src/domain/images/geometry';
import { resolveImageGeometry } from '../../src/platform/imageGeometry';
import type { ImageProcessor } from '../../src/services/interfaces/images';
import { readDiskFile, writeTemporaryFile } from '../fakeDisk';
import { simulateMode, type StandInModes } from '../standInModes';
import { type BrowserDisk, readBlobBytes } from './createBrowserDisk';

function createCanvasContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (context === null) throw new Error(`Cannot create a canvas of width ${width} and height ${height}`);
  context.imageSmoothingQuality = 'high';
  return context;
}

async function decodeRotatedImage(bytes: Uint8Array, rotationDegrees = 0): Promise<OffscreenCanvas> {
  const bitmap = await createImageBitmap(new Blob([bytes.slice()]), { imageOrientation: 'from-image' });
  const context = createCanvasContext(getRotatedSize(bitmap, rotationDegrees));
  context.translate(context.canvas.width / 2, context.canvas.height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  bitmap.close();
  return context.canvas;
}

/** A canvas encodes only pixels, so the output has no metadata. As on Android, JPEG turns transparency black. */
export function createBrowserImageProcessor(modes: StandInModes, disk: BrowserDisk): ImageProcessor {
  return {
    async processImage(uri, operations) {
      await simulateMode(modes.imageProcessor, 'processImage');
      const rotatedImage = await decodeRotatedImage(readDiskFile(disk, uri), operations.rotationDegrees);
      const { crop, outputSize } = resolveImageGeometry(rotatedImage, operations);
      const context = createCanvasContext(outputSize);
      context.fillStyle = operations.backgroundColor ?? 'transparent';
      context.fillRect(0, 0, outputSize.width, outputSize.height);
      context.drawImage(
        rotatedImage,
        crop.x,
        crop.y,
        crop.width,
        crop.height,
        0,
        0,
        outputSize.width,
        outputSize.height,
      );
      const blob = await context.canvas.convertToBlob({
        type: `image/${operations.format}`,
        quality: operations.quality,
      });
      const fileUri = writeTemporaryFile(disk, 'ImageManipulator', await readBlobBytes(blob));
      return { uri: disk.getObjectUri(fileUri), ...outputSize };
    },
    deleteTemporaryImage: async (uri) => disk.delete(uri),
  };
}
