import { parseWordList, type Token } from './tokenize';

// Names of tools and methods that are also everyday words or single letters.
const AMBIGUOUS_NAMES = new Set(
  `c r go dart epic excel flask gong helm jest lean notion outlook puppet react rest ruby rust sage sketch slack spark
  stem swift tally unity word workday zoom celery concur cucumber idea intercom nate rag send sentry soap`.split(/\s+/),
);
const WORDS_BEFORE_ITEM = new Set(
  parseWordList('and or in of with using including advanced basic intermediate strong'),
);
const WORDS_AFTER_ITEM = new Set(parseWordList('and or is experience skills developer engineer required preferred'));
const WORDS_BEFORE_LETTER = new Set(parseWordList('category class grade hepatitis level part series vitamin'));

export function isAmbiguousName(word: string): boolean {
  return AMBIGUOUS_NAMES.has(word);
}

/** Distinguishes "services in Go" and "sql, excel" from "Go the extra mile", "you excel at" and "Class C". */
export function isUsedAsName(tokens: Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token || !isAmbiguousName(token.text.toLowerCase())) return false;
  if (token.separator === '-' || (next?.separator === '-' && next.word !== 'based')) return false;
  if (token.text.length === 1 && WORDS_BEFORE_LETTER.has(previous?.word ?? '')) return false;

  const isCapitalizedMidSentence =
    previous !== undefined && !token.separator.includes('.') && /^[A-Z]/.test(token.text);
  const startsItem = !token.continuesPhrase || token.separator === '/' || WORDS_BEFORE_ITEM.has(previous?.word ?? '');
  const endsItem = !next?.continuesPhrase || next.separator === '/' || WORDS_AFTER_ITEM.has(next.word);
  return isCapitalizedMidSentence || (startsItem && endsItem);
}
