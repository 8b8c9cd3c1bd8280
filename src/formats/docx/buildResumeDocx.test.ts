import { strFromU8, unzipSync } from 'fflate';
import {
  buildExperience,
  buildResume,
  buildSettings,
  NOW,
  type ResumeOverrides,
} from '../../../tests/support/builders';
import { resolveResumeContent } from '../../document/content/resolveResumeContent';
import type { PaperSize } from '../../domain/settings';
import { buildResumeDocx } from './buildResumeDocx';

async function buildPart(partName: string, overrides: ResumeOverrides, paperSize: PaperSize = 'A4'): Promise<string> {
  const resume = buildResume(overrides);
  const bytes = await buildResumeDocx(
    resolveResumeContent(resume, buildSettings(), NOW),
    resume.accentColor,
    paperSize,
  );
  return strFromU8(unzipSync(bytes)[`word/${partName}`] ?? new Uint8Array());
}

/** Returns the XML of the paragraph that contains `text`. */
async function buildParagraph(text: string, overrides: ResumeOverrides): Promise<string | undefined> {
  const documentXml = await buildPart('document.xml', overrides);
  return documentXml.match(/<w:p>.*?<\/w:p>/g)?.find((paragraph) => paragraph.includes(text));
}

const experience = [buildExperience({ role: 'Nurse', details: ['Led the night ward'] })];

it.each([
  ['Maya Okonedo', 'Title'],
  ['Experience', 'Heading1'],
  ['Nurse', 'Heading2'],
])('gives %j the %s style', async (text, styleId) => {
  expect(await buildParagraph(text, { experience })).toContain(`<w:pStyle w:val="${styleId}"/>`);
});

it('writes a bullet as a list item', async () => {
  expect(await buildParagraph('Led the night ward', { experience })).toContain('<w:numPr>');
});

it('links a web address', async () => {
  const personal = { website: 'https://maya.example/?a=1&b=2' };

  expect(await buildPart('_rels/document.xml.rels', { personal })).toContain('"https://maya.example/?a=1&amp;b=2"');
});

it('does not link an address with another scheme', async () => {
  expect(await buildParagraph('file:', { personal: { website: 'file:///resume' } })).not.toContain('<w:hyperlink');
});

it('colors the styles with the accent', async () => {
  expect(await buildPart('styles.xml', { accentColor: '#0B6B6B' })).toMatch(/<w:color w:val="0B6B6B"/i);
});

it('sets the proofing language to the document language', async () => {
  expect(await buildPart('styles.xml', { documentLanguage: 'de' })).toContain('<w:lang w:val="de');
});

it.each([
  ['A4', 'w:w="11906" w:h="16838"'],
  ['Letter', 'w:w="12240" w:h="15840"'],
] as const)('uses the %s page size', async (paperSize, expectedAttributes) => {
  expect(await buildPart('document.xml', {}, paperSize)).toContain(expectedAttributes);
});

it('marks an Arabic paragraph as right to left', async () => {
  expect(await buildParagraph('مهندسة', { personal: { headline: 'مهندسة React' } })).toContain('<w:bidi/>');
});

it('keeps the phone number of an Arabic resume left to right', async () => {
  const personal = { fullName: 'ليلى حداد', phone: '+971 50 555 0142' };

  expect(await buildParagraph('+971', { personal })).not.toMatch(/<w:(bidi|rtl)\/>/);
});

it('writes markup characters as text', async () => {
  const documentXml = await buildPart('document.xml', { personal: { fullName: '<b>R&D</b> $& {company}' } });

  expect(documentXml).toContain('&lt;b&gt;R&amp;D&lt;/b&gt; $&amp; {company}');
});

it('writes no character that XML forbids', async () => {
  const documentXml = await buildPart('document.xml', { personal: { fullName: 'Ma\u0000y\u001Ba\uFFFE \uD800' } });

  expect(documentXml).toContain('>Maya \uFFFD<');
});
