import { createFakeServices } from '../../../dev/services.fake';
import { purgeExports } from './purgeExports';
import { writeExportFile } from './writeExportFile';

const file = { fileName: 'Maya_Resume.txt', mimeType: 'text/plain', content: 'Maya' };

it('describes the written file', async () => {
  expect(await writeExportFile(createFakeServices(), file)).toEqual({
    uri: expect.stringMatching(/\/Maya_Resume\.txt$/),
    fileName: 'Maya_Resume.txt',
    mimeType: 'text/plain',
    sizeBytes: 4,
  });
});

it('keeps an earlier export of the same name', async () => {
  const services = createFakeServices();

  await Promise.all([writeExportFile(services, file), writeExportFile(services, file)]);

  expect(services.cacheFiles.listAllPaths()).toHaveLength(2);
});

it('leaves no export or printer output after purgeExports', async () => {
  const services = createFakeServices();
  await writeExportFile(services, file);
  await services.pdfPrinter.printToFile({ html: 'Maya', widthPt: 595, heightPt: 842 });

  await purgeExports(services);

  expect(services.cacheFiles.listAllPaths()).toEqual([]);
});
