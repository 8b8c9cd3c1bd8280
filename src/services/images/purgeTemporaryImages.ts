import type { Services } from '../Services';
import { IMAGES_DIRECTORY } from '../storage/imagePaths';

// The output directories of expo-image-picker, expo-image-manipulator and the app's own editors.
const CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator', IMAGES_DIRECTORY];

/** Deletes the files that remain in the cache when the app is terminated while an image is being edited. */
export async function purgeTemporaryImages({ cacheFiles }: Pick<Services, 'cacheFiles'>): Promise<void> {
  await Promise.all(CACHE_DIRECTORIES.map((directory) => cacheFiles.deletePath(directory)));
}
