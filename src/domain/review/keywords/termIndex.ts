import { BUSINESS_TERMS } from '../vocabulary/businessTerms';
import { CARE_TERMS } from '../vocabulary/careTerms';
import { ACTIVITY_TERMS, BROAD_TERMS } from '../vocabulary/generalTerms';
import { INDUSTRY_TERMS } from '../vocabulary/industryTerms';
import { TECHNOLOGY_TERMS } from '../vocabulary/technologyTerms';
import { normalizeWord } from './normalizeWord';
import { stemWord } from './stemWord';

export interface Term {
  spelling: string;
  /** Every spelling with the same meaning, this one included. */
  synonyms: string[];
  isBroad: boolean;
}

const ACTION_TERM_PATTERN =
  /^([a-z]+) (administration|analysis|assessment|creation|development|education|generation|handling|management|negotiation|planning|preparation|resolution)$/;

/** In `termList`, commas separate terms and `=` joins synonyms. Only names have capital letters. */
function parseTerms(termList: string, isBroad: boolean): Term[] {
  return termList
    .replace(/\s+/g, ' ')
    .split(',')
    .map((entry) => entry.trim().split('='))
    .flatMap((synonyms) => synonyms.map((spelling) => ({ spelling, synonyms, isBroad })));
}

function getTermKey(spelling: string): string {
  return spelling.split(/[ /-]/).map(normalizeWord).join(' ');
}

const terms = [
  ...parseTerms([BUSINESS_TERMS, CARE_TERMS, INDUSTRY_TERMS, TECHNOLOGY_TERMS].join(), false),
  ...parseTerms(BROAD_TERMS, true),
];
const termByKey = new Map(terms.map((term) => [getTermKey(term.spelling), term]));
const activityByStem = new Map(parseTerms(ACTIVITY_TERMS, false).map((term) => [stemWord(term.spelling), term]));

const termByVerbPhrase = new Map(
  terms.flatMap((term) => {
    const verbPhrase = getVerbPhrase(term.spelling);
    return verbPhrase ? [[getTermKey(verbPhrase).split(' ').map(stemWord).join(' '), term] as const] : [];
  }),
);

/** Reverses a term that names an action: "management project" has the stems of "managed projects". */
export function getVerbPhrase(spelling: string): string | null {
  const match = ACTION_TERM_PATTERN.exec(spelling);
  return match && `${match[2]} ${match[1]}`;
}

/** Returns "medication administration" for the normalized words "administer" and "medication". */
export function getTermByVerbPhrase(verb: string, object: string): Term | undefined {
  return termByVerbPhrase.get(`${stemWord(verb)} ${stemWord(object)}`);
}

/** Looks up `key`, which is normalized words joined by spaces. */
export function getTermByKey(key: string): Term | undefined {
  return termByKey.get(key) ?? (key.includes(' ') ? undefined : activityByStem.get(stemWord(key)));
}

export function getTerm(spelling: string): Term | undefined {
  return getTermByKey(getTermKey(spelling));
}
