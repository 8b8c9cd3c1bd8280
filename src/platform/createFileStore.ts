import { Directory, File } from 'expo-file-system';
import type { FileStore } from '../services/interfaces/storage';
import { mapStorageFullError } from './mapStorageFullError';

export function createFileStore(rootDirectory: Directory): FileStore {
  const getFile = (path: string): File => new File(rootDirectory, path);

  function writeToPath(path: string, write: (destination: File) => Promise<void> | void): Promise<void> {
    return mapStorageFullError(async () => {
      const destination = getFile(path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await write(destination);
    });
  }

  return {
    getUri: (path) => getFile(path).uri,
    hasFile: async (path) => getFile(path).exists,
    getSizeBytes: async (path) => getFile(path).size,
    async listDirectory(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    readText: (path) => getFile(path).text(),
    readBytes: (path) => getFile(path).bytes(),
    readBase64: (path) => getFile(path).base64(),
    writeFile: (path, content) => writeToPath(path, (destination) => destination.write(content)),
    copyFile: (sourcePath, destinationPath) =>
      writeToPath(destinationPath, (destination) => getFile(sourcePath).copy(destination, { overwrite: true })),
    moveFile: (sourceUri, destinationPath) =>
      writeToPath(destinationPath, (destination) => new File(sourceUri).move(destination, { overwrite: true })),
    async deletePath(path) {
      const directory = new Directory(rootDirectory, path);
      const entry = directory.exists ? directory : getFile(path);
      if (entry.exists) entry.delete();
    },
  };
}
