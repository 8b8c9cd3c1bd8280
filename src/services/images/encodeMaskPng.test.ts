import { chunk } from 'es-toolkit';
import { PNG } from 'pngjs';
import { encodeMaskPng } from './encodeMaskPng';

it('writes a PNG that another decoder reads as the color at each opacity of the mask', () => {
  const alphas = [0, 64, 128, 192, 255, 1];

  const bytes = encodeMaskPng({ width: 3, height: 2, alphas: Uint8Array.from(alphas) }, '#102030');

  const png = PNG.sync.read(Buffer.from(bytes));
  expect(png).toMatchObject({ width: 3, height: 2 });
  expect(chunk([...png.data], 4)).toEqual(alphas.map((alpha) => [0x10, 0x20, 0x30, alpha]));
});
