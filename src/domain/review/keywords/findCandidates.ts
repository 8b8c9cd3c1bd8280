import { partition } from 'es-toolkit';
import { type Candidate, listIndexes } from './candidate';
import { classifyTokens } from './classifyTokens';
import type { AdLanguage } from './detectLanguage';
import { findAcronyms } from './findAcronyms';
import { findKnownTerms } from './findKnownTerms';
import { findUnknownPhrases } from './findUnknownPhrases';
import type { Sentence } from './splitSentences';
import { tokenize } from './tokenize';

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
  const acronyms = findAcronyms(tokens);
  const knownSpans = [...terms.filter(({ evidence }) => evidence !== 'broadTerm'), ...acronyms];
  // A single everyday word yields to a phrase around it, as "pumps" does to "centrifugal pumps".
  const [commonWords, namesAndPhrases] = partition(terms, ({ text }) => /^[a-z]+$/.test(text));
  return removeOverlaps([
    ...namesAndPhrases,
    ...acronyms,
    ...findUnknownPhrases(tokens, knownSpans, sentence),
    ...commonWords,
  ]);
}
