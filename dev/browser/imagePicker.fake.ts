import type { ImagePicker } from '../../src/services/interfaces/images';
import { writeTemporaryFile } from '../fakeDisk';
import { createFakeImagePicker } from '../imagePicker.fake';
import type { StandInModes } from '../standInModes';
import { type BrowserDisk, readBlobBytes } from './createBrowserDisk';
import { openFileInput } from './openFileInput';

/** Both the camera and the gallery open the browser's file chooser. */
export function createBrowserImagePicker(modes: StandInModes, disk: BrowserDisk): ImagePicker {
  return {
    ...createFakeImagePicker(modes, disk),
    async pickImage() {
      const file = await openFileInput('image/*');
      if (file === null) return null;
      const fileUri = writeTemporaryFile(disk, 'ImagePicker', await readBlobBytes(file));
      return { uri: disk.getObjectUri(fileUri), mimeType: file.type || null };
    },
  };
}
