import { type Candidate, getSpanText, type Span } from './candidate';
import type { AdToken } from './classifyTokens';

// "NIHSS", "EHCPs" and "AS9100", or a product name with an inner capital such as "PointClickCare" and "iTero".
const ACRONYM_PATTERN = /^(?:[A-Z][A-Z&\d]{2,6}s?|(?:[A-Z][a-z]{1,12}|[a-z]{1,3})[A-Z][A-Za-z]+)$/;
const STANDARD_NUMBER_PATTERN = /^\d{2,5}[A-Z]?$/;
const LAW_NOUN_PATTERN = /^(?:Act|Code|Directive|Regulations)$/;

function isUpperCaseWord(token: AdToken | undefined): boolean {
  return token !== undefined && !token.isSpecific && /^[A-Z]{2,}$/.test(token.text);
}

/** True for the second token of "NFPA 70E", "RNC-OB" and "CCH Axcess". */
function continuesAcronym(token: AdToken | undefined): boolean {
  if (token?.separator !== ' ' && token?.separator !== '-') return false;
  if (STANDARD_NUMBER_PATTERN.test(token.text)) return true;
  if (token.separator === '-') return /^[A-Z]+$/.test(token.text);
  return token.isSpecific && !token.isSkillNoun && /^[A-Z][a-z]/.test(token.text);
}

function findAcronym(tokens: AdToken[], token: AdToken, index: number): Span | null {
  if (!token.isSpecific || !ACRONYM_PATTERN.test(token.text)) return null;
  // Capitals beside an everyday word in capitals are emphasis, as in "URGENT START".
  if (isUpperCaseWord(tokens[index - 1]) || isUpperCaseWord(tokens[index + 1])) return null;
  return { startIndex: index, endIndex: index + (continuesAcronym(tokens[index + 1]) ? 2 : 1) };
}

function findLawName(tokens: AdToken[], nounIndex: number): Span | null {
  let startIndex = nounIndex;
  // The first word of a sentence has a capital without being part of a name.
  while (startIndex > 1 && tokens[startIndex]?.separator === ' ' && /^[A-Z]/.test(tokens[startIndex - 1]?.text ?? '')) {
    startIndex--;
  }
  return startIndex < nounIndex ? { startIndex, endIndex: nounIndex + 1 } : null;
}

/** Finds the names that their spelling identifies: acronyms, standards, and laws such as "Fair Housing Act". */
export function findNames(tokens: AdToken[]): Candidate[] {
  return tokens.flatMap((token, index) => {
    const span = LAW_NOUN_PATTERN.test(token.text) ? findLawName(tokens, index) : findAcronym(tokens, token, index);
    return span ? { ...span, text: getSpanText(tokens, span), evidence: 'name' } : [];
  });
}
