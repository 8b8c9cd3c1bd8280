import type { StorageServices } from '../../src/services/storage/documentStorage';
import type { Library } from '../../src/services/storage/library';
import { loadLibrary } from '../../src/services/storage/loadLibrary';
import { startPersistence, stopPersistence } from '../../src/store/persistence';
import { buildSettings } from './builders';

/** Does what a launch does, without rendering. Writes that an earlier launch left pending are lost. */
export async function launchLibrary(services: StorageServices): Promise<Library> {
  stopPersistence();
  const library = await loadLibrary(services, buildSettings());
  startPersistence(services, library);
  return library;
}
