import { range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { DOCUMENT_ROOT_URI } from '../../dev/fakeDisk';
import { getButton } from '../../scripts/preview/getButton';
import type { ImageKind } from '../../src/domain/images/imageKind';
import { dragByTouch } from '../../scripts/preview/dragByTouch';
import { chooseFile } from '../../scripts/preview/fileTransfers';
import { readImagePixels } from '../support/browser/readImagePixels';
import { setUpPreview } from '../support/browser/setUpPreview';
import { buildResume } from '../support/builders';

/** Upright it is 1500 x 2000, with red and green quadrants above blue and yellow ones. */
const PHOTO_PATH = path.join(__dirname, '../fixtures/images/orientation6WithGps.jpg');
/** 1200 x 300, with a blue disc at each end. */
const SIGNATURE_PATH = path.join(__dirname, '../fixtures/images/transparent.png');

const COLOR_NAME_BY_CHANNELS: Record<string, string> = { 100: 'red', '010': 'green', '001': 'blue', 110: 'yellow' };
const RESUME = buildResume();

const openPreview = setUpPreview();

function openSection(kind: ImageKind) {
  return openPreview({ resumes: [RESUME], route: `/resume/${RESUME.id}/${kind}`, hasTouch: true });
}

async function openCropper(kind: ImageKind, filePath: string) {
  const page = await openSection(kind);
  await chooseFile(getButton(page, 'Gallery'), filePath);
  return page;
}

/** Presses Save and returns the file that the stored resume then refers to. */
async function saveImage(page: Page) {
  await getButton(page, 'Save').click();
  const imagePath = await page.waitForFunction(
    (key) => localStorage.getItem(key)?.match(/images\/[^"]+/)?.[0],
    `keyValue/resume:${RESUME.id}`,
  );
  const base64 = await page.evaluate((uri) => localStorage[uri], DOCUMENT_ROOT_URI + (await imagePath.jsonValue()));
  const bytes = Buffer.from(base64, 'base64');
  return { bytes, ...(await readImagePixels(page, bytes)) };
}

/** Rounds each channel, because JPEG is lossy. */
function getColorName(pixel: number[]) {
  const channels = pixel.slice(0, 3).map((value) => Math.round(value / 255));
  return COLOR_NAME_BY_CHANNELS[channels.join('')];
}

describe('a JPEG with EXIF orientation 6 and GPS tags', () => {
  it('is stored upright and cropped as dragged, at 600 px', async () => {
    const page = await openCropper('photo', PHOTO_PATH);
    const frame = page.getByTestId('crop-frame');
    const scale = (await frame.evaluate((element) => element.getBoundingClientRect().width)) / 1500;

    // The crop becomes 1000 px wide at (500, 250), so the quadrants meet at (150, 450) of the output.
    await dragByTouch(page.getByTestId('crop-handle:1,1'), { x: -500 * scale, y: -500 * scale });
    await dragByTouch(frame, { x: 500 * scale });
    const { width, height, getPixel } = await saveImage(page);

    expect([width, height]).toEqual([600, 600]);
    const pixels = [getPixel(140, 440), getPixel(160, 440), getPixel(140, 460), getPixel(160, 460)];
    expect(pixels.map(getColorName)).toEqual(['red', 'green', 'blue', 'yellow']);
  });

  it('turns clockwise on Rotate', async () => {
    const page = await openCropper('photo', PHOTO_PATH);

    await getButton(page, 'Rotate').click();
    const { getPixel } = await saveImage(page);

    expect([getPixel(0, 0), getPixel(599, 0)].map(getColorName)).toEqual(['blue', 'red']);
  });

  it('is stored without metadata', async () => {
    const { bytes } = await saveImage(await openCropper('photo', PHOTO_PATH));

    expect(readFileSync(PHOTO_PATH).includes('Exif')).toBe(true);
    expect(bytes.includes('Exif')).toBe(false);
  });
});

it('stores a transparent PNG photo on white', async () => {
  const { getPixel } = await saveImage(await openCropper('photo', SIGNATURE_PATH));

  expect(getPixel(150, 150)).toEqual([255, 255, 255, 255]);
});

it('keeps a 1200 x 300 PNG signature whole and transparent', async () => {
  const { width, height, getPixel } = await saveImage(await openCropper('signature', SIGNATURE_PATH));

  expect([width, height]).toEqual([720, 180]);
  expect([10, 360, 710].map((x) => getPixel(x, 90)[3])).toEqual([255, 0, 255]);
});

it('crops only one side of a signature with an edge handle', async () => {
  const page = await openCropper('signature', SIGNATURE_PATH);

  await dragByTouch(page.getByTestId('crop-handle:-1,0'), { x: 160 });
  const { width, height, getPixel } = await saveImage(page);

  expect(height).toBe(300);
  expect([150, width - 150].map((x) => getPixel(x, 150)[3])).toEqual([0, 255]);
});

it('stores a drawn signature trimmed and transparent', async () => {
  const page = await openSection('signature');
  await getButton(page, 'Draw with your finger').click();

  await dragByTouch(page.getByRole('img', { name: 'Signature pad' }), { x: 120, y: 40 });
  const { width, height, getPixel } = await saveImage(page);

  const hasInk = (x: number, y: number) => getPixel(x, y)[3] !== 0;
  expect([0, width - 1].map((x) => range(height).some((y) => hasInk(x, y)))).toEqual([true, true]);
  expect([0, height - 1].map((y) => range(width).some((x) => hasInk(x, y)))).toEqual([true, true]);
  expect(hasInk(width - 1, 0)).toBe(false);
});

it.each([
  ['photo', PHOTO_PATH, 600],
  ['signature', SIGNATURE_PATH, 720],
] as const)('shows the %s after a reload', async (kind, filePath, expectedWidth) => {
  const page = await openCropper(kind, filePath);
  await saveImage(page);

  await page.reload();

  const image = getButton(page, `Replace ${kind}`).locator('img');
  const width = await image.evaluate((element: HTMLImageElement) => element.decode().then(() => element.naturalWidth));
  expect(width).toBe(expectedWidth);
});

it('reports a file that is not an image', async () => {
  const page = await openCropper('photo', __filename);

  expect(await page.getByText(/^Could not/).textContent()).toBe('Could not open the picture.');
});
