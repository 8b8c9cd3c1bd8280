import type { ImagePicker, ImageSource, PickedImage } from '../src/services/interfaces/images';
import { type FakeDisk, writeTemporaryFile } from './fakeDisk';
import { encodeFakeImage, type FakeImage } from './fakeImage';
import type { StandInModes } from './standInModes';

export interface FakeImagePicker extends ImagePicker {
  /** The image that the user picks. `null` cancels. */
  nextImage: FakeImage | null;
  /** The result that survived the destruction of the Android activity. */
  pendingImage: FakeImage | null;
  launchedSources: ImageSource[];
}

export function createFakeImagePicker(modes: StandInModes, disk: FakeDisk): FakeImagePicker {
  const hasPermission = async (source: ImageSource): Promise<boolean> => modes[`${source}Permission`] === 'granted';

  function writePickedImage(image: FakeImage | null): PickedImage | null {
    return image && { uri: writeTemporaryFile(disk, 'ImagePicker', encodeFakeImage(image)), mimeType: image.mimeType };
  }

  const picker: FakeImagePicker = {
    nextImage: { width: 3000, height: 4000, mimeType: 'image/jpeg' },
    pendingImage: null,
    launchedSources: [],
    hasPermission,
    requestPermission: hasPermission,
    async pickImage(source) {
      // Only the camera launcher checks its permission.
      if (source === 'camera' && modes.cameraPermission === 'denied') throw new Error('Missing camera permission');
      picker.launchedSources.push(source);
      return writePickedImage(picker.nextImage);
    },
    async getPendingImage() {
      const image = writePickedImage(picker.pendingImage);
      picker.pendingImage = null;
      return image;
    },
  };
  return picker;
}
