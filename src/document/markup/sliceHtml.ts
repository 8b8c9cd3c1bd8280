import { unescape } from 'es-toolkit';
import type { Html } from './html';

// These functions read the output of the `html` tag, in which every element is closed or self-closing.
const TOKEN_PATTERN = /<[^>]*>|&[^;]*;|[^<&]+/g;
const TAG_PATTERN = /<[^>]*>/g;

interface MarkupPosition {
  index: number;
  openTags: string[];
}

/** Finds the position in `markup` just after `textOffset` characters of its text. */
function findPosition(markup: string, textOffset: number): MarkupPosition {
  const openTags: string[] = [];
  let remainingLength = textOffset;
  for (const { 0: token, index } of markup.matchAll(TOKEN_PATTERN)) {
    if (remainingLength === 0) return { index, openTags };
    if (token.startsWith('</')) {
      openTags.pop();
    } else if (token.startsWith('<')) {
      if (!token.endsWith('/>')) openTags.push(token);
    } else {
      const textLength = token.startsWith('&') ? 1 : token.length;
      if (textLength > remainingLength) return { index: index + remainingLength, openTags };
      remainingLength -= textLength;
    }
  }
  return { index: markup.length, openTags };
}

/** Returns what the DOM's `textContent` would. */
export function getTextContent({ markup }: Html): string {
  return unescape(markup.replace(TAG_PATTERN, ''));
}

/** Returns the markup between two offsets of its text content, reopening and closing the elements that are cut. */
export function sliceHtml({ markup }: Html, startOffset: number, endOffset: number): Html {
  const start = findPosition(markup, startOffset);
  const end = endOffset >= markup.length ? { index: markup.length, openTags: [] } : findPosition(markup, endOffset);
  const closingTags = end.openTags.map((tag) => tag.replace(/^<(\w+)[^>]*/, '</$1')).reverse();
  return { markup: start.openTags.join('') + markup.slice(start.index, end.index) + closingTags.join('') };
}
