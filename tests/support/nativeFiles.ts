import { File, Paths } from 'expo-file-system';
import type { ExportFile } from '../../src/services/interfaces/sharing';

// Adapter tests run expo-file-system's JavaScript over the in-memory native module that the package ships.

export function resetNativeFiles(): void {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

export function writeCacheFile(fileName: string, content = 'content'): ExportFile {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return { uri: file.uri, fileName, mimeType: 'application/pdf', sizeBytes: file.size };
}

export function failFileWrites(message: string): void {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error(message);
  });
}

export function setAvailableDiskSpace(sizeBytes: number | null): void {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(sizeBytes as number);
}
