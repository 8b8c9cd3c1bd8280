import { limitAsync } from 'es-toolkit';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { ImageOperations, ImageProcessor, ProcessedImage } from '../services/interfaces/images';
import { assertFileHasContent } from './assertFileHasContent';
import { resolveImageGeometry } from './imageGeometry';
import { mapStorageFullError } from './mapStorageFullError';
import type { ScriptChannel } from './webView/createScriptChannel';
import { fillImageBackground } from './webView/fillImageBackground';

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

/** expo-image-manipulator cannot fill a background on a phone, so `evaluateScript` does that in a web view. */
export function createImageProcessor(evaluateScript: ScriptChannel['evaluateScript']): ImageProcessor {
  async function processImage(uri: string, operations: ImageOperations): Promise<ProcessedImage> {
    if (!operations.backgroundColor) return applyOperations(uri, operations);
    const image = await applyOperations(uri, { ...operations, format: 'png' });
    const file = new File(image.uri);
    const base64 = await fillImageBackground(evaluateScript, await file.base64(), operations);
    await file.write(base64, { encoding: 'base64' });
    assertFileHasContent(image.uri);
    return image;
  }

  return {
    // Images decode at full size, so two at once can exhaust memory.
    processImage: limitAsync((uri, operations) => mapStorageFullError(() => processImage(uri, operations)), 1),
    async deleteTemporaryImage(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
