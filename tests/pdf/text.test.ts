import { SAMPLE_RESUMES } from '../../dev/samples/sampleResumes';
import { buildExperience, buildResume, buildSkill } from '../support/builders';
import { buildFilledResume } from './support/buildFilledResume';
import { findTextOutsideMargins } from './support/findTextOutsideMargins';
import type { Pdf } from './support/readPdf';
import { setUpPipeline, TEMPLATE_IDS } from './support/setUpPipeline';
import { createWordSource, findUniqueWords } from './support/uniqueWords';

const { layoutResume, printDocument, printResume } = setUpPipeline();

function findRun(pdf: Pdf, pattern: RegExp) {
  const run = pdf.pages[0].runs.find(({ text }) => pattern.test(text));
  if (!run) throw new Error(`No text run matches ${pattern} in "${pdf.text}"`);
  return run;
}

describe.each(TEMPLATE_IDS)('%s', (templateId) => {
  it('extracts ligature candidates and a phone number exactly', async () => {
    const personal = { objective: 'Certified office workflow', phone: '+1 (303) 555-0142' };

    const { text } = await printResume(buildResume({ templateId, personal }));

    expect(text).toContain('Certified office workflow');
    expect(text).toContain('+1 (303) 555-0142');
  });

  it('extracts Cyrillic, Greek, Polish and Vietnamese text', async () => {
    const objective = 'Ольга Ελένη Łukasz Nguyễn ₹5';

    expect((await printResume(buildResume({ templateId, personal: { objective } }))).text).toContain(objective);
  });

  it('extracts the name alone on its line, even at tight spacing', async () => {
    const style = { textSize: 'large', spacing: 'tight', fitToOnePage: false } as const;

    const pdf = await printResume(buildResume({ templateId, style, personal: { headline: 'Analyst' } }));

    expect(pdf.pages[0].lines).toEqual(['Maya Okonedo', 'Analyst']);
  });

  it('prints a heading alone on its line, in capitals and a bold font', async () => {
    const pdf = await printResume(buildResume({ templateId, experience: [buildExperience()] }));

    expect(pdf.pages[0].lines).toContain('EXPERIENCE');
    expect(findRun(pdf, /EXPERIENCE/).font.name).toMatch(/Bold/);
  });

  it.each(['W', 'Wide words '])('wraps fields filled to their limit with %j inside the margins', async (filler) => {
    const resume = buildFilledResume({
      createText: (maxLength) => ''.padEnd(maxLength, filler),
      getItemCount: () => 1,
    });
    const document = await layoutResume({ ...resume, templateId });

    expect(findTextOutsideMargins(await printDocument(document), document)).toEqual([]);
  });

  it('loses nothing of an imported name, role, bullet or skill that is taller than a page', async () => {
    const { createText, listCreatedWords } = createWordSource();
    const document = await layoutResume(
      buildResume({
        templateId,
        personal: { fullName: createText(1200) },
        experience: [buildExperience({ role: createText(7000), details: [createText(9000)] })],
        skills: [buildSkill({ name: createText(2000), level: 2 })],
      }),
    );

    const pdf = await printDocument(document);

    expect(findUniqueWords(pdf.text)).toEqual(listCreatedWords());
    expect(findTextOutsideMargins(pdf, document)).toEqual([]);
  });
});

it.each(['<b>R&D</b>', '</style>', '</title>', '$&', '{company}', 'Ольга'])(
  'prints the name %s as typed',
  async (fullName) => {
    expect((await printResume(buildResume({ personal: { fullName } }))).text).toBe(fullName);
  },
);

it.each(['林晓雨', 'अनन्या'])('prints the name %s in a system font, since ours lack its script', async (fullName) => {
  const pdf = await printResume(buildResume({ personal: { fullName } }));

  expect(pdf.pages[0].runs.filter(({ font }) => font.name.includes('Sprout'))).toEqual([]);
  expect(pdf.info.Title).toBe(`${fullName} – Resume`);
});

it('prints the Latin word of a right-to-left headline at the left', async () => {
  const pdf = await printResume(buildResume({ templateId: 'compact', personal: { headline: 'مهندسة React' } }));

  expect(findRun(pdf, /React/).leftPt).toBeCloseTo(findRun(pdf, /Maya/).leftPt);
});

it('keeps a phone number left to right inside Hebrew text', async () => {
  const pdf = await printResume(buildResume({ personal: { objective: 'טלפון +972 50 123 4567 בערב' } }));

  expect(pdf.text).toContain('+972 50 123 4567');
});

it('wraps a hyphenated word whole', async () => {
  const pdf = await printResume(
    buildResume({ personal: { objective: 'a state-of-the-art cross-functional '.repeat(20) } }),
  );

  expect(pdf.pages[0].lines.filter((line) => line.endsWith('-'))).toEqual([]);
});

it('orders the text of two-column as header, sidebar, main column', async () => {
  const { text } = await printResume({ ...SAMPLE_RESUMES[0], templateId: 'two-column' });

  expect(text).toMatch(/^Clara Ashcombe .*@example.com .* SKILLS .* HOBBIES .* OBJECTIVE .* EXPERIENCE/);
});
