import { LIST_INTRODUCTION_PATTERN } from './adPatterns';
import { getSpanText, type Span } from './candidate';
import type { AdToken } from './classifyTokens';

const CONJUNCTIONS = new Set(['and', 'or', 'und', 'oder', 'sowie', 'et', 'ou', 'y', 'o', 'e']);
const INTRODUCTION_WORD_COUNT = 4;
const MAX_WORD_COUNT_BETWEEN_ITEMS = 2;
const MIN_KNOWN_ITEM_SHARE = 1 / 3;

function continuesList(tokens: AdToken[], previousSpan: Span, span: Span): boolean {
  const tokensAfterItem = tokens.slice(previousSpan.endIndex, span.startIndex + 1);
  const hasDelimiter = tokensAfterItem.some(({ word, separator }) => CONJUNCTIONS.has(word) || /[,/(]/.test(separator));
  return hasDelimiter && span.startIndex - previousSpan.endIndex <= MAX_WORD_COUNT_BETWEEN_ITEMS;
}

function groupIntoLists(tokens: AdToken[], spans: Span[]): Span[][] {
  const lists: Span[][] = [];
  spans.forEach((span, index) => {
    const previousSpan = spans[index - 1];
    if (previousSpan && continuesList(tokens, previousSpan, span)) lists[lists.length - 1]?.push(span);
    else lists.push([span]);
  });
  return lists;
}

function hasIntroduction(tokens: AdToken[], [firstSpan]: Span[]): boolean {
  const endIndex = firstSpan?.startIndex ?? 0;
  const startIndex = Math.max(0, endIndex - INTRODUCTION_WORD_COUNT);
  return LIST_INTRODUCTION_PATTERN.test(getSpanText(tokens, { startIndex, endIndex }));
}

/** Returns the `spans` in a list of skills: one that follows "experience with" or that has known items. */
export function findListedSpans(tokens: AdToken[], spans: Span[], isKnown: (span: Span) => boolean): Span[] {
  const hasKnownItems = (list: Span[]): boolean =>
    list.length > 1 && list.filter(isKnown).length / list.length >= MIN_KNOWN_ITEM_SHARE;

  return groupIntoLists(tokens, spans)
    .filter((list) => hasKnownItems(list) || hasIntroduction(tokens, list))
    .flat();
}
