import { act, screen } from 'expo-router/testing-library';
import { PNG } from 'pngjs';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { readStoredBytes, readStoredImage, renderImageScreen, renderWithExistingImage } from '../support/imageScreens';
import { advanceTime, pressButton } from '../support/renderApp';

async function openPadWithStrokes(strokeCount: number) {
  const services = await renderImageScreen('signature');
  await pressButton('Draw with your finger');
  const samples = [20, 20, 170, 320, 320].map((x) => ({ x, y: 100 }));
  for (let index = 0; index < strokeCount; index += 1) {
    await act(async () => fireGestureHandler(getByGestureTestId('draw'), samples));
    await advanceTime(0);
  }
  return services;
}

it.each([
  ['image/png', 'image/png'],
  ['image/webp', 'image/png'],
  ['image/jpeg', 'image/jpeg'],
  ['image/heic', 'image/jpeg'],
])('stores a whole %s picture as %s, at most 720 px wide', async (mimeType, expectedMimeType) => {
  const services = await renderImageScreen('signature');
  services.imagePicker.nextImage = { width: 4000, height: 1000, mimeType };

  await pressButton('Gallery');
  await pressButton('Save');

  expect(await readStoredImage(services, 'signature')).toEqual({ width: 720, height: 180, mimeType: expectedMimeType });
});

it('crops the stored signature again in its own format', async () => {
  const services = await renderWithExistingImage('signature');

  for (const name of ['Crop', 'Adjust with buttons', 'Shorter', 'Save']) await pressButton(name);

  expect(await readStoredImage(services, 'signature')).toEqual({ width: 600, height: 570, mimeType: 'image/png' });
});

it('stores a drawing as a PNG trimmed to the ink', async () => {
  const services = await openPadWithStrokes(1);

  await pressButton('Save');

  const { width, height } = PNG.sync.read(Buffer.from(await readStoredBytes(services, 'signature')));
  expect({ width, height }).toEqual({ width: 720, height: 8 });
});

it('undoes one stroke at a time', async () => {
  await openPadWithStrokes(2);

  await pressButton('Undo');

  expect(screen.getByLabelText('Signature pad, 1 stroke')).toBeOnTheScreen();
});

it('cannot save after Clear', async () => {
  await openPadWithStrokes(2);

  await pressButton('Clear');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('asks before discarding a drawing', async () => {
  await openPadWithStrokes(1);

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the drawing when it cannot be stored', async () => {
  const services = await openPadWithStrokes(1);
  services.modes.fileStore = 'failing';

  await pressButton('Save');

  expect(screen.getByText('Could not save the signature.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Signature pad, 1 stroke')).toBeOnTheScreen();
});
