import { getRotatedSize } from '../src/domain/images/geometry';
import { resolveImageGeometry } from '../src/platform/imageGeometry';
import type { ImageOperations, ImageProcessor } from '../src/services/interfaces/images';
import { type FakeDisk, readDiskFile, writeTemporaryFile } from './fakeDisk';
import { decodeFakeImage, encodeFakeImage } from './fakeImage';
import { simulateMode, type StandInModes } from './standInModes';

export interface FakeImageProcessor extends ImageProcessor {
  appliedOperations: ImageOperations[];
}

export function createFakeImageProcessor(modes: StandInModes, disk: FakeDisk): FakeImageProcessor {
  const appliedOperations: ImageOperations[] = [];
  return {
    appliedOperations,
    async processImage(uri, operations) {
      await simulateMode(modes.imageProcessor, 'processImage');
      const rotatedSize = getRotatedSize(decodeFakeImage(readDiskFile(disk, uri)), operations.rotationDegrees);
      const { outputSize } = resolveImageGeometry(rotatedSize, operations);
      const bytes = encodeFakeImage({ ...outputSize, mimeType: `image/${operations.format}` });
      appliedOperations.push(operations);
      return { uri: writeTemporaryFile(disk, 'ImageManipulator', bytes), ...outputSize };
    },
    async deleteTemporaryImage(uri) {
      disk.delete(uri);
    },
  };
}
