import type { Browser } from 'playwright-core';
import { startPreviewServer } from '../../dev/server/startPreviewServer';
import { runWithChromium } from '../chromium/runWithChromium';

/** Runs `task` with Chromium and the preview server, and closes both afterwards. */
export async function runWithPreview<Result>(
  task: (browser: Browser, previewUrl: string) => Promise<Result>,
): Promise<Result> {
  return runWithChromium(async (browser) => {
    const server = await startPreviewServer();
    return task(browser, server.url).finally(() => server.close());
  });
}
