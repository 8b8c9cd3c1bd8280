import { buildCoverLetter, buildResume } from '../../../tests/support/builders';
import { createEmailDefaults, NEW_TEXT_ID, NO_LETTER_ID, type EmailFormValues } from './emailForm';
import { LETTER_STARTERS } from './letterStarters';
import { resolveEmail } from './resolveEmail';

const letter = buildCoverLetter({ addressee: '', company: 'Acme', body: 'I admire {company}.\n\n{fullName}' });

function buildEmail(overrides: Partial<EmailFormValues>, resume = buildResume()) {
  return resolveEmail({ ...createEmailDefaults(resume, letter), ...overrides }, resume, [letter]);
}

it('fills placeholders in the subject', () => {
  expect(buildEmail({ subject: '{FullName} for {company}' }).subject).toBe('Maya Okonedo for Acme');
});

it.each(['{company}', '$&'])('keeps the name %s as typed in the subject and the body', (fullName) => {
  const email = buildEmail({}, buildResume({ personal: { fullName } }));

  expect(email).toMatchObject({ subject: `Application – ${fullName}`, body: `I admire Acme.\n\n${fullName}` });
});

it('uses a short note as the body when the letter is attached', () => {
  expect(buildEmail({ letterFormat: 'pdf' }).body).toBe(
    'Please find my cover letter and resume attached.\n\nKind regards,\nMaya Okonedo',
  );
});

it('greets in the language of the resume', () => {
  const email = buildEmail({ addressee: 'Frau Weber' }, buildResume({ documentLanguage: 'de' }));

  expect(email.body).toMatch(/^Guten Tag Frau Weber,\n\n/);
});

it.each([NO_LETTER_ID, 'deleted-letter'])('has no letter for the letterId "%s"', (letterId) => {
  expect(buildEmail({ letterId, letterFormat: 'pdf' })).toMatchObject({
    body: '',
    letter: null,
    isLetterAttached: false,
  });
});

it.each(LETTER_STARTERS)('leaves nothing to fill in the $title starter', ({ body }) => {
  expect(buildEmail({ letterId: NEW_TEXT_ID, newText: body }).body).not.toMatch(/[{}[\]]/);
});
