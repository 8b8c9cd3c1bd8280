import * as fc from 'fast-check';
import type { PagedDocument } from '../../../src/document/layout/pagedDocument';
import { renderPreviewHtml } from '../../../src/document/render/renderPreviewHtml';
import { MOVABLE_SECTION_KEYS } from '../../../src/domain/resume/sectionIds';
import { buildSettings } from '../../support/builders';
import { buildFilledResume } from './buildFilledResume';
import { findTextOutsideMargins } from './findTextOutsideMargins';
import type { Pdf } from './readPdf';
import { setUpPipeline, TEMPLATE_IDS, type BrowserEngine } from './setUpPipeline';
import { createWordSource, findUniqueWords } from './uniqueWords';

/** Each round prints one generated resume for every template on every paper. */
const ROUND_COUNT = Number(process.env.SWEEP_ROUNDS ?? 1);

export const A4 = { paperSize: 'A4', heightPt: 842 } as const;
export const ANDROID_A4 = { paperSize: 'A4', heightPt: 841 } as const;
export const LETTER = { paperSize: 'Letter', heightPt: 792 } as const;

const resumeShapeArbitrary = fc.record({
  maxItemCount: fc.integer({ min: 0, max: 10 }),
  percentages: fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 97, maxLength: 97 }),
  sectionKeys: fc.shuffledSubarray([...MOVABLE_SECTION_KEYS], { minLength: MOVABLE_SECTION_KEYS.length }),
  style: fc.record({
    textSize: fc.constantFrom('small', 'medium', 'large'),
    spacing: fc.constantFrom('tight', 'normal', 'airy'),
    fitToOnePage: fc.boolean(),
  }),
});

function generateResume(seed: number, templateId: string) {
  const [{ maxItemCount, percentages, sectionKeys, style }] = fc.sample(resumeShapeArbitrary, {
    seed,
    numRuns: 1,
    unbiased: true,
  });
  let drawCount = 0;
  const drawFraction = () => percentages[drawCount++ % percentages.length] / 100;
  const { createText, listCreatedWords } = createWordSource();
  const resume = buildFilledResume({
    // Cubing makes most fields short and a few reach their limit.
    createText: (maxLength) => createText(maxLength * drawFraction() ** 3),
    getItemCount: (maxCount) => Math.round(Math.min(maxCount, maxItemCount) * drawFraction()),
  });
  const sectionOrder = [...sectionKeys, ...resume.customSections.map(({ id }) => id)];
  return { resume: { ...resume, templateId, style, sectionOrder }, words: listCreatedWords() };
}

function listPreviewWordsByPage(document: PagedDocument): string[][] {
  const { html } = renderPreviewHtml(document, { backdrop: 'gray', label: 'black' });
  return html
    .split('<div class="page">')
    .slice(1)
    .map((pageHtml) => findUniqueWords(pageHtml.replace(/<[^>]*>/g, ' ')));
}

interface Sweep {
  startEngine: () => Promise<BrowserEngine>;
  papers: (typeof A4 | typeof ANDROID_A4 | typeof LETTER)[];
  firstSeed: number;
}

/** Declares the tests that print generated resumes and compare each PDF with its preview. */
export function describeSweep(title: string, { startEngine, papers, firstSeed }: Sweep): void {
  const round = TEMPLATE_IDS.flatMap((templateId) => papers.map((paper) => ({ templateId, ...paper })));
  const cases = Array.from({ length: ROUND_COUNT }, () => round)
    .flat()
    .map((sweepCase, index) => ({ ...sweepCase, seed: firstSeed + index }));

  describe(title, () => {
    const { layoutResume, printDocument } = setUpPipeline(startEngine);

    describe.each(cases)(
      'seed $seed, $templateId, $paperSize at $heightPt pt',
      ({ seed, templateId, paperSize, heightPt }) => {
        const { resume, words } = generateResume(seed, templateId);
        let document: PagedDocument;
        let pdf: Pdf;

        beforeAll(async () => {
          document = await layoutResume(resume, buildSettings({ paperSize }));
          pdf = await printDocument(document, { heightPt });
        });

        it('has the pages of the preview, each with the same words', () => {
          expect(pdf.pages.map(({ text }) => findUniqueWords(text))).toEqual(listPreviewWordsByPage(document));
        });

        it('has every word once and whole', () => {
          expect(findUniqueWords(pdf.text)).toEqual(words);
        });

        it('has no text outside the margins', () => {
          expect(findTextOutsideMargins(pdf, document)).toEqual([]);
        });

        it('has no blank page', () => {
          expect(pdf.pages.map(({ text }) => text)).not.toContain('');
        });

        it('has no Type 3 font', () => {
          expect(new Set(pdf.pages.flatMap(({ runs }) => runs.map(({ font }) => font.isType3Font)))).toEqual(
            new Set([false]),
          );
        });
      },
    );
  });
}
