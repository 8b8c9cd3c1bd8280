import { createFakeServices } from '../../../dev/services.fake';
import { buildResume, buildSettings, type ResumeOverrides } from '../../../tests/support/builders';
import { StorageFullError } from '../StorageFullError';
import { layoutResume } from './layoutResume';
import { printDocument } from './printDocument';

let services: ReturnType<typeof createFakeServices>;
beforeEach(async () => {
  services = createFakeServices();
  await services.documentFiles.writeFile('images/photo.jpg', 'photo');
});

async function printResumeHtml(overrides: ResumeOverrides = {}): Promise<string> {
  await printDocument(services, await layoutResume(services, buildResume(overrides), buildSettings()), 'Resume.pdf');
  return services.pdfPrinter.requests[0].html;
}

it('leaves only the named PDF in the cache', async () => {
  await printResumeHtml();

  expect(services.cacheFiles.listAllPaths()).toEqual([expect.stringMatching(/^exports\/.+\/Resume\.pdf$/)]);
});

it('sets the document language', async () => {
  expect(await printResumeHtml({ documentLanguage: 'de' })).toContain('<html lang="de">');
});

it('inlines the photo', async () => {
  expect(await printResumeHtml({ personal: { photoUri: 'images/photo.jpg' } })).toContain(
    `data:image/jpeg;base64,${btoa('photo')}`,
  );
});

it.each(['compact', 'executive'])('leaves the photo out of %s', async (templateId) => {
  expect(await printResumeHtml({ templateId, personal: { photoUri: 'images/photo.jpg' } })).not.toContain('<img');
});

it('prints without images whose files are missing', async () => {
  const personal = { photoUri: 'images/missing.jpg', signatureUri: 'images/missing.png' };

  expect(await printResumeHtml({ personal })).not.toContain('<img');
});

it.each([
  ['José', 'inter-latin'],
  ['Łukasz', 'inter-extended'],
])('embeds for the name %s only the two faces of %s', async (fullName, cssFamily) => {
  const html = await printResumeHtml({ templateId: 'modern', personal: { fullName } });

  expect(html.match(/(?<=@font-face {\s+font-family: ')[^']+/g)).toEqual([cssFamily, cssFamily]);
});

it('rejects with StorageFullError when the printer has no space', async () => {
  services.modes.pdfPrinter = 'full';

  await expect(printResumeHtml()).rejects.toThrow(StorageFullError);
});
