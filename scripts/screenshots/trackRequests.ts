import type { Page, Request } from 'playwright-core';

const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 60;

/** Keeps the unfinished requests of `page` in `pendingRequests`. */
export function trackRequests(page: Page, pendingRequests: Set<Request>): void {
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
}

/** Replaces Playwright's `networkidle` state, which a page with `srcdoc` frames sometimes never reaches. */
export async function waitForRequests(page: Page, pendingRequests: Set<Request>): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    if (pendingRequests.size === 0) return;
  }
  throw new Error(`Requests did not finish: ${[...pendingRequests].map((request) => request.url()).join(', ')}`);
}
