import { StorageFullError } from '../../src/services/StorageFullError';
import type { EntryMap } from '../fakeDisk';

/** The browser's quota of about 5 MB acts as the device's capacity. */
export const localStorageMap: EntryMap<string> = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set(key, value) {
    try {
      localStorage.setItem(key, value);
    } catch (error) {
      throw error instanceof DOMException && error.name === 'QuotaExceededError' ? new StorageFullError(error) : error;
    }
  },
  delete: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
};
