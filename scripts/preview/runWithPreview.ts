import type { Browser } from 'playwright-core';
import { startPreviewServer } from '../../dev/server/startPreviewServer';
import { launchChromium } from '../chromium/launchChromium';

/** Runs `task` with Chromium and the preview server, and closes both afterwards. */
export async function runWithPreview<Result>(
  task: (browser: Browser, previewUrl: string) => Promise<Result>,
): Promise<Result> {
  const browser = await launchChromium();
  try {
    const server = await startPreviewServer();
    return await task(browser, server.url).finally(() => server.close());
  } finally {
    await browser.close();
  }
}
