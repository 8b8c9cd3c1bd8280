import { limitAsync, memoize } from 'es-toolkit';
import { getFontAsset } from '../../src/platform/getFontAsset';
import type { FontLoader, PdfPrinter } from '../../src/services/interfaces/printing';
import { encodeBase64 } from '../base64';
import { type FakeDisk, writeTemporaryFile } from '../fakeDisk';
import { PRINT_ENDPOINT_PATH } from '../server/printEndpointPath';
import { simulateMode, type StandInModes } from '../standInModes';
import { readBlobBytes } from './createBrowserDisk';

async function fetchBytes(url: string, options?: RequestInit): Promise<Uint8Array> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} responded with status ${response.status}: ${await response.text()}`);
  return readBlobBytes(response);
}

export const browserFontLoader: FontLoader = {
  loadFontBase64: memoize(async (fileName: string) => encodeBase64(await fetchBytes(getFontAsset(fileName).uri))),
};

/** Prints a real PDF in the dev server's Chromium. */
export function createBrowserPdfPrinter(modes: StandInModes, disk: FakeDisk): PdfPrinter {
  return {
    printToFile: limitAsync(async (request) => {
      await simulateMode(modes.pdfPrinter, 'printToFile');
      const bytes = await fetchBytes(PRINT_ENDPOINT_PATH, { method: 'POST', body: JSON.stringify(request) });
      return writeTemporaryFile(disk, 'Print', bytes);
    }, 1),
  };
}
