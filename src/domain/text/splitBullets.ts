import { compact } from 'es-toolkit';
import { normalizeMultiline } from './normalizeText';

// The ranges are the geometric shapes, the dingbat arrows, and the Wingdings bullets that Word puts on the clipboard.
// A dash, asterisk or number needs a space, except in "-Led", so "-5% churn" and "1.5 million" stay whole.
const BULLET_MARKER_PATTERN =
  /^(?:[•‣⁃·→✓✔✅❖🔹🔸\u25A0-\u25FF\u2794-\u27BE\uF020-\uF0FF]\uFE0F? ?|[-–—*](?: |$)|-(?=\p{Lu}))/u;
const NUMBER_MARKER_PATTERN = /^\d{1,2}[.)](?: |$)/;
const TRAILING_HYPHEN_PATTERN = /[\p{L}\d]-$/u;

export function hasBulletMarker(line: string): boolean {
  return BULLET_MARKER_PATTERN.test(line);
}

/** Returns `line` without its list marker, since a template prints its own. */
export function removeBulletMarker(line: string): string {
  return line.replace(BULLET_MARKER_PATTERN, '');
}

function joinWrappedLine(text: string, line: string): string {
  return TRAILING_HYPHEN_PATTERN.test(text) ? text + line : `${text} ${line}`.trim();
}

/**
 * Returns the items of the list in `text` without their markers. Each line is an item, except that a line without a
 * marker continues a marked item directly above it, because text copied from a PDF breaks wherever it wrapped.
 */
export function splitBullets(text: string): string[] {
  const lines = normalizeMultiline(text).split('\n');
  // A single number is an ordinal, as in "1. Platz".
  const isNumbered = lines.filter((line) => NUMBER_MARKER_PATTERN.test(line)).length > 1;
  const bullets: string[] = [];
  let isInMarkedItem = false;

  for (const line of lines) {
    const content =
      isNumbered && !hasBulletMarker(line) ? line.replace(NUMBER_MARKER_PATTERN, '') : removeBulletMarker(line);
    const hasMarker = content !== line;
    if (isInMarkedItem && !hasMarker && line !== '') {
      bullets.push(joinWrappedLine(bullets.pop() ?? '', content));
    } else {
      bullets.push(content);
      isInMarkedItem = hasMarker;
    }
  }
  return compact(bullets);
}
