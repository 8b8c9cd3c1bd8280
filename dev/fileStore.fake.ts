import { uniq } from 'es-toolkit';
import { strFromU8, strToU8 } from 'fflate';
import type { FileStore } from '../src/services/interfaces/storage';
import { encodeBase64 } from './base64';
import { DOCUMENT_ROOT_URI, type FakeDisk, readDiskFile } from './fakeDisk';
import { createStandInModes, simulateMode } from './standInModes';

export interface FakeFileStore extends FileStore {
  /** Returns the path of every file in the store, at any depth. */
  listAllPaths(): string[];
}

export function createFakeFileStore(
  modes = createStandInModes(),
  disk: FakeDisk = new Map(),
  rootUri = DOCUMENT_ROOT_URI,
): FakeFileStore {
  const getUri = (path: string): string => rootUri + path;
  const readFile = (path: string): Uint8Array => readDiskFile(disk, getUri(path));
  const getDirectoryUri = (path: string): string => getUri(path).replace(/\/?$/, '/');
  const listUris = (directoryUri: string): string[] => [...disk.keys()].filter((uri) => uri.startsWith(directoryUri));

  function listRelativePaths(directoryUri: string): string[] {
    return listUris(directoryUri).map((uri) => uri.slice(directoryUri.length));
  }

  async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
    await simulateMode(modes.fileStore, 'writeFile');
    disk.set(getUri(path), typeof content === 'string' ? strToU8(content) : content);
  }

  return {
    getUri,
    writeFile,
    listAllPaths: () => listRelativePaths(rootUri),
    hasFile: async (path) => disk.get(getUri(path)) !== undefined,
    getSizeBytes: async (path) => readFile(path).length,
    async listDirectory(directoryPath) {
      return uniq(listRelativePaths(getDirectoryUri(directoryPath)).map((path) => path.replace(/\/.*/, '')));
    },
    readText: async (path) => strFromU8(readFile(path)),
    readBytes: async (path) => readFile(path),
    readBase64: async (path) => encodeBase64(readFile(path)),
    copyFile: async (sourcePath, destinationPath) => writeFile(destinationPath, readFile(sourcePath)),
    async moveFile(sourceUri, destinationPath) {
      await writeFile(destinationPath, readDiskFile(disk, sourceUri));
      disk.delete(sourceUri);
    },
    async deletePath(path) {
      for (const uri of [getUri(path), ...listUris(getDirectoryUri(path))]) disk.delete(uri);
    },
  };
}
