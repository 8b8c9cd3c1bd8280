import { compact } from 'es-toolkit';
import type { Resume } from '../resume/resumeSchema';
import type { CoverLetter } from './coverLetterSchema';
import { findSelectedLetter, type EmailFormValues } from './emailForm';
import { applyGreeting } from './greeting';
import { MAIL_PHRASES_BY_LANGUAGE } from './mailPhrases';
import { fillPlaceholders } from './placeholders';

/** An email as it is sent, with every placeholder filled. */
export interface ResolvedEmail {
  recipients: string[];
  subject: string;
  body: string;
  letter: { addressee: string; company: string; subject: string; body: string } | null;
  isLetterAttached: boolean;
}

/** Returns the selected letter with this email's greeting and its placeholders still in place, or `null`. */
export function getAddressedLetterBody(
  values: EmailFormValues,
  resume: Resume,
  coverLetters: CoverLetter[],
): string | null {
  const letter = findSelectedLetter(values, coverLetters);
  if (!letter) return null;
  const { salutation, genericGreeting } = MAIL_PHRASES_BY_LANGUAGE[resume.documentLanguage];
  return applyGreeting(letter.body, {
    addressee: values.addressee.trim(),
    savedAddressee: letter.addressee,
    salutation,
    genericGreeting,
  });
}

export function resolveEmail(values: EmailFormValues, resume: Resume, coverLetters: CoverLetter[]): ResolvedEmail {
  const { company } = values;
  const { fullName } = resume.personal;
  const fillText = (text: string): string => fillPlaceholders(text, { company, fullName });
  const recipients = compact([values.recipient]);
  const subject = fillText(values.subject);
  const letterBody = getAddressedLetterBody(values, resume, coverLetters);
  if (letterBody === null) return { recipients, subject, body: '', letter: null, isLetterAttached: false };

  const letter = { addressee: fillText(values.addressee), company, subject, body: fillText(letterBody) };
  const isLetterAttached = values.letterFormat === 'pdf';
  const { attachmentNote } = MAIL_PHRASES_BY_LANGUAGE[resume.documentLanguage];
  const body = isLetterAttached ? `${attachmentNote}\n${fullName}` : letter.body;
  return { recipients, subject, body, letter, isLetterAttached };
}
