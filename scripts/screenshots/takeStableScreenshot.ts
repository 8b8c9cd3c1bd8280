import type { Page } from 'playwright-core';

const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 6;

// A web view is transparent until its document has loaded.
const ARE_WEB_VIEWS_LOADED_SCRIPT = `[...document.querySelectorAll('[data-testid=html-view]')]
  .every((frame) => frame.checkVisibility() === frame.checkVisibility({ opacityProperty: true }))`;

/** Returns a PNG once two in a row are identical, or the last one for a page that keeps animating. */
export async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let screenshot: Buffer = Buffer.alloc(0);
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    await page.waitForFunction(ARE_WEB_VIEWS_LOADED_SCRIPT);
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}
