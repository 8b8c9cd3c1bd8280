import { range } from 'es-toolkit';
import type { Browser } from 'playwright-core';
import { createChromiumLayoutEngine } from '../../scripts/chromium/createChromiumLayoutEngine';
import { launchChromium } from '../../scripts/chromium/launchChromium';
import { createLayoutServices } from '../../scripts/render/createLayoutServices';
import { renderPrintHtml } from '../../src/document/render/renderPrintHtml';
import { layoutResume } from '../../src/services/pdf/layoutResume';
import { buildExperience, buildResume, buildSettings } from '../support/builders';

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

it('fills the full height of both pages of a two-column resume with the sidebar', async () => {
  const services = createLayoutServices(await createChromiumLayoutEngine(browser));
  const resume = buildResume({ templateId: 'two-column', experience: range(24).map(() => buildExperience()) });
  const page = await browser.newPage();

  await page.setContent(renderPrintHtml(await layoutResume(services, resume, buildSettings())));

  const sidebars = await page.getByRole('complementary').all();
  expect(await Promise.all(sidebars.map((sidebar) => sidebar.boundingBox()))).toEqual([
    { x: 0, y: 0, width: 257, height: 1120 },
    { x: 0, y: 1120, width: 257, height: 1120 },
  ]);
});
