import type { Span } from './candidate';
import type { AdToken } from './classifyTokens';

// Joins the nouns of a French, Spanish or Portuguese phrase, as in "gestión de proyectos".
const NOUN_CONNECTOR_PATTERN = /^(?:de|des|du|del|al|ao)$/;
// Ends a phrase although its verb is generic, as in "health promotion".
const ACTIVITY_NOUN_PATTERN = /^(?!(?:ac|applica|compensa|condi|func|informa|loca|organiza|posi|solu)tion$).+tion$/;

function isAttached(token: AdToken | undefined): token is AdToken {
  return token?.separator === ' ' || token?.separator === '-';
}

function continuesNounPhrase(tokens: AdToken[], index: number): boolean {
  const [token, nextToken] = [tokens[index], tokens[index + 1]];
  if (!isAttached(token)) return false;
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
      spans.push({ startIndex, endIndex });
    }
    startIndex = endIndex;
  }
  return spans.filter((span) => tokens[span.startIndex]?.separator !== '-' && tokens[span.endIndex]?.separator !== '-');
}
