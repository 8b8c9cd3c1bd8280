import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '../../../scripts/chromium/launchChromium';
import { openPreview, type PreviewOptions } from '../../../scripts/preview/openPreview';

/** Runs one Chromium for the calling test file and returns its `openPreview`. An uncaught page error fails the test. */
export function setUpPreview(): (options?: PreviewOptions) => Promise<Page> {
  let browser: Browser;
  const pageErrors: Error[] = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors.splice(0)).toEqual([]);
  });

  afterAll(() => browser.close());

  return (options) =>
    openPreview(browser, {
      ...options,
      preparePage(page) {
        page.on('pageerror', (error) => pageErrors.push(error));
        return options?.preparePage?.(page);
      },
    });
}
