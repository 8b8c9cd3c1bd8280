import { buildCoverLetter, buildResume } from '../../../tests/support/builders';
import {
  createEmailDefaults,
  createEmailFormSchema,
  NEW_TEXT_ID,
  NO_LETTER_ID,
  selectLetter,
  type EmailFormValues,
} from './emailForm';

const acmeLetter = buildCoverLetter({ addressee: 'Ms Alvarez', company: 'Acme', body: 'I admire { Company }.' });
const lumenLetter = buildCoverLetter({ addressee: 'Mr Chen', company: 'Lumen', body: 'I am applying.' });
const coverLetters = [acmeLetter, lumenLetter];
const defaultValues = createEmailDefaults(buildResume(), acmeLetter);

function listInvalidFields(overrides: Partial<EmailFormValues>) {
  const result = createEmailFormSchema(coverLetters).safeParse({ ...defaultValues, ...overrides });
  return result.error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('createEmailFormSchema', () => {
  it('accepts an empty recipient', () => {
    expect(listInvalidFields({ recipient: '' })).toEqual([]);
  });

  it.each(['careers', 'a@example.com, b@example.com'])('rejects the recipient "%s"', (recipient) => {
    expect(listInvalidFields({ recipient })).toEqual(['recipient']);
  });

  it.each(['', '   ', '\u200B', '{company}'])('rejects the company "%s" when the letter mentions it', (company) => {
    expect(listInvalidFields({ company })).toEqual(['company']);
  });

  it('requires a company that only the subject mentions', () => {
    expect(listInvalidFields({ letterId: NO_LETTER_ID, subject: 'For {COMPANY}', company: '' })).toEqual(['company']);
  });

  it('requires no company when nothing mentions it', () => {
    expect(listInvalidFields({ letterId: lumenLetter.id, company: '' })).toEqual([]);
  });

  it('reports a missing company together with other errors', () => {
    expect(listInvalidFields({ recipient: 'careers', company: '' })).toEqual(['recipient', 'company']);
  });

  it('rejects blank new text', () => {
    expect(listInvalidFields({ letterId: NEW_TEXT_ID, newText: ' \n' })).toEqual(['newText']);
  });

  it('ignores over-long text in fields that are not sent', () => {
    const text = 'x'.repeat(10_001);

    expect(listInvalidFields({ letterId: NO_LETTER_ID, newText: text, addressee: text, company: text })).toEqual([]);
  });
});

describe('selectLetter', () => {
  it('prefills the addressee and company of the selected letter', () => {
    expect(selectLetter(defaultValues, lumenLetter.id, coverLetters)).toMatchObject({
      addressee: 'Mr Chen',
      company: 'Lumen',
    });
  });

  it('keeps a company that the user typed', () => {
    const values = { ...defaultValues, company: 'Northwind' };

    expect(selectLetter(values, lumenLetter.id, coverLetters).company).toBe('Northwind');
  });
});

it('prefills the subject in the document language', () => {
  const resume = buildResume({ documentLanguage: 'de', personal: { fullName: 'Jürgen Groß' } });

  expect(createEmailDefaults(resume, undefined).subject).toBe('Bewerbung – Jürgen Groß');
});
