import { partition } from 'es-toolkit';
import { type Candidate, listIndexes } from './candidate';
import { type AdToken, classifyTokens } from './classifyTokens';
import type { AdLanguage } from './detectLanguage';
import { findImpliedTerms, findKnownTerms } from './findKnownTerms';
import { findNames } from './findNames';
import { findUnknownPhrases } from './findUnknownPhrases';
import type { Sentence } from './splitSentences';
import { tokenize } from './tokenize';

const GROUP_NOUNS = new Set(['team', 'department', 'staff', 'colleague', 'company', 'firm', 'agency']);
const COLLABORATION_PATTERN = /\b(?:work|partner|collaborat|liais|coordinat)\w* (?:\w+ly )?(?:with|alongside|across) /i;

/** Whether `candidate` is negated, as in "no cold calling", or names a department, as in "work with Payroll". */
function isNegatedOrDepartment(candidate: Candidate, tokens: AdToken[], sentence: Sentence): boolean {
  const nextToken = tokens[candidate.endIndex];
  if (tokens[candidate.startIndex - 1]?.word === 'no') return true;
  if (candidate.evidence === 'knownTerm' && /^[A-Z.]/.test(candidate.text)) return false;
  if (nextToken?.separator === ' ' && GROUP_NOUNS.has(nextToken.word)) return true;
  const isCapitalized = candidate.startIndex > 0 && /^[A-Z][a-z]/.test(tokens[candidate.startIndex]?.text ?? '');
  return isCapitalized && sentence.section !== 'requirements' && COLLABORATION_PATTERN.test(sentence.text);
}

/** Of overlapping candidates, keeps the one that comes first in `candidates`. */
function removeOverlaps(candidates: Candidate[]): Candidate[] {
  const usedIndexes = new Set<number>();
  return candidates.filter((candidate) => {
    const indexes = listIndexes(candidate);
    if (indexes.some((index) => usedIndexes.has(index))) return false;
    indexes.forEach((index) => usedIndexes.add(index));
    return true;
  });
}

/** Returns the possible keywords of `sentence`. No two share a word. */
export function findCandidates(sentence: Sentence, language: AdLanguage): Candidate[] {
  const tokens = classifyTokens(tokenize(sentence.text), language);
  const terms = findKnownTerms(tokens);
  const names = findNames(tokens);
  const knownSpans = [...terms.filter(({ evidence }) => evidence === 'knownTerm'), ...names];
  // A skill noun or a broad word yields to a phrase around it, as "valuation" does to "stock valuation".
  const [generalTerms, specificTerms] = partition(
    terms,
    ({ startIndex, endIndex, evidence }) =>
      evidence === 'broadTerm' || (endIndex === startIndex + 1 && tokens[startIndex]?.isSkillNoun === true),
  );
  return removeOverlaps([
    ...specificTerms,
    ...findImpliedTerms(tokens),
    ...names,
    ...findUnknownPhrases(tokens, knownSpans, sentence),
    ...generalTerms,
  ]).filter((candidate) => !isNegatedOrDepartment(candidate, tokens, sentence));
}
