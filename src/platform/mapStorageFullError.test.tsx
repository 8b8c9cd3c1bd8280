import { resetNativeFiles, setAvailableDiskSpace } from '../../tests/support/nativeFiles';
import { StorageFullError } from '../services/StorageFullError';
import { mapStorageFullError } from './mapStorageFullError';

afterEach(resetNativeFiles);

const failWrite = (message: string) => mapStorageFullError(() => Promise.reject(new Error(message)));

it.each([
  'write failed: ENOSPC (No space left on device)',
  'database or disk is full (code 13 SQLITE_FULL)',
  'Error Domain=NSCocoaErrorDomain Code=640',
])('recognizes a full disk from the message "%s"', async (message) => {
  await expect(failWrite(message)).rejects.toBeInstanceOf(StorageFullError);
});

it('recognizes a full disk from the available space when the message does not say', async () => {
  setAvailableDiskSpace(4096);

  await expect(failWrite('Failed to write value.')).rejects.toBeInstanceOf(StorageFullError);
});

it.each([5e9, null])('rethrows another error when the available space is %s', async (sizeBytes) => {
  setAvailableDiskSpace(sizeBytes);

  await expect(failWrite('Permission denied')).rejects.toThrow('Permission denied');
});
