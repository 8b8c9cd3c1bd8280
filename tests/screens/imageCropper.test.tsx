import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { readStoredImage, readStoredPath, renderImageScreen, renderWithExistingImage } from '../support/imageScreens';
import { pressButton } from '../support/renderApp';

/** Opens the free cropper on a 600 x 200 picture. */
async function openCropper() {
  const services = await renderImageScreen('signature');
  services.imagePicker.nextImage = { width: 600, height: 200, mimeType: 'image/jpeg' };
  await pressButton('Gallery');
  return services;
}

it('crops with buttons instead of dragging', async () => {
  const services = await openCropper();

  for (const name of ['Adjust with buttons', 'Narrower', 'Move right', 'Save']) await pressButton(name);

  expect(services.imageProcessor.appliedOperations.at(-1)?.crop).toEqual({ x: 30, y: 0, width: 570, height: 200 });
});

it('describes the crop to screen readers', async () => {
  await openCropper();

  for (const name of ['Adjust with buttons', 'Shorter', 'Move down']) await pressButton(name);

  expect(screen.getByLabelText('Crop area, 100% wide, 85% high, 0% from the left, 15% from the top')).toBeOnTheScreen();
});

it('stores the rotated picture', async () => {
  const services = await openCropper();

  await pressButton('Rotate');
  await pressButton('Save');

  expect(await readStoredImage(services, 'signature')).toMatchObject({ width: 200, height: 600 });
});

it('resets the rotation and the crop', async () => {
  const services = await openCropper();
  for (const name of ['Rotate', 'Adjust with buttons', 'Shorter']) await pressButton(name);

  await pressButton('Reset');
  await pressButton('Save');

  expect(await readStoredImage(services, 'signature')).toMatchObject({ width: 600, height: 200 });
});

it('asks before system Back leaves an unsaved crop', async () => {
  await openCropper();

  await act(async () => router.back());

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('stores nothing and leaves no temporary file after Discard', async () => {
  const services = await openCropper();

  await pressButton('Close');
  await pressButton('Discard');

  expect(await readStoredPath(services, 'signature')).toBeNull();
  expect(services.cacheFiles.listAllPaths()).toEqual([]);
});

it('closes an unchanged crop of the stored image without asking', async () => {
  await renderWithExistingImage('signature');

  await pressButton('Crop');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Replace signature' })).toBeOnTheScreen();
});

it('stays open when another source is denied', async () => {
  const services = await openCropper();
  services.modes.cameraPermission = 'denied';

  await pressButton('Camera');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByText('Crop signature')).toBeOnTheScreen();
});
