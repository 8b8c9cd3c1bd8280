import { normalizeMultiline } from './normalizeText';

// U+F0B7 and U+F0A7 are the Symbol and Wingdings bullets that Word puts on the clipboard.
// A dash, asterisk or number is a marker only before a space, so "-5% churn" and "1.5 million" stay whole.
const MARKER_PATTERN = /^(?:[•◦▪■●○‣⁃·➢►✓\uF0B7\uF0A7] ?|(?:[-–—*]|\d{1,2}[.)])(?: |$))/;

/** Returns the non-empty lines of `text` without their list markers. */
export function splitBullets(text: string): string[] {
  return normalizeMultiline(text)
    .split('\n')
    .map((line) => line.replace(MARKER_PATTERN, ''))
    .filter((line) => line !== '');
}
