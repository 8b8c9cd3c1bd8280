import {
  type AdSection,
  BOILERPLATE_PATTERN,
  HEADINGS,
  ROLE_STATEMENT_PATTERN,
  SKILL_REQUEST_PATTERN,
} from './adPatterns';
import { splitPastedText } from './splitPastedText';

export interface Sentence {
  text: string;
  section: AdSection;
}

const HEADING_PATTERNS = HEADINGS.map(([section, pattern]) => ({
  section,
  pattern: new RegExp(`^${pattern} ?(?:[:?…]|$)`, 'i'),
}));
// Text this long before a boilerplate phrase is a list that lost its line breaks, and not part of the boilerplate.
const MAX_SENTENCE_LENGTH = 240;

function removeBoilerplate(text: string): string {
  const boilerplateIndex = text.search(BOILERPLATE_PATTERN);
  if (boilerplateIndex === -1) return text;
  const leadingText = text.slice(0, boilerplateIndex);
  return leadingText.length > MAX_SENTENCE_LENGTH || SKILL_REQUEST_PATTERN.test(leadingText) ? leadingText : '';
}

function isAboutRole(text: string): boolean {
  return ROLE_STATEMENT_PATTERN.test(text) || SKILL_REQUEST_PATTERN.test(text);
}

function isAboutEmployer(text: string, section: AdSection): boolean {
  return section === 'role' && /^(?:we|our|founded)\b/i.test(text) && !isAboutRole(text);
}

/** An ad can return to the job without a heading, or with one that is not in `HEADINGS`. */
function resumesRole(text: string, section: AdSection): boolean {
  if (section === 'benefits') return SKILL_REQUEST_PATTERN.test(text);
  return section === 'employer' && (text.endsWith(':') || isAboutRole(text));
}

/** Splits `adText` into sentences and list items, each with the section it is in. Boilerplate is left out. */
export function splitSentences(adText: string): Sentence[] {
  const sentences: Sentence[] = [];
  const parts = splitPastedText(adText).map((rawText) => ({
    rawText,
    heading: HEADING_PATTERNS.find(({ pattern }) => pattern.test(rawText)),
  }));
  // An ad that has a heading for the duties introduces the employer before it.
  let section: AdSection = parts.some(({ heading }) => heading?.section === 'duties') ? 'employer' : 'role';
  for (const { rawText, heading } of parts) {
    const text = removeBoilerplate(heading ? rawText.replace(heading.pattern, '') : rawText).trim();
    if (heading) section = heading.section;
    else if (resumesRole(text, section)) section = 'role';
    if (text && section !== 'benefits')
      sentences.push({ text, section: isAboutEmployer(text, section) ? 'employer' : section });
  }
  return sentences;
}
