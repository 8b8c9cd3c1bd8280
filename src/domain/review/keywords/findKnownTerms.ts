import { isAmbiguousName, isUsedAsName } from './ambiguousNames';
import { type Candidate, getSpanText } from './candidate';
import type { AdToken } from './classifyTokens';
import { getTermByKey, getTermByVerbPhrase, type Term } from './termIndex';

const MAX_TERM_WORD_COUNT = 5;

/** A one-word term in the plural means something else in the singular: "economics", "collections". */
function lacksPlural(token: AdToken, { spelling }: Term): boolean {
  return /^[a-z]+s$/.test(spelling) && !/s$/i.test(token.text);
}

function findLongestTerm(tokens: AdToken[], startIndex: number): Candidate | null {
  let longestTerm: Candidate | null = null;
  let key = '';
  for (let index = startIndex; index < startIndex + MAX_TERM_WORD_COUNT; index++) {
    const token = tokens[index];
    if (!token || (key && !token.continuesPhrase)) break;
    key = key ? `${key} ${token.word}` : token.word;
    const term = getTermByKey(key);
    if (!term || lacksPlural(token, term) || (isAmbiguousName(key) && !isUsedAsName(tokens, index))) continue;
    const evidence = term.isBroad ? 'broadTerm' : 'knownTerm';
    longestTerm = { startIndex, endIndex: index + 1, text: term.spelling, evidence };
  }
  return longestTerm;
}

function findVerbPhrase(tokens: AdToken[], startIndex: number): Candidate | null {
  const [verb, object, nextToken] = tokens.slice(startIndex, startIndex + 3);
  const objectContinues = nextToken?.continuesPhrase && !nextToken.isStopWord;
  if (!verb || verb.isSkillNoun || object?.separator !== ' ' || objectContinues) return null;
  const term = getTermByVerbPhrase(verb.word, object.word);
  return term ? { startIndex, endIndex: startIndex + 2, text: term.spelling, evidence: 'knownTerm' } : null;
}

/** Keeps "cash flow forecasting" whole. A name stays alone, so "AWS certification" gives "AWS". */
function appendSkillNoun(term: Candidate, tokens: AdToken[]): Candidate {
  const nextToken = tokens[term.endIndex];
  if (!nextToken?.isSkillNoun || nextToken.separator !== ' ' || /[A-Z]/.test(term.text)) return term;
  return {
    startIndex: term.startIndex,
    endIndex: term.endIndex + 1,
    text: getSpanText(tokens, { ...term, endIndex: term.endIndex + 1 }).toLowerCase(),
    evidence: term.evidence === 'broadTerm' ? 'skillPhrase' : 'knownTerm',
  };
}

/** Finds the vocabulary's terms in one sentence, preferring the longest at each position. */
export function findKnownTerms(tokens: AdToken[]): Candidate[] {
  const candidates: Candidate[] = [];
  let index = 0;
  while (index < tokens.length) {
    const term = findLongestTerm(tokens, index);
    const candidate = findVerbPhrase(tokens, index) ?? (term && appendSkillNoun(term, tokens));
    if (candidate) candidates.push(candidate);
    index = candidate?.endIndex ?? index + 1;
  }
  return candidates;
}
