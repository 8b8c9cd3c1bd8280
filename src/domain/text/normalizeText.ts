// Control characters other than whitespace, the zero-width space and the byte order mark.
const NON_PRINTING_PATTERN = /(?!\s)\p{Cc}|[\u200B\uFEFF]/gu;
// The ligatures of text copied from a PDF, and the "bold" letters of social media. No keyword search finds them.
const STYLED_LETTER_PATTERN = /[\uFB00-\uFB06\u{1D400}-\u{1D7FF}]+/gu;
const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u2028\u2029]/;

/** Trims `text`, collapses its whitespace, composes accents, expands ligatures and removes non-printing characters. */
export function normalizeSingleLine(text: string): string {
  return text
    .replace(NON_PRINTING_PATTERN, '')
    .replace(STYLED_LETTER_PATTERN, (letters) => letters.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Normalizes each line of `text` and keeps at most one empty line between paragraphs. */
export function normalizeMultiline(text: string): string {
  return text
    .split(LINE_BREAK_PATTERN)
    .map(normalizeSingleLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Also removes direction marks and joiners, which contact apps add to copied values. Prose must keep them. */
export function normalizeContactText(text: string): string {
  return normalizeSingleLine(text.replace(/\p{Cf}/gu, ''));
}

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK_PATTERN.test(text);
}
