import type { StorageServices } from '../../src/services/storage/documentStorage';

interface FaultyStorage extends StorageServices {
  /** Whether each upcoming write or delete fails, in order. Once it is empty, they succeed. */
  upcomingFailures: boolean[];
  /** A terminated process starts no further write. */
  isTerminated: boolean;
}

/** Wraps `services` for one launch of the app. A failed file write leaves a truncated file. */
export function createFaultyStorage({ keyValueStore, documentFiles }: StorageServices): FaultyStorage {
  async function runMutation(mutate: () => Promise<void>, mutatePartially?: () => Promise<void>): Promise<void> {
    if (storage.isTerminated) throw new Error('The process was terminated');
    if (!storage.upcomingFailures.shift()) return mutate();
    await mutatePartially?.();
    throw new Error('Injected failure');
  }

  const storage: FaultyStorage = {
    upcomingFailures: [],
    isTerminated: false,
    keyValueStore: {
      ...keyValueStore,
      setItem: (key, value) => runMutation(() => keyValueStore.setItem(key, value)),
      removeItem: (key) => runMutation(() => keyValueStore.removeItem(key)),
    },
    documentFiles: {
      ...documentFiles,
      writeFile: (path, content) =>
        runMutation(
          () => documentFiles.writeFile(path, content),
          () => documentFiles.writeFile(path, content.slice(0, 10)),
        ),
      deletePath: (path) => runMutation(() => documentFiles.deletePath(path)),
    },
  };
  return storage;
}
