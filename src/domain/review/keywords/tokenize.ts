import { normalizeWord } from './normalizeWord';

export interface Token {
  text: string;
  /** The comparison key of `text`. */
  word: string;
  /** The characters between the previous token and this one. */
  separator: string;
  /** Whether a phrase can continue into this token: only a space, hyphen, slash or plural possessive precedes it. */
  continuesPhrase: boolean;
}

// Latin, Greek and Cyrillic. Other scripts separate tokens, which isolates the tool names in a Japanese ad.
const LETTERS = '[a-z0-9À-ÖØ-öø-ɏ\u0300-\u04ff]+';
const DOTTED_ABBREVIATION = String.raw`(?:ph|[a-z])(?:\.[a-z]{1,4})+\b`;
const INNER_PUNCTUATION = String.raw`['’&]|\.(?=(?:js|net|io|com)\b|\d)`;
const SYMBOL_SUFFIX = String.raw`\+\+|[+#](?![a-z])`;
const FRENCH_ELISION = "[dl](?=['’])";
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`\.net\b`,
    '&',
    FRENCH_ELISION,
    DOTTED_ABBREVIATION,
    `${LETTERS}(?:(?:${INNER_PUNCTUATION})${LETTERS})*(?:${SYMBOL_SUFFIX})?`,
  ].join('|'),
  'gi',
);
const PHRASE_SEPARATOR_PATTERN = /^(?:['’]?[^\S\n]+|[-‐‑]| ?\/ ?)$/;

/** Splits `text` into words. "C++", "C#", ".NET", "Node.js", "P&L" and "Ph.D" are one token each. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let previousEndIndex = 0;
  for (const { 0: tokenText, index } of text.matchAll(TOKEN_PATTERN)) {
    const separator = text.slice(previousEndIndex, index);
    tokens.push({
      text: tokenText,
      word: tokenText === '&' ? 'and' : normalizeWord(tokenText),
      separator,
      continuesPhrase: tokens.length > 0 && PHRASE_SEPARATOR_PATTERN.test(separator),
    });
    previousEndIndex = index + tokenText.length;
  }
  return tokens;
}

/** Returns the comparison keys of the whitespace-separated words in `wordList`. */
export function parseWordList(wordList: string): string[] {
  return wordList.trim().split(/\s+/).map(normalizeWord);
}
