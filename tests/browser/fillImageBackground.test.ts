import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '../../scripts/chromium/launchChromium';
import { LAYOUT_PAGE_HTML } from '../../src/document/layout/layoutEngine';
import { fillImageBackground } from '../../src/platform/webView/fillImageBackground';
import { readImagePixels } from '../support/browser/readImagePixels';

/** 1200 x 300, with a blue disc at each end. */
const PNG_BASE64 = readFileSync(path.join(__dirname, '../fixtures/images/transparent.png'), 'base64');
const OPERATIONS = { backgroundColor: '#FFFFFF', format: 'jpeg', quality: 0.8 } as const;
const JPEG_SIGNATURE_HEX = 'ffd8ff';

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
  await page.setContent(LAYOUT_PAGE_HTML);
});

afterAll(() => browser.close());

async function fillBackground(pngBase64: string) {
  const base64 = await fillImageBackground((expression) => page.evaluate(expression), pngBase64, OPERATIONS);
  return Buffer.from(base64, 'base64');
}

it('encodes the requested format', async () => {
  expect((await fillBackground(PNG_BASE64)).toString('hex', 0, 3)).toBe(JPEG_SIGNATURE_HEX);
});

it('fills only the transparent pixels', async () => {
  const { getPixel } = await readImagePixels(page, await fillBackground(PNG_BASE64));
  const [discRedChannel] = getPixel(150, 150);

  expect(getPixel(600, 150)).toEqual([255, 255, 255, 255]);
  expect(discRedChannel).toBeLessThan(64);
});

it('rejects data that is not an image', async () => {
  await expect(fillBackground(btoa('text'))).rejects.toThrow('not a decodable image');
});
