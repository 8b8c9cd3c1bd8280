import typicalFixture from '../../dev/fixtures/typical.json';
import { renderPrintHtml } from '../../src/document/render/renderPrintHtml';
import { TEMPLATES } from '../../src/document/templates/registry';
import { importJsonResume } from '../../src/formats/jsonResume/importJsonResume';
import { buildProject, buildResume, buildSettings, creationContext } from '../support/builders';
import { setUpPipeline, TEMPLATE_IDS } from './support/setUpPipeline';

const { layoutResume, printDocument, printResume } = setUpPipeline();

it.each(TEMPLATE_IDS)('links the email, phone and web addresses in %s', async (templateId) => {
  const personal = { email: 'maya@example.com', phone: '+1 416 555 0142', website: 'https://example.com/maya' };
  const projects = [buildProject({ link: 'https://example.com/fees' })];

  const pdf = await printResume(buildResume({ templateId, personal, projects }));

  expect(pdf.pages[0].linkUrls.sort()).toEqual([
    'https://example.com/fees',
    'https://example.com/maya',
    'mailto:maya@example.com',
    'tel:+14165550142',
  ]);
});

it('prints a web address with another scheme as text, without a link', async () => {
  const pdf = await printResume(buildResume({ personal: { website: 'javascript:alert(1)' } }));

  expect(pdf.pages[0]).toMatchObject({ text: 'Maya Okonedo javascript:alert(1)', linkUrls: [] });
});

it('has the name in its title', async () => {
  expect((await printResume(buildResume())).info.Title).toBe('Maya Okonedo – Resume');
});

it.each([
  ['A4', [595, 842]],
  ['Letter', [612, 792]],
] as const)('prints %s at %j pt', async (paperSize, sizePt) => {
  expect((await printResume(buildResume(), buildSettings({ paperSize }))).pages[0].sizePt).toEqual(sizePt);
});

it.each(TEMPLATES)('keeps a typical $id resume within 400 KB of HTML and 60 KB of PDF', async (template) => {
  const { resume } = importJsonResume(typicalFixture, template, buildSettings(), creationContext);

  const document = await layoutResume(resume);

  expect(Buffer.byteLength(renderPrintHtml(document))).toBeLessThanOrEqual(400_000);
  expect((await printDocument(document)).sizeBytes).toBeLessThanOrEqual(60_000);
});
