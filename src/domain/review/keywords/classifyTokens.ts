import { FOREIGN_GENERIC_WORDS, GENERIC_VERBS, GENERIC_WORDS } from '../vocabulary/genericWords';
import { SKILL_NOUNS } from '../vocabulary/skillNouns';
import type { AdLanguage } from './detectLanguage';
import { normalizeWord } from './normalizeWord';
import { stemWord } from './stemWord';
import { parseWordList, type Token } from './tokenize';

export interface AdToken extends Token {
  isStopWord: boolean;
  /** Whether the word can distinguish one job from another: it is no stop word, generic word or number. */
  isSpecific: boolean;
  isSkillNoun: boolean;
}

// Adverbs, praising adjectives and verbs: "quickly", "spotless", "evangelize".
const NON_NOUN_SUFFIX_PATTERN = /^[a-z]{3,}(?:[^bp]ly|less|ful|able|ious|ize[sd]?|ifie[sd]|ify)$/;

const genericStems = new Set(parseWordList(GENERIC_VERBS + GENERIC_WORDS + FOREIGN_GENERIC_WORDS).map(stemWord));
const skillNouns = new Set(parseWordList(SKILL_NOUNS));
const genericVerbs = new Set(parseWordList(GENERIC_VERBS));

/** True for "Prepare" and "prepares", which begin a duty. */
export function isGenericVerb(text: string): boolean {
  return genericVerbs.has(normalizeWord(text));
}

export function classifyTokens(tokens: Token[], language: AdLanguage): AdToken[] {
  return tokens.map((token) => {
    const isStopWord = token.text === '&' || language.stopWords.has(token.text.toLowerCase());
    const isWord = token.text.length > 1 && !/^\d/.test(token.text);
    return {
      ...token,
      isStopWord,
      isSpecific:
        isWord && !isStopWord && !NON_NOUN_SUFFIX_PATTERN.test(token.text) && !genericStems.has(stemWord(token.word)),
      isSkillNoun: language.isEnglish && skillNouns.has(token.word),
    };
  });
}
