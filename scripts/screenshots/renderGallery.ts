import { readFile } from 'node:fs/promises';
import { escape } from 'es-toolkit';
import type { Browser } from 'playwright-core';
import { decode, encode, toRGBA8 } from 'upng-js';
import { LIGHT_COLORS } from '../../src/theme/colors';

const CAPTION_FONT_PATH = 'assets/fonts/inter-latin-600-normal.woff2';
const PALETTE_COLOR_COUNT = 256;
const GAP_PX = 32;

export interface Figure {
  caption: string;
  png: Buffer;
}

interface GalleryLayout {
  columnCount: number;
  imageWidthPx: number;
  imageRadiusPx: number;
}

function createStylesheet({ columnCount, imageWidthPx, imageRadiusPx }: GalleryLayout, fontBase64: string): string {
  return `
    @font-face {
      font-family: Inter;
      src: url(data:font/woff2;base64,${fontBase64});
    }
    main {
      display: flex;
      flex-wrap: wrap;
      justify-content: center;
      gap: ${GAP_PX}px;
      width: ${columnCount * (imageWidthPx + GAP_PX) - GAP_PX}px;
      padding: 44px 44px 32px;
      background: ${LIGHT_COLORS.secondaryContainer};
      color: ${LIGHT_COLORS.onSecondaryContainer};
      font: ${Math.round(imageWidthPx / 15)}px / 32px Inter;
      text-align: center;
    }
    figure {
      margin: 0;
    }
    img {
      display: block;
      width: ${imageWidthPx}px;
      margin-bottom: 14px;
      border-radius: ${imageRadiusPx}px;
      box-shadow: 0 0 0 1px ${LIGHT_COLORS.shadow};
    }`;
}

function renderFigure({ caption, png }: Figure): string {
  return `
    <figure>
      <img src="data:image/png;base64,${png.toString('base64')}" />
      <figcaption>${escape(caption)}</figcaption>
    </figure>`;
}

function convertToIndexedColor(png: Buffer): Buffer {
  const image = decode(new Uint8Array(png).buffer);
  return Buffer.from(encode(toRGBA8(image), image.width, image.height, PALETTE_COLOR_COUNT));
}

/** Returns one PNG, at twice the CSS size, with `figures` in centered rows. */
export async function renderGallery(browser: Browser, figures: Figure[], layout: GalleryLayout): Promise<Buffer> {
  const stylesheet = createStylesheet(layout, await readFile(CAPTION_FONT_PATH, 'base64'));
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  await page.setContent(`<style>${stylesheet}</style><main>${figures.map(renderFigure).join('')}</main>`);
  const png = await page.locator('main').screenshot();
  await page.close();
  return convertToIndexedColor(png);
}
