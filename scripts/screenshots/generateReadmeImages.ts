// Writes the README's images to docs/images. Run it with `npm run generate:readme-images`.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import type { Browser } from 'playwright-core';
import { TEMPLATES } from '../../src/document/templates/registry';
import { runWithPreview } from '../preview/runWithPreview';
import { openApp } from './openApp';
import { renderGallery, type Figure } from './renderGallery';
import { JOB_AD } from './seedData';
import { takeStableScreenshot } from './takeStableScreenshot';

const OUTPUT_DIRECTORY = 'docs/images';

async function renderScreens(browser: Browser, previewUrl: string): Promise<Buffer> {
  const app = await openApp(browser, { previewUrl, deviceScaleFactor: 2, viewport: { width: 390, height: 800 } });
  const figures: Figure[] = [];

  async function captureFigure(caption: string): Promise<void> {
    figures.push({ caption, png: await takeStableScreenshot(app.page) });
  }

  await captureFigure('Keep a version per job');
  await app.press('Fintech CV');
  await captureFigure('Type only the content');
  await app.press('Template');
  await captureFigure('Switch templates');
  await app.press('Two-column', 'radio');
  await app.press('Back');
  await app.press('Preview');
  await app.waitForText('1 page');
  await app.press('Style');
  await captureFigure('Style the PDF');
  await app.press('Done');
  await app.press('Back');
  await app.press('Review');
  await app.press('Job match', 'radio');
  await app.fillField('Job ad', JOB_AD);
  await app.press('Find keywords');
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await captureFigure('Compare with a job ad');
  return renderGallery(browser, figures, { columnCount: figures.length, imageWidthPx: 390, imageRadiusPx: 28 });
}

async function renderTemplates(browser: Browser): Promise<Buffer> {
  const figures = await Promise.all(
    TEMPLATES.map(async ({ id, name }) => ({ caption: name, png: await readFile(`assets/templates/${id}.png`) })),
  );
  return renderGallery(browser, figures, { columnCount: 4, imageWidthPx: 300, imageRadiusPx: 4 });
}

void runWithPreview(async (browser, previewUrl) => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/templates.png`, await renderTemplates(browser));
  await writeFile(`${OUTPUT_DIRECTORY}/screens.png`, await renderScreens(browser, previewUrl));
});
