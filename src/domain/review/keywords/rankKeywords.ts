import { groupBy, maxBy, sumBy, upperFirst } from 'es-toolkit';
import type { AdSection } from './adPatterns';
import type { Evidence } from './candidate';
import { getStemKey } from './getStemKey';
import { getTerm, isActivity } from './termIndex';
import { tokenize } from './tokenize';

export interface Mention {
  text: string;
  evidence: Evidence;
  section: AdSection;
}

interface ScoredKeyword extends Mention {
  score: number;
}

const MAX_KEYWORD_LENGTH = 50;
const MIN_KEYWORD_COUNT = 10;
const MAX_KEYWORD_COUNT = 25;
/** A keyword with a lower score only fills the list up to `MIN_KEYWORD_COUNT`. */
const CONFIDENT_SCORE = 1.8;
const MIN_SCORE = 1;
const REPEAT_WEIGHT = 0.3;

const WEIGHT_BY_EVIDENCE: Record<Evidence, number> = {
  knownTerm: 3,
  name: 2.5,
  skillPhrase: 2,
  likelyPhrase: 1.8,
  softSkill: 1.6,
  broadTerm: 1.3,
  listedWord: 1.1,
};
const WEIGHT_BY_SECTION: Record<AdSection, number> = {
  requirements: 1.2,
  duties: 1,
  role: 0.8,
  employer: 0.3,
  benefits: 0,
};

function getWeight({ evidence, section }: Mention): number {
  return WEIGHT_BY_EVIDENCE[evidence] * WEIGHT_BY_SECTION[section];
}

/** Inflections and synonyms have the same key. */
function getMeaningKey({ text }: Mention): string {
  return getStemKey(tokenize(getTerm(text)?.synonyms[0] ?? text));
}

function scoreMentions(mentions: Mention[]): ScoredKeyword[] {
  const strongestMention = maxBy(mentions, getWeight);
  if (!strongestMention) return [];
  const weight = getWeight(strongestMention);
  return [{ ...strongestMention, score: weight + REPEAT_WEIGHT * (sumBy(mentions, getWeight) - weight) }];
}

/** Whether `keyword` is a general word that another keyword narrows, as "B2B sales" narrows "sales". */
function isRedundant({ text, evidence }: ScoredKeyword, keywords: ScoredKeyword[]): boolean {
  const isGeneral = evidence === 'broadTerm' || evidence === 'listedWord' || isActivity(text);
  return (
    isGeneral &&
    keywords.some(
      (other) => other.score >= CONFIDENT_SCORE && other.text !== text && other.text.toLowerCase().includes(text),
    )
  );
}

/** Leaves a name such as "iOS" as it is. */
function capitalizeKeyword(text: string): string {
  return /^[a-z]+[A-Z]/.test(text) ? text : upperFirst(text);
}

/** Merges the mentions of each keyword and returns the keywords with the highest scores, highest first. */
export function rankKeywords(mentions: Mention[]): string[] {
  const shortMentions = mentions.filter(({ text }) => text.length <= MAX_KEYWORD_LENGTH);
  return Object.values(groupBy(shortMentions, getMeaningKey))
    .flatMap(scoreMentions)
    .filter(({ score }) => score >= MIN_SCORE)
    .filter((keyword, _index, keywords) => !isRedundant(keyword, keywords))
    .sort((keyword, otherKeyword) => otherKeyword.score - keyword.score)
    .filter(({ score }, index) => index < MIN_KEYWORD_COUNT || score >= CONFIDENT_SCORE)
    .slice(0, MAX_KEYWORD_COUNT)
    .map(({ text }) => capitalizeKeyword(text));
}
