import type { KeyValueStore } from '../src/services/interfaces/storage';
import type { EntryMap } from './fakeDisk';
import { createStandInModes, simulateMode } from './standInModes';

export interface FakeKeyValueStore extends KeyValueStore {
  entries: EntryMap<string>;
  /** The key of each successful `setItem`, in order. */
  writtenKeys: string[];
  /** `getItem` rejects for these keys, as Android does for a row above 2 MB. */
  unreadableKeys: Set<string>;
}

export function createFakeKeyValueStore(
  modes = createStandInModes(),
  entries: EntryMap<string> = new Map(),
): FakeKeyValueStore {
  const writtenKeys: string[] = [];
  const unreadableKeys = new Set<string>();
  return {
    entries,
    writtenKeys,
    unreadableKeys,
    getAllKeys: async () => [...entries.keys()],
    async getItem(key) {
      if (unreadableKeys.has(key)) throw new Error(`Row too big to fit into CursorWindow: key "${key}"`);
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      await simulateMode(modes.keyValueStore, 'setItem');
      entries.set(key, value);
      writtenKeys.push(key);
    },
    async removeItem(key) {
      if (modes.keyValueStore !== 'full') await simulateMode(modes.keyValueStore, 'removeItem');
      entries.delete(key);
    },
  };
}
