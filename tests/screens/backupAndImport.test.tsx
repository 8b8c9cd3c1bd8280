import { screen } from 'expo-router/testing-library';
import type { FakeServices } from '../../dev/services.fake';
import { buildCoverLetter, buildResume } from '../support/builders';
import { pressButton, renderApp, waitForWrites } from '../support/renderApp';

const url = '/settings';
const JSON_RESUME = JSON.stringify({ basics: { name: 'Ira Novak' }, patents: [{ title: 'Folding ladder' }] });

function renderFilledSettings() {
  return renderApp({
    url,
    resumes: [buildResume({ title: 'Sales CV' })],
    coverLetters: [buildCoverLetter({ title: 'Product roles' })],
  });
}

async function saveBackup(services: FakeServices): Promise<Uint8Array> {
  await pressButton('Export a backup');
  await pressButton('Save to device');
  return services.fileDialogs.savedFiles[0]?.bytes ?? new Uint8Array();
}

async function pickFile(services: FakeServices, content: string | Uint8Array) {
  services.fileDialogs.nextFile = { fileName: 'document:1234', content };
  await pressButton('Import a file');
}

async function pickBackupOnNewPhone() {
  const backup = await saveBackup(await renderFilledSettings());
  screen.unmount();
  const services = await renderApp({ url });
  await pickFile(services, backup);
  return services;
}

describe('exporting a backup', () => {
  it('names the saved file', async () => {
    await saveBackup(await renderFilledSettings());

    expect(screen.getByText(/^Saved Hireleaf_Backup_\d{4}-\d\d-\d\d\.zip$/)).toBeOnTheScreen();
  });

  it('shares the file', async () => {
    const services = await renderFilledSettings();

    await pressButton('Export a backup');
    await pressButton('Share');

    expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
  });

  it('shows no message when the save dialog is cancelled', async () => {
    const services = await renderFilledSettings();
    services.modes.saveDialog = 'cancelled';

    await saveBackup(services);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('names full storage', async () => {
    const services = await renderFilledSettings();
    services.modes.fileStore = 'full';

    await saveBackup(services);

    expect(screen.getByText('Storage is full. Free up space to export the backup.')).toBeOnTheScreen();
  });
});

describe('importing a backup', () => {
  it('lists what the file holds', async () => {
    await pickBackupOnNewPhone();

    expect(screen.getByText('Sales CV')).toBeOnTheScreen();
    expect(screen.getByText('Product roles')).toBeOnTheScreen();
  });

  it('stores nothing when the summary is closed', async () => {
    const services = await pickBackupOnNewPhone();

    await pressButton('Close');
    await waitForWrites();

    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  });

  it('ends on the Resumes tab with the imported resume', async () => {
    await pickBackupOnNewPhone();

    await pressButton('Add to this phone');

    expect(screen).toHavePathname('/');
    expect(screen.getByText('Sales CV')).toBeOnTheScreen();
  });

  it('has nothing to add on the phone that exported it', async () => {
    const services = await renderFilledSettings();

    await pickFile(services, await saveBackup(services));

    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });
});

describe('importing a JSON Resume', () => {
  it('names what is left out before saving', async () => {
    await pickFile(await renderApp(), JSON_RESUME);

    expect(screen.getByText(/patents/)).toBeOnTheScreen();
  });

  it('adds the resume to the list', async () => {
    await pickFile(await renderApp(), JSON_RESUME);

    await pressButton('Add to this phone');

    expect(screen.getByRole('button', { name: 'Actions for Ira Novak' })).toBeOnTheScreen();
  });

  it('stays on the summary when storage is full', async () => {
    const services = await renderApp();
    await pickFile(services, JSON_RESUME);
    services.modes.keyValueStore = 'full';

    await pressButton('Add to this phone');

    expect(screen).toHavePathname('/import');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Storage is full.*Nothing was imported\.$/);
  });

  it('names the cause for a malformed file', async () => {
    await pickFile(await renderApp(), '{"basics":');

    expect(screen.getByRole('alert')).toHaveTextContent(/not valid JSON/);
  });
});

it('redirects a link to the import summary when no file was picked', async () => {
  await renderApp({ url: '/import' });

  expect(screen).toHavePathname('/');
});

describe('reading a file', () => {
  async function startStalledRead(tabUrl: string) {
    const { fileDialogs } = await renderApp({ url: tabUrl });
    const file = { fileName: 'backup.zip', sizeBytes: 1, readBytes: () => new Promise<Uint8Array>(() => {}) };
    jest.spyOn(fileDialogs, 'pickFile').mockResolvedValue(file);
    await pressButton('Import a file');
  }

  it('shows progress on the Resumes tab', async () => {
    await startStalledRead('/');

    expect(screen.getByRole('button', { name: 'Import a file' })).toBeBusy();
  });

  it('shows progress in Settings', async () => {
    await startStalledRead('/settings');

    expect(screen.getByLabelText('In progress')).toBeOnTheScreen();
  });
});
