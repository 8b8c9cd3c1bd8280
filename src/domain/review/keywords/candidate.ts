import { range } from 'es-toolkit';
import type { TermKind } from './termIndex';
import type { Token } from './tokenize';

/** The tokens of a sentence from `startIndex` up to, but not including, `endIndex`. */
export interface Span {
  startIndex: number;
  endIndex: number;
}

/** Why a span may be a keyword. */
export type Evidence = TermKind | 'name' | 'skillPhrase' | 'likelyPhrase' | 'listedWord';

export interface Candidate extends Span {
  text: string;
  evidence: Evidence;
}

export function listIndexes({ startIndex, endIndex }: Span): number[] {
  return range(startIndex, endIndex);
}

export function getSpanText(tokens: Token[], { startIndex, endIndex }: Span): string {
  return tokens
    .slice(startIndex, endIndex)
    .map(({ text, separator }, index) => (index === 0 ? text : separator + text))
    .join('');
}
