import type { LetterInput } from '../../document/content/resolveLetterContent';
import type { CoverLetter } from '../../domain/coverLetter/coverLetterSchema';
import { createEmailDefaults, createEmailFormSchema } from '../../domain/coverLetter/emailForm';
import { resolveEmail } from '../../domain/coverLetter/resolveEmail';
import type { Resume } from '../../domain/resume/resumeSchema';
import { getDraft, type DraftId } from '../../store/draftStore';

export function getEmailDraftId(resume: Resume): DraftId {
  return { ownerId: resume.id, formName: 'email' };
}

/** Returns the letter that the email form of `resume` would send, or `null` when it has none or is invalid. */
export function readDraftLetter(resume: Resume, coverLetters: CoverLetter[]): LetterInput | null {
  // An unchanged form has no draft, and the recipient is not part of the letter.
  const { data: values } = createEmailFormSchema(coverLetters).safeParse({
    ...createEmailDefaults(resume, coverLetters[0]),
    ...getDraft(getEmailDraftId(resume)),
    recipient: '',
  });
  return values ? resolveEmail(values, resume, coverLetters).letter : null;
}
