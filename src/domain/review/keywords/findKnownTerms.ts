import { isAmbiguousName, isUsedAsName } from './ambiguousNames';
import { type Candidate, getSpanText, type Span } from './candidate';
import type { AdToken } from './classifyTokens';
import { listImpliedPhrases } from './listImpliedPhrases';
import { getTermByKey, type Term } from './termIndex';

const MAX_TERM_WORD_COUNT = 5;

function createCandidate({ spelling, kind }: Term, span: Span): Candidate {
  return { ...span, text: spelling, evidence: kind };
}

/** Whether the single token at `index` only looks like `term`. */
function hasOtherMeaning(tokens: AdToken[], index: number, { spelling }: Term): boolean {
  const [previousToken, token, nextToken] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token) return true;
  if (isAmbiguousName(token.word)) return !isUsedAsName(tokens, index);
  // "data collection" is not "collections", and "CMM" is not "CMMS".
  if (/^(?:[a-z]+s|[A-Z]+S)$/.test(spelling)) return !/s$/i.test(token.text);
  // "12 hr" is not "HR", "bi-weekly" is not "BI", and the Portuguese "sem" is not "SEM".
  const differsFromAcronym = /^[A-Z]{2,3}$/.test(spelling) && token.text !== spelling;
  return (
    differsFromAcronym && (token.isStopWord || /\d$/.test(previousToken?.text ?? '') || nextToken?.separator === '-')
  );
}

/** A name made of everyday words needs its capitals: "group policies" is not "Group Policy". */
function isEverydayPhrase(phraseTokens: AdToken[], { spelling }: Term): boolean {
  const isName = /^[A-Z][a-z]* [A-Z]/.test(spelling);
  return (
    isName &&
    phraseTokens.every(({ isSpecific }) => !isSpecific) &&
    phraseTokens.some(({ text }) => /^[a-z]/.test(text))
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
    if (!term) continue;
    const isFalseMatch =
      index === startIndex
        ? hasOtherMeaning(tokens, index, term)
        : isEverydayPhrase(tokens.slice(startIndex, index + 1), term);
    if (!isFalseMatch) longestTerm = createCandidate(term, { startIndex, endIndex: index + 1 });
  }
  return longestTerm;
}

/** Keeps "time series forecasting" whole. A name stays alone, so "AWS certification" gives "AWS". */
function appendSkillNoun(term: Candidate, tokens: AdToken[]): Candidate {
  const nextToken = tokens[term.endIndex];
  if (!nextToken?.isSkillNoun || nextToken.separator !== ' ' || /[A-Z]/.test(term.text + nextToken.text)) return term;
  const span = { startIndex: term.startIndex, endIndex: term.endIndex + 1 };
  const evidence = term.evidence === 'knownTerm' ? 'knownTerm' : 'skillPhrase';
  return { ...span, text: getSpanText(tokens, span).toLowerCase(), evidence };
}

/** Finds the vocabulary's terms in one sentence, preferring the longest at each position. */
export function findKnownTerms(tokens: AdToken[]): Candidate[] {
  const candidates: Candidate[] = [];
  let index = 0;
  while (index < tokens.length) {
    const term = findLongestTerm(tokens, index);
    const candidate = term && appendSkillNoun(term, tokens);
    if (candidate) candidates.push(candidate);
    index = candidate?.endIndex ?? index + 1;
  }
  return candidates;
}

/** Finds the vocabulary's terms whose words are reordered or apart, as in "manage your own projects". */
export function findImpliedTerms(tokens: AdToken[]): Candidate[] {
  return listImpliedPhrases(tokens).flatMap(({ words, index }) => {
    const term = getTermByKey(words.join(' '));
    return term ? createCandidate(term, { startIndex: index, endIndex: index + 1 }) : [];
  });
}
