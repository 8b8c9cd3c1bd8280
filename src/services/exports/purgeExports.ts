import type { Services } from '../Services';
import { EXPORTS_DIRECTORY } from './writeExportFile';

// expo-print writes here and never deletes; a print that was interrupted leaves its file behind.
const PRINTER_OUTPUT_DIRECTORY = 'Print';

/** Deletes every exported file from the cache. */
export async function purgeExports({ cacheFiles }: Pick<Services, 'cacheFiles'>): Promise<void> {
  await cacheFiles.deletePath(EXPORTS_DIRECTORY);
  await cacheFiles.deletePath(PRINTER_OUTPUT_DIRECTORY);
}
