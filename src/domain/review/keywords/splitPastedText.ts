import { HEADINGS } from './adPatterns';

const ANY_HEADING = HEADINGS.map(([, pattern]) => pattern).join('|');
const PUNCTUATED_HEADING_PATTERN = new RegExp(` (?:${ANY_HEADING}) ?[:•?]`, 'gi');
const BARE_HEADING_PATTERN =
  / (?:Benefits|Perks|Requirements|Qualifications|Responsibilities|BENEFITS|REQUIREMENTS|RESPONSIBILITIES)(?= [A-Z\d$£€])(?! (?:Admin|Analyst|Coordinator|Manager|Specialist))/g;
const ADDRESS_PATTERN = /\b(?:https?:\/\/|www\.)\S+|\b[\w.-]{1,64}@\S+|(?:^|\s)#[a-z][\w-]*/gi;
// The state codes that are also vocabulary terms, as in "Hartford, CT".
const STATE_CODE_PATTERN = /\b([A-Z][a-z]+), (?:AR|CT)\b/g;
const LOCATION_PATTERN =
  /\b(?:(?:based|located|offices?|live|living|site|facility|branch) (?:in|at)|near|distance (?:of|to|from))(?:,? (?:or |and )?[A-Z][A-Za-z]+){1,3}/g;
// Bullet glyphs, arrows, dingbats, Word's private-use bullets, emoji, and a spaced ASCII bullet.
const BULLET_PATTERN = /[·|\u2022\u2023\u2043\u2190-\u2bff\ud800-\udfff\uf000-\uf8ff]| [*–—-] (?![$£€])/g;
const SENTENCE_END_PATTERN = /•|[!?] |\.(?<!\b(?:e\.g|i\.e|incl|st|dr)\.)(?: |$)/gim;
// Markdown emphasis, soft hyphens and zero-width characters.
const MARKUP_PATTERN = /\*\*|__|[\u00ad\u200b-\u200f\ufe0f]/g;
const LEADING_MARKER_PATTERN = /^[\s#*>+~=–—¿-]*(?:o |\d\d?\) )?/;
// Where two lines were joined without a space, as in "written skillsAbility to" and "on time.You will".
const JOINED_LINES_PATTERN = /\b([a-z]{4,}[.:]?)(?=[A-Z][a-z]+ )/g;
// Where two list items were joined with a space, as in "route planning Driver briefing".
const JOINED_ITEMS_PATTERN = / (?!(?:with|using|from|through|including|like|into) )([a-z]{4,}) (?=[A-Z][a-z]+ [a-z])/g;
const MAX_SENTENCE_LENGTH = 200;

function splitJoinedItems(text: string): string[] {
  return text.length > MAX_SENTENCE_LENGTH ? text.replace(JOINED_ITEMS_PATTERN, ' $1\n').split('\n') : [text];
}

function isolateHeading(heading: string): string {
  return /^ [A-Z]/.test(heading) ? `\n${heading}\n` : heading;
}

/** Splits `adText` into sentences, list items and headings, also when pasting has removed its line breaks. */
export function splitPastedText(adText: string): string[] {
  return adText
    .replace(ADDRESS_PATTERN, ' ')
    .replace(STATE_CODE_PATTERN, '$1')
    .replace(LOCATION_PATTERN, '…')
    .replaceAll('’', "'")
    .replace(MARKUP_PATTERN, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(JOINED_LINES_PATTERN, '$1\n')
    .replace(BULLET_PATTERN, '•')
    .replace(PUNCTUATED_HEADING_PATTERN, isolateHeading)
    .replace(BARE_HEADING_PATTERN, isolateHeading)
    .replace(SENTENCE_END_PATTERN, '\n')
    .split('\n')
    .flatMap(splitJoinedItems)
    .map((text) => text.replace(LEADING_MARKER_PATTERN, '').trim())
    .filter(Boolean);
}
