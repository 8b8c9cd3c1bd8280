import { BUSINESS_TERMS } from '../vocabulary/businessTerms';
import { CARE_TERMS } from '../vocabulary/careTerms';
import { ACTIVITY_TERMS, BROAD_TERMS, SOFT_SKILLS } from '../vocabulary/generalTerms';
import { INDUSTRY_TERMS } from '../vocabulary/industryTerms';
import { TECHNOLOGY_TERMS } from '../vocabulary/technologyTerms';
import { normalizeWord } from './normalizeWord';
import { stemWord } from './stemWord';

export type TermKind = 'knownTerm' | 'softSkill' | 'broadTerm';

export interface Term {
  spelling: string;
  /** Every spelling with the same meaning, this one included. */
  synonyms: string[];
  kind: TermKind;
}

/** In `termList`, commas separate terms and `=` joins synonyms. Only names have capital letters. */
function parseTerms(termList: string, kind: TermKind): Term[] {
  return termList
    .split(',')
    .map((entry) => entry.trim().split('='))
    .flatMap((synonyms) => synonyms.map((spelling) => ({ spelling, synonyms, kind })));
}

function getTermKey(spelling: string): string {
  // In Hermes, `split` with a regular expression is over twice as slow, and this runs for every term on loading.
  return spelling.replaceAll('-', ' ').replaceAll('/', ' ').split(' ').map(normalizeWord).join(' ');
}

const terms = [
  ...parseTerms([BUSINESS_TERMS, CARE_TERMS, INDUSTRY_TERMS, TECHNOLOGY_TERMS].join(), 'knownTerm'),
  ...parseTerms(SOFT_SKILLS, 'softSkill'),
  ...parseTerms(BROAD_TERMS, 'broadTerm'),
];
const termByKey = new Map(terms.map((term) => [getTermKey(term.spelling), term]));
const activityByStem = new Map(parseTerms(ACTIVITY_TERMS, 'knownTerm').map((term) => [stemWord(term.spelling), term]));

/** Looks up `key`, which is normalized words joined by spaces. */
export function getTermByKey(key: string): Term | undefined {
  return termByKey.get(key) ?? (key.includes(' ') ? undefined : activityByStem.get(stemWord(key)));
}

export function getTerm(spelling: string): Term | undefined {
  return getTermByKey(getTermKey(spelling));
}

export function isActivity(spelling: string): boolean {
  return activityByStem.has(stemWord(getTermKey(spelling)));
}
