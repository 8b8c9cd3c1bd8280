import type { ExportFile } from '../interfaces/sharing';
import type { Services } from '../Services';

type ExportServices = Pick<Services, 'cacheFiles'>;
type ExportDescription = Pick<ExportFile, 'fileName' | 'mimeType'>;

export const EXPORTS_DIRECTORY = 'exports';

let exportSequenceNumber = 0;

/** Lets `createFile` create the file in a new directory, because another app may still be reading an earlier export. */
export async function createExportFile(
  { cacheFiles }: ExportServices,
  { fileName, mimeType }: ExportDescription,
  createFile: (path: string) => Promise<void>,
): Promise<ExportFile> {
  exportSequenceNumber += 1;
  const path = `${EXPORTS_DIRECTORY}/${Date.now()}-${exportSequenceNumber}/${fileName}`;
  await createFile(path);
  return { uri: cacheFiles.getUri(path), fileName, mimeType, sizeBytes: await cacheFiles.getSizeBytes(path) };
}

/** Writes `content` to a new file in the cache, ready to share, save or attach. */
export function writeExportFile(
  services: ExportServices,
  file: ExportDescription & { content: string | Uint8Array },
): Promise<ExportFile> {
  return createExportFile(services, file, (path) => services.cacheFiles.writeFile(path, file.content));
}
