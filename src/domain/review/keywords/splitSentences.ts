import {
  type AdSection,
  BOILERPLATE_PATTERN,
  DUTY_PATTERN,
  HEADINGS,
  REQUIREMENT_PATTERN,
  ROLE_STATEMENT_PATTERN,
  SKILL_REQUEST_PATTERN,
} from './adPatterns';
import { isGenericVerb } from './classifyTokens';
import { splitPastedText } from './splitPastedText';

export interface Sentence {
  text: string;
  section: AdSection;
}

const HEADING_PATTERNS = HEADINGS.map(([section, pattern]) => ({
  section,
  pattern: new RegExp(`^${pattern} ?(?:[:?…]|$)`, 'i'),
}));
const MAX_TITLE_LENGTH = 80;

/** Returns the part of `text` that is not about pay, benefits, legal notices or applying. */
function removeBoilerplate(text: string): string {
  const boilerplateIndex = text.search(BOILERPLATE_PATTERN);
  if (boilerplateIndex === -1) return text;
  const leadingText = text.slice(0, boilerplateIndex);
  return SKILL_REQUEST_PATTERN.test(leadingText) ? leadingText : '';
}

function isAboutRole(text: string): boolean {
  return ROLE_STATEMENT_PATTERN.test(text) || SKILL_REQUEST_PATTERN.test(text);
}

/** Classifies a sentence that stands under no heading by its wording. */
function inferSection(text: string): AdSection {
  if (SKILL_REQUEST_PATTERN.test(text) || REQUIREMENT_PATTERN.test(text)) return 'requirements';
  if (DUTY_PATTERN.test(text) || isGenericVerb(/^\w*/.exec(text)?.[0] ?? '')) return 'duties';
  return /^(?:we|our|founded)\b/i.test(text) && !isAboutRole(text) ? 'employer' : 'role';
}

/** An ad can return to the job without a heading. */
function returnsToRole(text: string, section: AdSection): boolean {
  if (section === 'benefits') return SKILL_REQUEST_PATTERN.test(text);
  return section === 'employer' && isAboutRole(text);
}

/** True for "Your day will include:", and false for "Why we love it here:". */
function introducesRoleList(text: string, section: AdSection): boolean {
  return (section === 'role' || section === 'employer') && text.endsWith(':') && !/\b(?:why|our|us)\b/i.test(text);
}

/** Splits `adText` into sentences and list items, each with its section. Boilerplate counts as benefits. */
export function splitSentences(adText: string): Sentence[] {
  const sentences: Sentence[] = [];
  const parts = splitPastedText(adText).map((rawText) => ({
    rawText,
    heading: HEADING_PATTERNS.find(({ pattern }) => pattern.test(rawText)),
  }));
  // An ad that has a heading for the duties introduces the employer before it.
  let section: AdSection = parts.some(({ heading }) => heading?.section === 'duties') ? 'employer' : 'role';
  for (const [index, { rawText, heading }] of parts.entries()) {
    const text = removeBoilerplate(heading ? rawText.replace(heading.pattern, '') : rawText).trim();
    if (heading) section = heading.section;
    else if (introducesRoleList(text, section)) {
      section = inferSection(text) === 'requirements' ? 'requirements' : 'duties';
    } else if (returnsToRole(text, section)) section = 'role';

    const isJobTitle = index === 0 && !heading && text.length <= MAX_TITLE_LENGTH;
    if (text) sentences.push({ text, section: section === 'role' || isJobTitle ? inferSection(text) : section });
    else sentences.push({ text: rawText, section: 'benefits' });
  }
  return sentences;
}
