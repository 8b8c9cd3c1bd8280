import type { Browser } from 'playwright-core';
import { launchChromium } from './launchChromium';

/** Runs `task` with a new Chromium, and closes it afterwards. */
export async function runWithChromium<Result>(task: (browser: Browser) => Promise<Result>): Promise<Result> {
  const browser = await launchChromium();
  try {
    return await task(browser);
  } finally {
    await browser.close();
  }
}
