import type { Browser } from 'playwright-core';
import { createLayoutEngine, LAYOUT_PAGE_HTML, type LayoutEngine } from '../../src/document/layout/layoutEngine';

/** Opens the layout page in `browser`. It stays loaded, with its fonts, until the browser closes. */
export async function createChromiumLayoutEngine(browser: Browser, deviceScaleFactor = 1): Promise<LayoutEngine> {
  const page = await browser.newPage({ deviceScaleFactor, offline: true });
  await page.setContent(LAYOUT_PAGE_HTML);
  return createLayoutEngine((expression) => page.evaluate(expression));
}
