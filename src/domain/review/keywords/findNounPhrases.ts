import type { Span } from './candidate';
import type { AdToken } from './classifyTokens';

// Joins the nouns of a French, Spanish or Portuguese phrase, as in "gestión de proyectos".
const NOUN_CONNECTOR_PATTERN = /^(?:de|des|du|del|al|ao)$/;
// Ends a phrase although its verb is generic, as in "health promotion".
const ACTIVITY_NOUN_PATTERN = /^(?!(?:ac|applica|compensa|condi|func|informa|loca|organiza|posi|solu)tion$).+tion$/;
// A plural or a verb does not modify the next word, so "the district prohibits discrimination" has no phrase.
const INFLECTED_WORD_PATTERN = /^(?!sales$|materials$)[a-z]{3,}[^aciosu']s$/;

function isAttached(token: AdToken | undefined): token is AdToken {
  return token?.separator === ' ' || token?.separator === '-';
}

function continuesNounPhrase(tokens: AdToken[], index: number): boolean {
  const [token, nextToken] = [tokens[index], tokens[index + 1]];
  if (!isAttached(token) || INFLECTED_WORD_PATTERN.test(tokens[index - 1]?.text ?? '')) return false;
  const isConnector = NOUN_CONNECTOR_PATTERN.test(token.text) && isAttached(nextToken) && nextToken.isSpecific;
  return token.isSpecific || token.isSkillNoun || ACTIVITY_NOUN_PATTERN.test(token.word) || isConnector;
}

/** Approximates noun phrases as runs of specific words and skill nouns that do not split a hyphenated word. */
export function findNounPhrases(tokens: AdToken[]): Span[] {
  const spans: Span[] = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    let endIndex = startIndex + 1;
    if (tokens[startIndex]?.isSpecific) {
      while (continuesNounPhrase(tokens, endIndex)) endIndex++;
      // The first of three words is a verb in "booking vehicle maintenance".
      const startsWithGerund = endIndex - startIndex > 2 && tokens[startIndex]?.word.endsWith('ing');
      spans.push({ startIndex: startsWithGerund ? startIndex + 1 : startIndex, endIndex });
    }
    startIndex = endIndex;
  }
  return spans.filter((span) => tokens[span.startIndex]?.separator !== '-' && tokens[span.endIndex]?.separator !== '-');
}
