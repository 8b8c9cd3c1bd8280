import { buildResume, buildSettings, NOW, type ResumeOverrides } from '../../../tests/support/builders';
import { resolveLetterContent } from './resolveLetterContent';
import { resolveResumeContent } from './resolveResumeContent';

function resolveLetter(body: string, overrides: ResumeOverrides = {}) {
  const resume = resolveResumeContent(buildResume(overrides), buildSettings(), NOW);
  return resolveLetterContent({ addressee: '', company: '', subject: '', body }, resume, NOW);
}

it.each([
  'Kind regards,\nMaya Okonedo',
  'Kind regards,\n\nMAYA OKONEDO\n',
  'Kind regards, Maya Okonedo',
  'Kind regards,',
])('closes %j with the name once', (body) => {
  expect(resolveLetter(body)).toMatchObject({
    paragraphs: ['Kind regards,'],
    signerName: 'Maya Okonedo',
    postscript: '',
  });
});

it('keeps the lines after the name beneath it', () => {
  expect(resolveLetter('Kind regards,\nMaya Okonedo\n+1 416 555 0142').postscript).toBe('+1 416 555 0142');
});

it('keeps the name inside a sentence', () => {
  expect(resolveLetter('Hello.\n\nMy name is Maya Okonedo').paragraphs).toEqual(['Hello.', 'My name is Maya Okonedo']);
});

it('is signed with the signature of the resume', () => {
  expect(resolveLetter('Hello.', { personal: { signatureUri: 'images/a.png' } }).signatureUri).toBe('images/a.png');
});

it('is not signed with a hidden signature', () => {
  expect(
    resolveLetter('Hello.', { personal: { signatureUri: 'images/a.png' }, hiddenSections: ['signature'] }).signatureUri,
  ).toBeNull();
});
