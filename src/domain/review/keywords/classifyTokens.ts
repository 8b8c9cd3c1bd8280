import { FOREIGN_GENERIC_WORDS, GENERIC_WORDS } from '../vocabulary/genericWords';
import { SKILL_NOUNS } from '../vocabulary/skillNouns';
import type { AdLanguage } from './detectLanguage';
import { stemWord } from './stemWord';
import { parseWordList, type Token } from './tokenize';

export interface AdToken extends Token {
  isStopWord: boolean;
  /** Whether the word can distinguish one job from another: it is no stop word, generic word or number. */
  isSpecific: boolean;
  isSkillNoun: boolean;
}

// Adverbs and praising adjectives: "quickly", "spotless", "thoughtful".
const MODIFIER_SUFFIX_PATTERN = /^[a-z]{3,}(?:[^bp]ly|less|ful|able)$/;

const genericStems = new Set(parseWordList(GENERIC_WORDS + FOREIGN_GENERIC_WORDS).map(stemWord));
const skillNouns = new Set(parseWordList(SKILL_NOUNS));

export function classifyTokens(tokens: Token[], language: AdLanguage): AdToken[] {
  return tokens.map((token) => {
    const isStopWord = token.text === '&' || language.stopWords.has(token.text.toLowerCase());
    const isWord = token.text.length > 1 && !/^\d/.test(token.text);
    return {
      ...token,
      isStopWord,
      isSpecific:
        isWord && !isStopWord && !MODIFIER_SUFFIX_PATTERN.test(token.text) && !genericStems.has(stemWord(token.word)),
      isSkillNoun: language.isEnglish && skillNouns.has(token.word),
    };
  });
}
