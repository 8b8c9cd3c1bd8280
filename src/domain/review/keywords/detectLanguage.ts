import { maxBy } from 'es-toolkit';
import { deu, eng, fra, ita, nld, por, spa } from 'stopword';
import { EXTRA_STOP_WORDS } from '../vocabulary/genericWords';

export interface AdLanguage {
  isEnglish: boolean;
  /** In lower case. */
  stopWords: ReadonlySet<string>;
}

const ENGLISH: AdLanguage = { isEnglish: true, stopWords: new Set([...eng, ...EXTRA_STOP_WORDS.trim().split(/\s+/)]) };
const OTHER_LANGUAGES = [deu, fra, spa, por, ita, nld].map((words) => ({
  isEnglish: false,
  stopWords: new Set(words),
}));

/** Returns the language with the most stop words in `text`. A tie gives English. */
export function detectLanguage(text: string): AdLanguage {
  const words = text.toLowerCase().split(/\s+/);
  const countStopWords = ({ stopWords }: AdLanguage): number => words.filter((word) => stopWords.has(word)).length;
  return maxBy([ENGLISH, ...OTHER_LANGUAGES], countStopWords);
}
