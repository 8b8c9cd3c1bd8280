import { partition } from 'es-toolkit';
import type { Resume } from '../resume/resumeSchema';
import { isAmbiguousName, isUsedAsName } from './keywords/ambiguousNames';
import { getStemKey } from './keywords/getStemKey';
import { listImpliedPhrases } from './keywords/listImpliedPhrases';
import { getTerm } from './keywords/termIndex';
import { tokenize } from './keywords/tokenize';
import { listPrintedTexts } from './listPrintedTexts';
import { NARROWER_TERMS } from './vocabulary/narrowerTerms';

export interface KeywordMatch {
  matchedKeywords: string[];
  missingKeywords: string[];
}

function listAcceptedSpellings(keyword: string): string[] {
  const synonyms = getTerm(keyword)?.synonyms ?? [keyword];
  return synonyms.flatMap((synonym) => [synonym, ...(NARROWER_TERMS.get(synonym) ?? [])]);
}

/** Splits `keywords` by whether the printed content of `resume` has them, in any inflection or known synonym. */
export function matchKeywords(keywords: string[], resume: Resume): KeywordMatch {
  const tokenLists = listPrintedTexts(resume).map(tokenize);
  const impliedTokenLists = tokenLists.flatMap(listImpliedPhrases).map(({ words }) => tokenize(words.join(' ')));
  const resumeKey = [...tokenLists, ...impliedTokenLists].map(getStemKey).join('|');
  const nameTokens = tokenLists.flatMap((tokens) => tokens.filter((_token, index) => isUsedAsName(tokens, index)));

  const isPrinted = (spelling: string): boolean =>
    isAmbiguousName(spelling.toLowerCase())
      ? nameTokens.some(({ word }) => word === spelling.toLowerCase())
      : resumeKey.includes(getStemKey(tokenize(spelling)));

  const [matchedKeywords, missingKeywords] = partition(keywords, (keyword) =>
    listAcceptedSpellings(keyword).some(isPrinted),
  );
  return { matchedKeywords, missingKeywords };
}
