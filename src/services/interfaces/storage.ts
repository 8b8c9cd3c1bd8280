export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  /** Rejects with `StorageFullError` when the device has no space left. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * The files under one root directory; every `path` is relative to that root.
 * Methods that write create missing parent directories, and reject with `StorageFullError` when space runs out.
 */
export interface FileStore {
  /** Returns the absolute URI that image views and other apps can open. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  /** Returns the names of the entries in `directoryPath`, or none when it does not exist. */
  listDirectory(directoryPath: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  /** Not atomic: an interrupted write leaves a truncated file. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves the file at the absolute `sourceUri`, such as a printer's output, into this store. */
  moveFile(sourceUri: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}
