import { decodeBase64, encodeBase64 } from '../base64';
import { DOCUMENT_ROOT_URI, type EntryMap, type FakeDisk } from '../fakeDisk';
import { type StandInModes, standInModesSchema } from '../standInModes';

// The preview keeps three kinds of entry in one `storage`: key-value pairs, document files and the stand-in modes.
const KEY_VALUE_PREFIX = 'keyValue/';
const MODES_KEY = 'standInModes';

export function createKeyValueEntries(storage: EntryMap<string>): EntryMap<string> {
  return {
    get: (key) => storage.get(KEY_VALUE_PREFIX + key),
    set: (key, value) => storage.set(KEY_VALUE_PREFIX + key, value),
    delete: (key) => storage.delete(KEY_VALUE_PREFIX + key),
    keys: () => listKeys(storage, KEY_VALUE_PREFIX).map((key) => key.slice(KEY_VALUE_PREFIX.length)),
  };
}

/** Document files are written through to `storage`. Cache files last until the page reloads. */
export function createPersistentDisk(storage: EntryMap<string>): FakeDisk {
  const files = new Map(listKeys(storage, DOCUMENT_ROOT_URI).map((uri) => [uri, decodeBase64(storage.get(uri) ?? '')]));
  return {
    get: (uri) => files.get(uri),
    set(uri, bytes) {
      if (uri.startsWith(DOCUMENT_ROOT_URI)) storage.set(uri, encodeBase64(bytes));
      files.set(uri, bytes);
    },
    delete(uri) {
      storage.delete(uri);
      files.delete(uri);
    },
    keys: () => files.keys(),
  };
}

export function loadModes(storage: EntryMap<string>): StandInModes {
  return standInModesSchema.parse(JSON.parse(storage.get(MODES_KEY) ?? '{}'));
}

export function saveModes(storage: EntryMap<string>, modes: Partial<StandInModes>): void {
  storage.set(MODES_KEY, JSON.stringify(modes));
}

function listKeys(storage: EntryMap<string>, prefix: string): string[] {
  return [...storage.keys()].filter((key) => key.startsWith(prefix));
}
