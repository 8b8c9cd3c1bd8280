import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';

interface ImagePixels {
  width: number;
  height: number;
  /** Returns red, green, blue and alpha. */
  getPixel(x: number, y: number): number[];
}

/** Decodes an image file of any format with the browser of `page`. */
export async function readImagePixels(page: Page, bytes: Buffer): Promise<ImagePixels> {
  const pngDataUri = await page.evaluate(
    (byteValues) =>
      createImageBitmap(new Blob([new Uint8Array(byteValues)])).then((bitmap) => {
        const canvas = Object.assign(document.createElement('canvas'), { width: bitmap.width, height: bitmap.height });
        canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
        return canvas.toDataURL();
      }),
    [...bytes],
  );
  const { width, height, data } = PNG.sync.read(Buffer.from(pngDataUri.replace(/^.*,/, ''), 'base64'));
  return { width, height, getPixel: (x, y) => [0, 1, 2, 3].map((channel) => data[4 * (y * width + x) + channel]) };
}
