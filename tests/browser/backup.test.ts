import { createSampleSeedData } from '../../dev/seed/seedPresets';
import { chooseFile, downloadFile } from '../../scripts/preview/fileTransfers';
import { setUpPreview } from '../support/browser/setUpPreview';

const openPreview = setUpPreview();

it('moves the library to an empty install through a backup file', async () => {
  const sourcePage = await openPreview({ route: '/settings', ...createSampleSeedData() });
  await sourcePage.getByRole('button', { name: 'Export a backup' }).click();
  const { fileName, bytes } = await downloadFile(sourcePage.getByRole('button', { name: 'Save to device' }));
  const page = await openPreview();

  await chooseFile(page.getByRole('button', { name: 'Import a file' }), {
    name: fileName,
    mimeType: 'application/zip',
    buffer: bytes,
  });
  await page.getByRole('button', { name: 'Add to this phone' }).click();
  await page.getByText(/^Imported/).waitFor();
  await page.reload();

  expect(await page.getByText(/^\d+ on this phone$/).textContent()).toBe('7 on this phone');
});
