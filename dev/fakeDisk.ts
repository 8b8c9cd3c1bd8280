/** The subset of `Map` in which the fakes keep their data. The browser preview implements it over localStorage. */
export interface EntryMap<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
  delete(key: string): void;
  keys(): Iterable<string>;
}

/** File contents by absolute URI, shared by every stand-in that reads or writes files. */
export type FakeDisk = EntryMap<Uint8Array>;

export const DOCUMENT_ROOT_URI = 'file:///document/';
export const CACHE_ROOT_URI = 'file:///cache/';

let temporaryFileCount = 0;

export function readDiskFile(disk: FakeDisk, uri: string): Uint8Array {
  const bytes = disk.get(uri);
  if (bytes === undefined) throw new Error(`No file exists at uri "${uri}"`);
  return bytes;
}

/** Writes to a new file in the cache's `directoryName`, as the native modules do, and returns its URI. */
export function writeTemporaryFile(disk: FakeDisk, directoryName: string, bytes: Uint8Array): string {
  temporaryFileCount += 1;
  const uri = `${CACHE_ROOT_URI}${directoryName}/${temporaryFileCount}`;
  disk.set(uri, bytes);
  return uri;
}
