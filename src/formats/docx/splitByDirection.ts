import { getTextDirection } from '../../document/content/getTextDirection';

interface TextSegment {
  text: string;
  direction: 'ltr' | 'rtl';
}

const WORD_PATTERN = /(\p{L}[\p{L}\p{M}\d]*)/u;

/**
 * Splits `text` where its direction changes; Word takes direction from each run, not from the characters.
 * Characters between two words of one direction follow those words, and any others follow the first word of `text`.
 */
export function splitByDirection(text: string): TextSegment[] {
  // Words have odd indexes, and the possibly empty gaps around them have even indexes.
  const tokens = text.split(WORD_PATTERN);
  const wordDirections = tokens.map((token, index) => (index % 2 === 1 ? getTextDirection(token) : undefined));
  const baseDirection = getTextDirection(text);

  const segments: TextSegment[] = [];
  tokens.forEach((token, index) => {
    const previousDirection = wordDirections[index - 1];
    const gapDirection = previousDirection === wordDirections[index + 1] ? previousDirection : undefined;
    const direction = wordDirections[index] ?? gapDirection ?? baseDirection;
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.direction === direction) lastSegment.text += token;
    else if (token !== '') segments.push({ text: token, direction });
  });
  return segments;
}
