import { getCalendarDate } from '../../domain/dates/calendarDate';
import { cleanText } from './cleanText';
import { formatDocumentDate } from './formatDates';
import { getTranslation } from './getTranslation';
import type { ResumeContent } from './resumeContent';

/** A letter as it is sent: the placeholders in `body` are already filled. */
export interface LetterInput {
  addressee: string;
  company: string;
  subject: string;
  body: string;
}

export interface LetterContent extends Omit<LetterInput, 'body'> {
  date: string;
  paragraphs: string[];
  signatureUri: string | null;
  signerName: string;
  /** What the body has after the signer's name, such as a phone number. */
  postscript: string;
}

// A name that more lines than this follow is part of the letter's text, not its close.
const MAX_POSTSCRIPT_LINE_COUNT = 5;

/** Cuts `body` around the name that closes it, so that the name prints once, beneath the signature. */
function splitAtSignerName(body: string, signerName: string): { text: string; postscript: string } {
  const lines = body.split('\n');
  const nameIndex = lines.map((line) => line.trim().toLowerCase()).lastIndexOf(signerName.toLowerCase());
  const followingLines = lines.slice(nameIndex + 1);
  if (signerName && nameIndex > 0 && followingLines.length <= MAX_POSTSCRIPT_LINE_COUNT) {
    return { text: lines.slice(0, nameIndex).join('\n'), postscript: followingLines.join('\n').trim() };
  }
  const closesOnOneLine = body.endsWith(`, ${signerName}`);
  return { text: closesOnOneLine ? body.slice(0, -signerName.length) : body, postscript: '' };
}

/** The letter is signed only if `resume` prints a signature. */
export function resolveLetterContent(letter: LetterInput, resume: ResumeContent, now: Date): LetterContent {
  const translation = getTranslation(resume.language);
  const signerName = resume.fullName;
  const [signature] = resume.sections.flatMap((section) => (section.kind === 'declaration' && section.signature) || []);
  const { text, postscript } = splitAtSignerName(cleanText(letter.body), signerName);
  return {
    addressee: cleanText(letter.addressee),
    company: cleanText(letter.company),
    subject: cleanText(letter.subject),
    date: formatDocumentDate(getCalendarDate(now), translation),
    paragraphs: text.split('\n\n').map(cleanText).filter(Boolean),
    signatureUri: signature?.imageUri ?? null,
    signerName,
    postscript,
  };
}
