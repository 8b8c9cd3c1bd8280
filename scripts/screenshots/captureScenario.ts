import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { findAccessibilityProblems } from '../preview/findAccessibilityProblems';
import { openApp } from './openApp';
import type { Viewport } from './parseScreenshotOptions';
import type { Scenario } from './scenario';
import { takeStableScreenshot } from './takeStableScreenshot';

export const OUTPUT_DIRECTORY = 'output/screenshots';

interface CaptureOptions {
  previewUrl: string;
  viewport: Viewport;
  shouldAudit: boolean;
}

/** Writes a light and a dark PNG of each state of `scenario`. Returns its errors and accessibility problems. */
export async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  { previewUrl, viewport, shouldAudit }: CaptureOptions,
): Promise<string[]> {
  const app = await openApp(browser, { ...scenario.preview, previewUrl, viewport });
  const { page } = app;
  const problems = new Set<string>();
  const colorSchemes: ('light' | 'dark')[] = ['light', 'dark'];

  async function captureState(stateName: string): Promise<void> {
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      const directory = path.join(OUTPUT_DIRECTORY, `${viewport.name}-${colorScheme}`);
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${scenario.name}.${stateName}.png`), await takeStableScreenshot(page));
      if (shouldAudit) {
        for (const problem of await findAccessibilityProblems(page)) problems.add(`${stateName}: ${problem}`);
      }
    }
    // The next state starts in the current scheme, which halves the number of theme changes.
    colorSchemes.reverse();
  }

  page.on('pageerror', (error) => problems.add(String(error)));
  await scenario.run(app, captureState).catch((error: unknown) => problems.add(String(error)));
  await page.close();
  return [...problems];
}
