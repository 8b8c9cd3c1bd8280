import { z } from 'zod';
import type { ImageOperations } from '../../services/interfaces/images';
import type { ScriptChannel } from './createScriptChannel';

// It is a string because Hermes does not keep function source.
const FILL_BACKGROUND_SCRIPT = `(async function ({ pngBase64, backgroundColor, format, quality }) {
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error('pngBase64 is not a decodable image'));
    image.src = 'data:image/png;base64,' + pngBase64;
  });
  const canvas = document.createElement('canvas');
  canvas.width = image.width;
  canvas.height = image.height;
  const context = canvas.getContext('2d');
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0);
  return canvas.toDataURL('image/' + format, quality).split(',')[1];
})`;

/** Draws a PNG over `backgroundColor` on a web view's canvas, and returns the result in `format` as base64. */
export async function fillImageBackground(
  evaluateScript: ScriptChannel['evaluateScript'],
  pngBase64: string,
  { backgroundColor, format, quality }: ImageOperations,
): Promise<string> {
  const request = JSON.stringify({ pngBase64, backgroundColor, format, quality });
  return z.string().parse(await evaluateScript(`${FILL_BACKGROUND_SCRIPT}(${request})`));
}
