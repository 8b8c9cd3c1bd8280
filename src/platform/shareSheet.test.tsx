import { shareAsync } from 'expo-sharing';
import { resetNativeFiles, writeCacheFile } from '../../tests/support/nativeFiles';
import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(resetNativeFiles);

it('shares the file URI with its MIME type', async () => {
  const file = writeCacheFile('Maya_Resume.pdf');

  await shareSheet.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/pdf', dialogTitle: 'Maya_Resume.pdf' });
});

it('rejects a file that the system removed from the cache', async () => {
  const file = writeCacheFile('Maya_Resume.pdf');
  resetNativeFiles();

  await expect(shareSheet.shareFile(file)).rejects.toThrow('missing or empty');
});
