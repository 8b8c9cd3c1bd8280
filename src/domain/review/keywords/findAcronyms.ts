import { type Candidate, getSpanText } from './candidate';
import type { AdToken } from './classifyTokens';

// "NIHSS", "EHCPs" and "AS9100", or a product name with an inner capital such as "PointClickCare".
const ACRONYM_PATTERN = /^(?:[A-Z][A-Z&\d]{2,6}s?|[A-Z]?[a-z]{1,12}[A-Z][A-Za-z]+)$/;
const STANDARD_NUMBER_PATTERN = /^\d{2,5}[A-Z]?$/;

function isUpperCaseWord(token: AdToken | undefined): boolean {
  return token !== undefined && !token.isSpecific && /^[A-Z]{2,}$/.test(token.text);
}

/** Finds names that their spelling gives away, with the number of a standard if one follows, as in "NFPA 70E". */
export function findAcronyms(tokens: AdToken[]): Candidate[] {
  return tokens.flatMap((token, index) => {
    if (!token.isSpecific || !ACRONYM_PATTERN.test(token.text)) return [];
    const nextToken = tokens[index + 1];
    // Capitals beside an everyday word in capitals are emphasis, as in "URGENT START".
    if (isUpperCaseWord(tokens[index - 1]) || isUpperCaseWord(nextToken)) return [];
    const hasNumber = nextToken?.continuesPhrase && STANDARD_NUMBER_PATTERN.test(nextToken.text);
    const span = { startIndex: index, endIndex: index + (hasNumber ? 2 : 1) };
    return { ...span, text: getSpanText(tokens, span), evidence: 'name' };
  });
}
