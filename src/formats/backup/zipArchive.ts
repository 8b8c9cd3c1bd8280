import { Unzip, UnzipInflate, unzipSync } from 'fflate';

// DEFLATE expands at most 1,032 times, so one chunk unpacks to about 4 MB at most.
const INPUT_CHUNK_BYTES = 4096;

export function hasZipSignature(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

/** Returns the declared unpacked size of each entry without unpacking any. Throws for a malformed archive. */
export function listZipEntries(archive: Uint8Array): Map<string, number> {
  const sizeByName = new Map<string, number>();
  unzipSync(archive, {
    filter: ({ name, originalSize }) => {
      sizeByName.set(name, originalSize);
      return false;
    },
  });
  return sizeByName;
}

/**
 * Unpacks the entries named in `sizeByName`, and throws as soon as one exceeds its declared size.
 * `unzipSync` would keep inflating such an entry to its end, however long that takes.
 */
export function extractZipEntries(archive: Uint8Array, sizeByName: Map<string, number>): Map<string, Uint8Array> {
  const contentByName = new Map<string, Uint8Array>();
  const unzip = new Unzip((entry) => {
    const declaredSize = sizeByName.get(entry.name);
    if (declaredSize === undefined || contentByName.has(entry.name)) return;
    const content = new Uint8Array(declaredSize);
    contentByName.set(entry.name, content);
    let offset = 0;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      // `set` throws a RangeError when `chunk` does not fit.
      content.set(chunk, offset);
      offset += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += INPUT_CHUNK_BYTES) {
    const end = start + INPUT_CHUNK_BYTES;
    unzip.push(archive.subarray(start, end), end >= archive.length);
  }
  return contentByName;
}
