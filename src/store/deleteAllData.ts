import type { Settings } from '../domain/settings';
import { purgeExports } from '../services/exports/purgeExports';
import type { Services } from '../services/Services';
import { createEmptyLibrary } from '../services/storage/library';
import { flushPendingWrites, getLibraryWriter } from './persistence';

// Terminating the app while it crops an image leaves temporary files in these cache directories.
const TEMPORARY_IMAGE_DIRECTORIES = ['ImagePicker', 'ImageManipulator'];

/** Returns storage and memory to the state of a fresh install. */
export async function deleteAllData(services: Pick<Services, 'cacheFiles'>, defaultSettings: Settings): Promise<void> {
  await getLibraryWriter().deleteLibrary(createEmptyLibrary(defaultSettings));
  // Nothing is left to write; flushing clears the save status and an earlier write failure.
  await flushPendingWrites();
  await purgeExports(services);
  await Promise.all(TEMPORARY_IMAGE_DIRECTORIES.map((directory) => services.cacheFiles.deletePath(directory)));
}
