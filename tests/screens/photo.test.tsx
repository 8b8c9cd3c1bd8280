import { screen } from 'expo-router/testing-library';
import { SLOW_MODE_DELAY_MS } from '../../dev/standInModes';
import {
  EXISTING_PATHS,
  readStoredImage,
  readStoredPath,
  renderImageScreen,
  renderWithExistingImage,
} from '../support/imageScreens';
import { advanceTime, doublePressButton, pressButton } from '../support/renderApp';

it.each(['Camera', 'Gallery'])('stores a picture from %s as a 600 px square JPEG at quality 0.8', async (source) => {
  const services = await renderImageScreen('photo');
  services.imagePicker.nextImage = { width: 3000, height: 4000, mimeType: 'image/png' };

  await pressButton(source);
  await pressButton('Save');

  expect(await readStoredImage(services, 'photo')).toEqual({ width: 600, height: 600, mimeType: 'image/jpeg' });
  expect(services.imageProcessor.appliedOperations.at(-1)?.quality).toBe(0.8);
});

it('launches the picker once on a double tap', async () => {
  const services = await renderImageScreen('photo');

  await doublePressButton('Camera');

  expect(services.imagePicker.launchedSources).toEqual(['camera']);
});

it('leaves only the new file after replacing a photo', async () => {
  const services = await renderWithExistingImage('photo');

  await pressButton('Gallery');
  await screen.findByText('On your page');
  await pressButton('Save');

  const path = await readStoredPath(services, 'photo');
  expect(path).not.toBe(EXISTING_PATHS.photo);
  expect(services.documentFiles.listAllPaths().filter((filePath) => filePath.startsWith('images/'))).toEqual([path]);
  expect(services.cacheFiles.listAllPaths()).toEqual([]);
});

it('keeps the photo when the picker is cancelled', async () => {
  const services = await renderWithExistingImage('photo');
  services.imagePicker.nextImage = null;

  await pressButton('Gallery');

  expect(screen.getByRole('button', { name: 'Replace photo' })).toBeEnabled();
});

it('is busy while a picture is processed', async () => {
  const services = await renderImageScreen('photo');
  services.modes.imageProcessor = 'slow';

  await pressButton('Gallery');

  expect(screen.getByRole('button', { name: 'Add photo' })).toBeBusy();
});

it('deletes the temporary files when the screen closes during processing', async () => {
  const services = await renderImageScreen('photo');
  services.modes.imageProcessor = 'slow';

  await pressButton('Gallery');
  await pressButton('Back');
  await advanceTime(SLOW_MODE_DELAY_MS);

  expect(services.cacheFiles.listAllPaths()).toEqual([]);
});

it('reports an unreadable picture and keeps the previous photo', async () => {
  const services = await renderWithExistingImage('photo');
  services.modes.imageProcessor = 'failing';

  await pressButton('Gallery');

  expect(screen.getByText('Could not open the picture.')).toBeOnTheScreen();
  expect(await readStoredPath(services, 'photo')).toBe(EXISTING_PATHS.photo);
});

it('reports full storage on Save and keeps the previous photo and the cropper', async () => {
  const services = await renderWithExistingImage('photo');
  await pressButton('Gallery');
  services.modes.fileStore = 'full';

  await pressButton('Save');

  expect(screen.getByText('Storage is full. Free up space to save the photo.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  expect(await readStoredPath(services, 'photo')).toBe(EXISTING_PATHS.photo);
});

it('removes the photo and its file after confirmation', async () => {
  const services = await renderWithExistingImage('photo');

  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(await readStoredPath(services, 'photo')).toBeNull();
  expect(await services.documentFiles.hasFile(EXISTING_PATHS.photo)).toBe(false);
});

it('offers no Remove without a photo', async () => {
  await renderImageScreen('photo');

  expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
});

it.each([
  ['a missing file', { personal: { photoUri: 'images/missing.jpg' } }, 'Your photo is missing'],
  ['a template without a photo', { templateId: 'executive' }, 'Executive has no photo'],
  ['a hidden section', { hiddenSections: ['photo' as const] }, 'This section is hidden'],
])('explains %s', async (_description, overrides, expectedTitle) => {
  await renderImageScreen('photo', overrides);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
