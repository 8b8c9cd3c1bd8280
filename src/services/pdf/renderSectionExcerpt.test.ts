import { range } from 'es-toolkit';
import { createFakeServices } from '../../../dev/services.fake';
import {
  buildExperience,
  buildHobby,
  buildResume,
  buildSettings,
  type ResumeOverrides,
} from '../../../tests/support/builders';
import { MAX_EXCERPT_HEIGHT_PX } from '../../document/render/renderExcerptHtml';
import type { SectionId } from '../../domain/resume/sectionIds';
import { renderSectionExcerpt } from './renderSectionExcerpt';

async function renderExcerpt(sectionId: SectionId, overrides: ResumeOverrides = {}) {
  const services = createFakeServices();
  await services.documentFiles.writeFile('images/signature.png', 'signature');
  return renderSectionExcerpt(services, buildResume(overrides), buildSettings(), sectionId);
}

it('shows only the requested section', async () => {
  const excerpt = await renderExcerpt('hobbies', {
    hobbies: [buildHobby({ text: 'Rowing' })],
    experience: [buildExperience({ role: 'Analyst' })],
  });

  expect(excerpt?.html).toContain('Rowing');
  expect(excerpt?.html).not.toContain('Analyst');
});

it('is null for an empty section', async () => {
  expect(await renderExcerpt('hobbies')).toBeNull();
});

it('is null for a hidden section', async () => {
  expect(await renderExcerpt('hobbies', { hobbies: [buildHobby()], hiddenSections: ['hobbies'] })).toBeNull();
});

it('shows the top of the page for the headline', async () => {
  expect((await renderExcerpt('headline', { personal: { headline: 'Analyst' } }))?.html).toMatch(
    /Maya Okonedo<\/h1>.*Analyst/,
  );
});

it('shows a signature with the declaration that it adjoins', async () => {
  const excerpt = await renderExcerpt('signature', {
    personal: { declaration: 'All true.', signatureUri: 'images/signature.png' },
  });

  expect(excerpt?.html).toMatch(/All true\..*data:image\/png/);
});

it('caps the height of a long section', async () => {
  const excerpt = await renderExcerpt('experience', { experience: range(40).map(() => buildExperience()) });

  expect(excerpt?.heightPx).toBe(MAX_EXCERPT_HEIGHT_PX);
});
