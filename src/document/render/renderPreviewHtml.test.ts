import { range } from 'es-toolkit';
import { createFakeServices } from '../../../dev/services.fake';
import { buildExperience, buildResume, buildSettings, type ResumeOverrides } from '../../../tests/support/builders';
import { layoutResume } from '../../services/pdf/layoutResume';
import { renderPreviewHtml } from './renderPreviewHtml';

async function renderPreview(overrides: ResumeOverrides): Promise<string> {
  const document = await layoutResume(createFakeServices(), buildResume(overrides), buildSettings());
  return renderPreviewHtml(document, { backdrop: 'gray', label: 'black' }).html;
}

it('labels each page', async () => {
  const html = await renderPreview({ experience: range(50).map(() => buildExperience()) });

  expect(html.match(/Page \d of \d/g)).toEqual(['Page 1 of 2', 'Page 2 of 2']);
});

it('shows a web address without linking it', async () => {
  const html = await renderPreview({ personal: { website: 'https://example.com/maya' } });

  expect(html).toContain('example.com/maya');
  expect(html).not.toContain('href=');
});
