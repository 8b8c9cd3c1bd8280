import { stemWord } from './stemWord';
import type { Token } from './tokenize';

/**
 * Returns the stems of `tokens`, each between spaces and with a bar at punctuation. One text therefore contains
 * a phrase as whole, adjacent words exactly when its key includes the key of the phrase.
 */
export function getStemKey(tokens: Token[]): string {
  const stems = tokens.map(({ word, continuesPhrase }, index) =>
    index === 0 || continuesPhrase ? stemWord(word) : `| ${stemWord(word)}`,
  );
  return ` ${stems.join(' ')} `;
}
