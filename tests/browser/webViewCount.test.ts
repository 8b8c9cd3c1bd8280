import type { Page } from 'playwright-core';
import { createLargeLibrarySeedData, createSampleSeedData } from '../../dev/seed/seedPresets';
import { setUpPreview } from '../support/browser/setUpPreview';

const MAX_WEB_VIEW_COUNT = 8;
// On a phone, the layout engine is one more web view, which is always mounted.
const LAYOUT_ENGINE_COUNT = 1;
const TALL_PHONE_VIEWPORT = { width: 412, height: 960 };
const SCROLL_STEP_COUNT = 12;
const SCROLL_STEP_PX = 40;

const openPreview = setUpPreview();

async function getPeakCountWhileScrolling(page: Page): Promise<number> {
  const webViews = page.getByTestId('html-view');
  await webViews.nth(3).waitFor();
  await page.mouse.move(TALL_PHONE_VIEWPORT.width / 2, TALL_PHONE_VIEWPORT.height / 2);
  const counts: number[] = [];
  for (let stepIndex = 0; stepIndex < SCROLL_STEP_COUNT; stepIndex += 1) {
    await page.mouse.wheel(0, SCROLL_STEP_PX);
    await page.evaluate('new Promise((resolve) => requestIdleCallback(resolve, { timeout: 200 }))');
    counts.push(await webViews.count());
  }
  return Math.max(...counts) + LAYOUT_ENGINE_COUNT;
}

it('mounts at most 8 web views in a list of 100 resumes', async () => {
  const page = await openPreview({ ...createLargeLibrarySeedData(), viewport: TALL_PHONE_VIEWPORT });

  expect(await getPeakCountWhileScrolling(page)).toBeLessThanOrEqual(MAX_WEB_VIEW_COUNT);
});

it('mounts at most 8 web views in the template chooser above Preview', async () => {
  const route = '/resume/sample-classic/preview';
  const page = await openPreview({ ...createSampleSeedData(), route, viewport: TALL_PHONE_VIEWPORT });
  await page.getByTestId('html-view').waitFor();

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Change template' }).click();

  expect(await getPeakCountWhileScrolling(page)).toBeLessThanOrEqual(MAX_WEB_VIEW_COUNT);
});
