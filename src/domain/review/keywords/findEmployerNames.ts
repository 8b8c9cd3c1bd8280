import { uniq } from 'es-toolkit';
import { getTerm } from './termIndex';

const NAME = String.raw`[A-Z][\w&'’-]{0,30}(?: (?:& |of )?[A-Z][\w&'’-]{0,30}){0,4}`;
const SENTENCE_START = '(?:^|[.!?:] )';

// What these capture is the employer even when it is also a tool, as in "Shopify is hiring".
const CERTAIN_PATTERNS = [
  new RegExp(`${SENTENCE_START}(${NAME}) (?:(?:is|are) (?:now )?(?:hiring|seeking|looking|recruiting)|seeks)`, 'gim'),
  new RegExp(
    String.raw`\b(${NAME}),? (?:Inc|Ltd|LLC|LLP|GmbH|Limited|Corp|Pvt|INC|LTD|Academy|Clinic|Hospital|Hotel|Trust)\b`,
    'g',
  ),
  new RegExp(`^(?:About|ABOUT|Company:|Employer:) (${NAME})`, 'gm'),
];

// These also capture skills, as in "good at Excel" and "Python is a plus".
const LIKELY_PATTERNS = [
  new RegExp(String.raw`\b(?:[Aa]t|[Jj]oin|[Bb]ei|[Cc]hez) (${NAME})`, 'g'),
  new RegExp(
    `${SENTENCE_START}(${NAME}) is (?:an?|the|one of) (?!(?:\\w+ )?(?:plus|must|bonus|advantage|asset))`,
    'gm',
  ),
  // The name follows the job title, on the first line or at the start of the second.
  new RegExp(String.raw`^\s*.{3,60}?(?:, | [|–—-] )(${NAME})(?:, .{0,30}| [|–—-] .{0,40})?\n`, 'g'),
  new RegExp(String.raw`^\s*.{3,80}\n\s*(${NAME})(?:, | [|·•–—-] |\n)`, 'g'),
];

function listCapturedNames(adText: string, patterns: RegExp[]): string[] {
  return patterns.flatMap((pattern) => [...adText.matchAll(pattern)].flatMap((match) => match[1] ?? []));
}

/** Returns the names by which `adText` refers to the employer. */
export function findEmployerNames(adText: string): string[] {
  const likelyNames = listCapturedNames(adText, LIKELY_PATTERNS).filter((name) => !getTerm(name));
  return uniq([...listCapturedNames(adText, CERTAIN_PATTERNS), ...likelyNames]);
}
