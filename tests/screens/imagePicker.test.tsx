import { screen } from 'expo-router/testing-library';
import { readStoredImage, renderImageScreen } from '../support/imageScreens';
import { mockAppState } from '../support/mockAppState';
import { pressButton, restartApp } from '../support/renderApp';

describe('denied camera permission', () => {
  async function denyCamera() {
    const services = await renderImageScreen('signature');
    services.modes.cameraPermission = 'denied';
    const emitAppState = mockAppState();
    await pressButton('Camera');
    return { services, emitAppState };
  }

  it('offers the gallery instead', async () => {
    const { services } = await denyCamera();

    await pressButton('Use the gallery');

    expect(services.imagePicker.launchedSources).toEqual(['gallery']);
  });

  it('offers to continue without the image', async () => {
    await denyCamera();

    await pressButton('Continue without a signature');

    expect(screen).toHavePathname('/resume/resume-1');
  });

  it('stays explained when the app returns without the permission', async () => {
    const { emitAppState } = await denyCamera();

    await emitAppState('active');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('offers the camera again when the app returns with the permission', async () => {
    const { services, emitAppState } = await denyCamera();
    services.modes.cameraPermission = 'granted';

    await emitAppState('active');

    expect(screen.getByRole('button', { name: 'Camera' })).toBeEnabled();
  });
});

describe('termination while the picker is open', () => {
  const PENDING_IMAGE = { width: 600, height: 200, mimeType: 'image/jpeg' };

  async function openCamera() {
    const services = await renderImageScreen('signature');
    services.imagePicker.pickImage = () => new Promise(() => {});
    await pressButton('Camera');
    return services;
  }

  it('reopens the cropper of the same resume and section with the pending image', async () => {
    const services = await openCamera();
    services.imagePicker.pendingImage = PENDING_IMAGE;

    await restartApp(services);
    await pressButton('Save');

    expect(await readStoredImage(services, 'signature')).toEqual(PENDING_IMAGE);
  });

  it('opens the recovered image above the Editor', async () => {
    const services = await openCamera();
    services.imagePicker.pendingImage = PENDING_IMAGE;

    await restartApp(services);
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Personal details' })).toBeOnTheScreen();
  });

  it('opens the Resumes tab when nothing was picked', async () => {
    const services = await openCamera();

    await restartApp(services);

    expect(screen).toHavePathname('/');
  });

  it('purges abandoned temporary files', async () => {
    const services = await openCamera();
    await services.cacheFiles.writeFile('ImagePicker/abandoned.jpg', 'photo bytes');

    await restartApp(services);

    expect(services.cacheFiles.listAllPaths()).toEqual([]);
  });
});
