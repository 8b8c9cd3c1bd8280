const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u2028\u2029]/g;
// An HTML parser drops some control characters, and XML forbids them. A soft hyphen would split a word.
const UNPRINTABLE_PATTERN = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\ufffe\uffff]/g;
const BLANK_LINES_PATTERN = /\n\s*\n/g;

/** Trims `text`, removes control characters and keeps at most one blank line in a row. `null` gives the empty string. */
export function cleanText(text: string | null | undefined): string {
  return (text ?? '')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(UNPRINTABLE_PATTERN, '')
    .replace(BLANK_LINES_PATTERN, '\n\n')
    .trim();
}
