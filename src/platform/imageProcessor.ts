import { limitAsync } from 'es-toolkit';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { ImageOperations, ImageProcessor, ProcessedImage } from '../services/interfaces/images';
import { assertFileHasContent } from './assertFileHasContent';
import { resolveImageGeometry } from './imageGeometry';
import { mapStorageFullError } from './mapStorageFullError';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function applyOperations(uri: string, operations: ImageOperations): Promise<ProcessedImage> {
  const context = ImageManipulator.manipulate(uri);
  let rotatedImage: ImageRef | undefined;
  let outputImage: ImageRef | undefined;
  try {
    if (operations.rotationDegrees) context.rotate(operations.rotationDegrees);
    // Only a rendered image reports its size after the EXIF orientation.
    rotatedImage = await context.renderAsync();
    const { crop, outputSize } = resolveImageGeometry(rotatedImage, operations);
    if (operations.crop) context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    // Both sides come from one scale. Given one side, Android truncates the other, possibly to zero.
    if (outputSize.width < crop.width || outputSize.height < crop.height) context.resize(outputSize);
    outputImage = await context.renderAsync();
    const result = await outputImage.saveAsync({
      format: SAVE_FORMATS[operations.format],
      compress: operations.quality,
    });
    assertFileHasContent(result.uri);
    return { uri: result.uri, width: result.width, height: result.height };
  } finally {
    context.release();
    rotatedImage?.release();
    outputImage?.release();
  }
}

export const imageProcessor: ImageProcessor = {
  // Images decode at full size, so two at once can exhaust memory.
  processImage: limitAsync((uri, operations) => mapStorageFullError(() => applyOperations(uri, operations)), 1),
  async deleteTemporaryImage(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
