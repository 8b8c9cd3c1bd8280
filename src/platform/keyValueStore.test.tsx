import AsyncStorage from '@react-native-async-storage/async-storage';
import { StorageFullError } from '../services/StorageFullError';
import { keyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterEach(() => AsyncStorage.clear());

it('reads back a written value', async () => {
  await keyValueStore.setItem('settings', '{}');

  expect(await keyValueStore.getItem('settings')).toBe('{}');
});

it('does not list a removed key', async () => {
  await keyValueStore.setItem('resume:1', '{}');
  await keyValueStore.setItem('resume:2', '{}');

  await keyValueStore.removeItem('resume:1');

  expect(await keyValueStore.getAllKeys()).toEqual(['resume:2']);
});

it('rejects with StorageFullError when the database is full', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce([new Error('database or disk is full')]);

  await expect(keyValueStore.setItem('settings', '{}')).rejects.toBeInstanceOf(StorageFullError);
});
