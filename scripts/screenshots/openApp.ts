import type { Browser, Request } from 'playwright-core';
import { SLOW_MODE_DELAY_MS } from '../../dev/standInModes';
import { openPreview, type PreviewOptions } from '../preview/openPreview';
import { AppDriver } from './AppDriver';
import { DEFAULT_SEED_DATA } from './seedData';
import { trackRequests, waitForRequests } from './trackRequests';

// Keeps a snackbar, or the loading state of a slow stand-in, on screen for as long as capturing takes.
const SUSPEND_LONG_TIMERS_SCRIPT = `{
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...args) =>
    delayMs >= ${SLOW_MODE_DELAY_MS} ? 0 : setTimeout(callback, delayMs, ...args);
}`;

// To reveal a control, Playwright also scrolls clipped views such as the container of a sheet. A user cannot.
const UNDO_CLIPPED_SCROLL_SCRIPT = `addEventListener('scroll', ({ target }) => {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') target.scrollTo(0, 0);
}, { capture: true });`;

/** Opens the preview as a touch screen, with the default seed data unless `options` replaces it. */
export async function openApp(browser: Browser, options: PreviewOptions): Promise<AppDriver> {
  const pendingRequests = new Set<Request>();
  const page = await openPreview(browser, {
    ...DEFAULT_SEED_DATA,
    hasTouch: true,
    ...options,
    async preparePage(newPage) {
      trackRequests(newPage, pendingRequests);
      await newPage.addInitScript(SUSPEND_LONG_TIMERS_SCRIPT);
      await newPage.addInitScript(UNDO_CLIPPED_SCROLL_SCRIPT);
      await options.preparePage?.(newPage);
    },
  });
  // Thumbnails and excerpts appear only after the document fonts have downloaded.
  await waitForRequests(page, pendingRequests);
  return new AppDriver(page);
}
