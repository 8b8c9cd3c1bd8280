import type { Browser } from 'playwright-core';
import { createLayoutEngine, LAYOUT_PAGE_HTML, type LayoutEngine } from '../../src/document/layout/layoutEngine';

/** Opens the layout page in `browser`. It stays loaded, with its fonts, until the browser closes. */
export async function createChromiumLayoutEngine(browser: Browser): Promise<LayoutEngine> {
  // Without an emulated viewport, the page has the browser's own device scale factor.
  const page = await browser.newPage({ viewport: null, offline: true });
  await page.setContent(LAYOUT_PAGE_HTML);
  // The result is transferred as JSON text, as on a phone. Playwright's own serializer is several times slower.
  return createLayoutEngine(async (expression) =>
    JSON.parse(await page.evaluate<string>(`Promise.resolve(${expression}).then(JSON.stringify)`)),
  );
}
