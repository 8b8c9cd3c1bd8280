import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { FontLoader } from '../services/interfaces/printing';
import { mapStorageFullError } from './mapStorageFullError';

/** Memoizes each font that was read successfully. */
export function createFontLoader(getFontAsset: (fileName: string) => Asset): FontLoader {
  const base64ByFileName = new Map<string, string>();

  async function readFontBase64(fileName: string): Promise<string> {
    // In an Android release this copies the font from the app's resources to the cache, without a network.
    const { localUri } = await mapStorageFullError(() => getFontAsset(fileName).downloadAsync());
    if (localUri === null) throw new Error(`The font asset "${fileName}" has no localUri`);
    return new File(localUri).base64();
  }

  return {
    async loadFontBase64(fileName) {
      const base64 = base64ByFileName.get(fileName) ?? (await readFontBase64(fileName));
      base64ByFileName.set(fileName, base64);
      return base64;
    },
  };
}
