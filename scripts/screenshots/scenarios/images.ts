import { SAMPLE_IMAGE_BASE64_BY_PATH } from '../../../dev/samples/sampleImages';
import { setStandInModes } from '../../preview/openPreview';
import type { AppDriver } from '../AppDriver';
import type { Scenario } from '../scenario';

const PORTRAIT_FILE = {
  name: 'portrait.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from(SAMPLE_IMAGE_BASE64_BY_PATH['images/sample-maya-okonedo-portrait.jpg'] ?? '', 'base64'),
};

/** Draws a row of shrinking loops on the signature pad. */
async function drawSignature({ page: { mouse } }: AppDriver): Promise<void> {
  await mouse.move(80, 200);
  await mouse.down();
  for (let index = 1; index < 45; index += 1) {
    const angle = index * 0.7;
    await mouse.move(60 + 5 * index + 20 * Math.cos(angle), 200 - (60 - index) * Math.sin(angle));
  }
  await mouse.up();
}

export const IMAGE_SCENARIOS: Scenario[] = [
  {
    name: 'images-photo',
    preview: { route: '/resume/showcase/photo' },
    async run(app, capture) {
      await capture('filled');
      await app.chooseFile('Gallery', PORTRAIT_FILE);
      await app.waitForText('Rotate');
      await capture('crop');
      await app.press('Save');
      await app.press('Remove photo');
      await capture('remove');
      await app.press('Remove');
      await capture('empty');
      await setStandInModes(app.page, { imageProcessor: 'slow' });
      await app.chooseFile('Gallery', PORTRAIT_FILE);
      await capture('processing');
    },
  },
  {
    name: 'images-signature',
    preview: { route: '/resume/showcase/signature' },
    async run(app, capture) {
      await capture('filled');
      await app.press('Crop');
      await app.waitForText('Rotate');
      await capture('crop');
      await app.press('Adjust with buttons');
      await capture('crop-buttons');
      await app.press('Close');
      await app.press('Remove');
      await app.waitForText('Remove signature?');
      await app.press('Remove');
      await capture('empty');
      await app.press('Draw with your finger');
      await capture('pad');
      await drawSignature(app);
      await capture('pad-signed');
    },
  },
  {
    name: 'images-failures',
    preview: { route: '/resume/director/photo', modes: { cameraPermission: 'denied', imageProcessor: 'failing' } },
    async run(app, capture) {
      await capture('template-without-photo');
      await app.press('Camera');
      await capture('permission-denied');
      await app.chooseFile('Use the gallery', PORTRAIT_FILE);
      await capture('processing-failed');
    },
  },
  {
    name: 'images-missing',
    preview: { route: '/resume/showcase', imageBase64ByPath: {} },
    async run(app, capture) {
      await capture('editor');
      await app.press('Review');
      await capture('review');
      await app.press('Back');
      await app.press('Photo');
      await capture('photo');
    },
  },
];
