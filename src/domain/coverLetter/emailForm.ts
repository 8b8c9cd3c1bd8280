import { z } from 'zod';
import { optionalEmailSchema } from '../forms/contactSchemas';
import { createLineSchema, createMultilineSchema } from '../forms/textSchemas';
import { MAX_LENGTH } from '../limits';
import type { Resume } from '../resume/resumeSchema';
import type { CoverLetter } from './coverLetterSchema';
import { MAIL_PHRASES_BY_LANGUAGE } from './mailPhrases';
import { hasPlaceholder, PLACEHOLDER_NAMES } from './placeholders';

export const NO_LETTER_ID = 'none';
export const NEW_TEXT_ID = 'new';

const fieldsSchema = z.object({
  recipient: optionalEmailSchema,
  subject: createLineSchema().min(1, 'Enter a subject'),
  /** The ID of a saved letter, `NEW_TEXT_ID` or `NO_LETTER_ID`. */
  letterId: z.string(),
  newText: createMultilineSchema(MAX_LENGTH.letterBody),
  addressee: createLineSchema(),
  company: createLineSchema(),
  letterFormat: z.enum(['body', 'pdf']),
});

export type EmailFormValues = z.infer<typeof fieldsSchema>;

type LetterText = Pick<CoverLetter, 'addressee' | 'company' | 'body'>;

/** Returns nothing for `NO_LETTER_ID`, and for a letter that was deleted after a draft selected it. */
export function findSelectedLetter(
  { letterId, newText }: EmailFormValues,
  coverLetters: CoverLetter[],
): LetterText | undefined {
  if (letterId === NEW_TEXT_ID) return { addressee: '', company: '', body: newText };
  return coverLetters.find(({ id }) => id === letterId);
}

export function isCompanyRequired(values: EmailFormValues, coverLetters: CoverLetter[]): boolean {
  const letter = findSelectedLetter(values, coverLetters);
  const sentTexts = letter ? [values.subject, values.addressee, letter.body] : [values.subject];
  return sentTexts.some((text) => hasPlaceholder(text, 'company'));
}

/** Empties the fields that the screen hides, because their errors would block sending unseen. */
function clearUnusedFields(values: EmailFormValues, coverLetters: CoverLetter[]): EmailFormValues {
  const hasLetter = findSelectedLetter(values, coverLetters) !== undefined;
  return {
    ...values,
    newText: values.letterId === NEW_TEXT_ID ? values.newText : '',
    addressee: hasLetter ? values.addressee : '',
    company: hasLetter || isCompanyRequired(values, coverLetters) ? values.company : '',
  };
}

export function createEmailFormSchema(coverLetters: CoverLetter[]): z.ZodType<EmailFormValues, EmailFormValues> {
  return z
    .transform((values: EmailFormValues) => clearUnusedFields(values, coverLetters))
    .pipe(
      fieldsSchema
        .refine(({ letterId, newText }) => letterId !== NEW_TEXT_ID || newText !== '', {
          path: ['newText'],
          error: 'Write your letter',
        })
        .refine(
          (values) =>
            values.company ? !hasPlaceholder(values.company, 'company') : !isCompanyRequired(values, coverLetters),
          { path: ['company'], error: 'Enter the company’s name' },
        ),
    );
}

/** Starts an email with `letter`, or without a letter when there is none. */
export function createEmailDefaults(resume: Resume, letter: CoverLetter | undefined): EmailFormValues {
  const { fullName } = resume.personal;
  const { subjectPrefix } = MAIL_PHRASES_BY_LANGUAGE[resume.documentLanguage];
  // A name that reads as a placeholder would be replaced at send time, so it is inserted only then.
  const isNameAmbiguous = PLACEHOLDER_NAMES.some((name) => hasPlaceholder(fullName, name));
  return {
    recipient: '',
    subject: `${subjectPrefix} – ${isNameAmbiguous ? '{fullName}' : fullName}`,
    letterId: letter?.id ?? NO_LETTER_ID,
    newText: '',
    addressee: letter?.addressee ?? '',
    company: letter?.company ?? '',
    letterFormat: 'body',
  };
}

/** Returns `values` with another letter. Its addressee and company replace only what the user has not typed. */
export function selectLetter(values: EmailFormValues, letterId: string, coverLetters: CoverLetter[]): EmailFormValues {
  const previousLetter = findSelectedLetter(values, coverLetters);
  const nextLetter = findSelectedLetter({ ...values, letterId }, coverLetters);

  function getNextValue(fieldName: 'addressee' | 'company'): string {
    const isTyped = values[fieldName] !== '' && values[fieldName] !== previousLetter?.[fieldName];
    return isTyped ? values[fieldName] : (nextLetter?.[fieldName] ?? '');
  }

  return { ...values, letterId, addressee: getNextValue('addressee'), company: getNextValue('company') };
}
