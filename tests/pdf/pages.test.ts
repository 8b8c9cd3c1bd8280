import { range, sumBy } from 'es-toolkit';
import { SAMPLE_RESUMES } from '../../dev/samples/sampleResumes';
import { getPageGeometry } from '../../src/document/layout/getPageGeometry';
import { measureDocument } from '../../src/document/layout/measureDocument';
import { paginateDocument } from '../../src/document/layout/paginateDocument';
import { html } from '../../src/document/markup/html';
import type { Resume } from '../../src/domain/resume/resumeSchema';
import { buildEducation, buildExperience, buildResume, buildSkill } from '../support/builders';
import { findTextOutsideMargins } from './support/findTextOutsideMargins';
import { setUpPipeline } from './support/setUpPipeline';
import { createWordSource, findUniqueWords } from './support/uniqueWords';

const { services, layoutResume, printDocument, printResume } = setUpPipeline();

const createBullets = (count: number) => range(count).map((index) => `Result ${index}`);

/** Returns the smallest count for which `buildWithCount` gives a second page. */
async function findOverflowCount(buildWithCount: (count: number) => Resume): Promise<number> {
  let count = 30;
  while ((await layoutResume(buildWithCount(count))).pageCount === 1) count++;
  return count;
}

it.each(SAMPLE_RESUMES)('fits the $templateId sample on one A4 page', async (resume) => {
  expect((await layoutResume(resume)).pageCount).toBe(1);
});

it('continues 8 jobs of 8 bullets on the next page, inside its margins', async () => {
  const document = await layoutResume(
    buildResume({ experience: range(8).map(() => buildExperience({ details: createBullets(8) })) }),
  );

  const pdf = await printDocument(document);

  expect(pdf.pages).toHaveLength(2);
  expect(pdf.text.match(/Result/g)).toHaveLength(64);
  expect(findTextOutsideMargins(pdf, document)).toEqual([]);
});

it('moves a 300-character bullet that starts on the last line to the next page, whole', async () => {
  const longBullet = 'Reconciled supplier accounts. '.repeat(10).trim();
  const buildWithLastBullet = (count: number, lastBullet: string) =>
    buildResume({ experience: [buildExperience({ details: [...createBullets(count), lastBullet] })] });
  const overflowCount = await findOverflowCount((count) => buildWithLastBullet(count, 'One line'));

  const pdf = await printResume(buildWithLastBullet(overflowCount - 1, longBullet));

  expect(pdf.pages[0].text).not.toContain('Reconciled');
  expect(pdf.pages[1].text).toContain(longBullet);
});

it('carries two bullets of a split job to the next page', async () => {
  const buildWithBullets = (count: number) =>
    buildResume({ experience: [buildExperience({ details: createBullets(count) })] });

  const pdf = await printResume(buildWithBullets(await findOverflowCount(buildWithBullets)));

  expect(pdf.pages[1].lines).toHaveLength(2);
});

it('moves a heading to the next page with its first entry', async () => {
  const buildWithBullets = (count: number) =>
    buildResume({ experience: [buildExperience({ details: createBullets(count) })], education: [buildEducation()] });

  const pdf = await printResume(buildWithBullets(await findOverflowCount(buildWithBullets)));

  expect(pdf.pages[1].text).toMatch(/^EDUCATION BSc Computer Science/);
});

it('prints content that exactly fills a page as one page', async () => {
  const document = await layoutResume(buildResume());
  const { main } = await measureDocument(services.layoutEngine, document);
  const remainingPx = getPageGeometry(document).columnHeightPx - sumBy(main, ({ heightPx }) => heightPx);
  const filler = {
    className: 'filler',
    gap: 'none',
    content: html`<p style="height: ${remainingPx}px">End</p>`,
  } as const;
  const columns = { main: [...document.columns.main, filler], sidebar: [] };

  const pdf = await printDocument(await paginateDocument(services.layoutEngine, { ...document, columns }));

  expect(pdf.pages.map(({ text }) => text)).toEqual(['Maya Okonedo End']);
});

it('splits a long paragraph between lines, without changing any line', async () => {
  const resume = buildResume({ personal: { objective: createWordSource().createText(7000) } });

  const [firstPage, secondPage] = (await printResume(resume)).pages;

  expect([...firstPage.lines.slice(2), ...secondPage.lines].join(' ')).toBe(resume.personal.objective);
  expect(firstPage.lines.at(-1)?.length).toBeGreaterThan(80);
});

it('splits a long right-to-left paragraph without losing a word', async () => {
  const objective = range(1000, 1900)
    .map((number) => `שלום ${number}`)
    .join(' ');
  const document = await layoutResume(buildResume({ personal: { objective } }));

  const pdf = await printDocument(document);

  expect(pdf.pages).toHaveLength(2);
  expect(pdf.text.match(/\d{4}/g)?.map(Number).sort()).toEqual(range(1000, 1900));
  expect(findTextOutsideMargins(pdf, document)).toEqual([]);
});

it.each(['two-column', 'intern'])('continues the skills of %s on later pages', async (templateId) => {
  const { createText, listCreatedWords } = createWordSource();
  const skills = range(160).map(() => buildSkill({ name: createText(12), level: 3 }));
  const document = await layoutResume(buildResume({ templateId, skills }));

  const pdf = await printDocument(document);

  expect(pdf.pages.length).toBeGreaterThan(1);
  expect(findUniqueWords(pdf.text)).toEqual(listCreatedWords());
  expect(findTextOutsideMargins(pdf, document)).toEqual([]);
});
