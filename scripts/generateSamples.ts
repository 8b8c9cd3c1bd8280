// Writes dev/samples/sampleImages.json and the pages in assets/templates. Run it with `npm run generate:samples`.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { SAMPLE_LETTER } from '../dev/samples/sampleLetter';
import { createSampleResume, SAMPLE_RESUMES } from '../dev/samples/sampleResumes';
import type { PagedDocument } from '../src/document/layout/pagedDocument';
import { renderPrintHtml } from '../src/document/render/renderPrintHtml';
import { getTemplate } from '../src/document/templates/registry';
import { createDefaultSettings } from '../src/domain/settings';
import { layoutCoverLetter } from '../src/services/pdf/layoutCoverLetter';
import { layoutResume } from '../src/services/pdf/layoutResume';
import { createChromiumLayoutEngine } from './chromium/createChromiumLayoutEngine';
import { launchChromium } from './chromium/launchChromium';
import { createLayoutServices } from './render/createLayoutServices';

const ARTWORK_DIRECTORY = 'dev/samples/artwork';
const SAMPLE_PAGE_WIDTH_PX = 600;
const PHOTO_SCALE = 600 / 736;

/** Converts each SVG to what the app stores: a 600 px JPEG for a portrait, a transparent PNG for a signature. */
async function rasterizeArtwork(browser: Browser): Promise<Record<string, string>> {
  const page = await browser.newPage({ deviceScaleFactor: PHOTO_SCALE, viewport: { width: 1200, height: 800 } });
  const imageBase64ByPath: Record<string, string> = {};
  for (const fileName of await readdir(ARTWORK_DIRECTORY)) {
    const { name } = path.parse(fileName);
    const isPortrait = name.endsWith('portrait');
    await page.setContent(`<body style="margin: 0">${await readFile(path.join(ARTWORK_DIRECTORY, fileName), 'utf8')}`);
    const image = await page
      .locator('svg')
      .screenshot(isPortrait ? { type: 'jpeg', quality: 80 } : { omitBackground: true });
    imageBase64ByPath[`images/sample-${name}.${isPortrait ? 'jpg' : 'png'}`] = image.toString('base64');
  }
  return imageBase64ByPath;
}

async function writeSamplePage(browser: Browser, name: string, document: PagedDocument): Promise<void> {
  const { widthPx, heightPx } = document.paper;
  const page = await browser.newPage({
    viewport: { width: widthPx, height: heightPx },
    deviceScaleFactor: SAMPLE_PAGE_WIDTH_PX / widthPx,
  });
  await page.setContent(renderPrintHtml(document));
  await page.screenshot({ path: `assets/templates/${name}.png` });
  await page.close();
}

async function generateSamples(browser: Browser): Promise<void> {
  const imageBase64ByPath = await rasterizeArtwork(browser);
  await writeFile('dev/samples/sampleImages.json', `${JSON.stringify(imageBase64ByPath, null, 2)}\n`);

  const services = createLayoutServices(await createChromiumLayoutEngine(browser), imageBase64ByPath);
  const settings = createDefaultSettings(null);
  for (const resume of SAMPLE_RESUMES) {
    await writeSamplePage(browser, resume.templateId, await layoutResume(services, resume, settings));
  }
  const letterResume = createSampleResume(getTemplate('modern'));
  await writeSamplePage(
    browser,
    'cover-letter',
    await layoutCoverLetter(services, letterResume, SAMPLE_LETTER, settings),
  );
}

void launchChromium().then((browser) => generateSamples(browser).finally(() => browser.close()));
