import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../services/interfaces/storage';
import { mapStorageFullError } from './mapStorageFullError';

export const keyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => mapStorageFullError(() => AsyncStorage.setItem(key, value)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
