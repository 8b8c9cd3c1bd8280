import type { Asset } from 'expo-asset';
import { resetNativeFiles, writeCacheFile } from '../../tests/support/nativeFiles';
import { createFontLoader } from './createFontLoader';

afterEach(resetNativeFiles);

function setUpFontLoader() {
  const downloadAsync = jest.fn().mockResolvedValue({ localUri: writeCacheFile('inter.woff2', 'glyphs').uri });
  return { downloadAsync, fontLoader: createFontLoader(() => ({ downloadAsync }) as unknown as Asset) };
}

it("reads the asset's local copy as base64", async () => {
  const { fontLoader } = setUpFontLoader();

  expect(await fontLoader.loadFontBase64('inter.woff2')).toBe(btoa('glyphs'));
});

it('reads a font only once', async () => {
  const { fontLoader, downloadAsync } = setUpFontLoader();

  await fontLoader.loadFontBase64('inter.woff2');
  await fontLoader.loadFontBase64('inter.woff2');

  expect(downloadAsync).toHaveBeenCalledTimes(1);
});

it('does not memoize a failure', async () => {
  const { fontLoader, downloadAsync } = setUpFontLoader();
  downloadAsync.mockRejectedValueOnce(new Error('Unable to download asset'));
  await expect(fontLoader.loadFontBase64('inter.woff2')).rejects.toThrow();

  expect(await fontLoader.loadFontBase64('inter.woff2')).toBe(btoa('glyphs'));
});
