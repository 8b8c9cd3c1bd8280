import { isAmbiguousName, isUsedAsName } from './ambiguousNames';
import { type Candidate, getSpanText } from './candidate';
import type { AdToken } from './classifyTokens';
import { getTermByKey, getTermByVerbPhrase, type Term } from './termIndex';

const MAX_TERM_WORD_COUNT = 5;

/** Whether the single token at `index` only looks like `term`. */
function hasOtherMeaning(tokens: AdToken[], index: number, { spelling }: Term): boolean {
  const [previousToken, token, nextToken] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token) return true;
  if (isAmbiguousName(token.word)) return !isUsedAsName(tokens, index);
  // "economic" is not "economics", and "data collection" is not "collections".
  if (/^[a-z]+s$/.test(spelling)) return !/s$/i.test(token.text);
  // "12 hr" is not "HR", "bi-weekly" is not "BI", and the Portuguese "sem" is not "SEM".
  const differsFromAcronym = /^[A-Z]{2,3}$/.test(spelling) && token.text !== spelling;
  return (
    differsFromAcronym && (token.isStopWord || /\d$/.test(previousToken?.text ?? '') || nextToken?.separator === '-')
  );
}

function findLongestTerm(tokens: AdToken[], startIndex: number): Candidate | null {
  let longestTerm: Candidate | null = null;
  let key = '';
  for (let index = startIndex; index < startIndex + MAX_TERM_WORD_COUNT; index++) {
    const token = tokens[index];
    if (!token || (key && !token.continuesPhrase)) break;
    key = key ? `${key} ${token.word}` : token.word;
    const term = getTermByKey(key);
    if (!term || (index === startIndex && hasOtherMeaning(tokens, index, term))) continue;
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
