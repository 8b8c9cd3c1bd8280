import type { Settings } from '../domain/settings';
import { purgeExports } from '../services/exports/purgeExports';
import { purgeTemporaryImages } from '../services/images/purgeTemporaryImages';
import type { Services } from '../services/Services';
import { createEmptyLibrary } from '../services/storage/library';
import { flushPendingWrites, getLibraryWriter } from './persistence';

/** Returns storage and memory to the state of a fresh install. */
export async function deleteAllData(services: Pick<Services, 'cacheFiles'>, defaultSettings: Settings): Promise<void> {
  await getLibraryWriter().deleteLibrary(createEmptyLibrary(defaultSettings));
  // Nothing is left to write; flushing clears the save status and an earlier write failure.
  await flushPendingWrites();
  await purgeExports(services);
  await purgeTemporaryImages(services);
}
