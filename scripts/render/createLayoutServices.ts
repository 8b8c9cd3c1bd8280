import { memoize } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { SAMPLE_IMAGE_BASE64_BY_PATH } from '../../dev/samples/sampleImages';
import type { LayoutEngine } from '../../src/document/layout/layoutEngine';
import type { LayoutServices } from '../../src/services/pdf/layoutServices';

const FONTS_DIRECTORY = path.join(__dirname, '../../assets/fonts');

const loadFontBase64 = memoize((fileName: string) => readFile(path.join(FONTS_DIRECTORY, fileName), 'base64'));

/** Supplies the app's layout code in Node, with the bundled fonts and the images in `imageBase64ByPath`. */
export function createLayoutServices(
  layoutEngine: LayoutEngine,
  imageBase64ByPath = SAMPLE_IMAGE_BASE64_BY_PATH,
): LayoutServices {
  return {
    layoutEngine,
    fontLoader: { loadFontBase64 },
    documentFiles: {
      hasFile: async (imagePath) => Object.hasOwn(imageBase64ByPath, imagePath),
      readBase64: async (imagePath) => imageBase64ByPath[imagePath] ?? '',
    },
  };
}
