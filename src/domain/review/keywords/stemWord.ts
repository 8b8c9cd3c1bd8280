import { memoize } from 'es-toolkit';
import { stem } from 'porter2';
import { normalizeWord } from './normalizeWord';
import { parseWordList } from './tokenize';

// Words of a group share a stem that no other word has. This corrects the Porter2 algorithm where it merges
// unrelated words ("accounting" and "account") or separates related ones ("taught" and "teaching").
const STEM_GROUPS = [
  'accounting accountancy accountant',
  'accountable accountability',
  'administration administer administered administering',
  'analysis analyses analyze analyzed analyzing analysed analysing',
  'animation animated',
  'commissioning commissioned',
  'engineering engineer engineered',
  'experimentation experiment',
  'machining machined machinist',
  'maintenance maintain maintained maintaining',
  'programming programmed programmer',
  'reconciliation reconcile reconciled reconciling',
  'supervision supervise supervised supervising supervisor',
  'selling sell sold',
  'teaching teach teacher taught',
  'writing write wrote',
];

// Words that share their Porter2 stem with an unrelated word, as "accessibility" does with "access".
const UNSTEMMED_WORDS = new Set(
  parseWordList(`
    accessibility bearings caliber calibre catering collections differentiation electronics flooring framing generators
    grading grounding hospitality instrumentation marketing marking observability physics production profiling security
    siding sourcing surveying typing ventilation virtualization
  `),
);
// A shorter word is an abbreviation or has no suffix: "ATS" is not the plural of "at".
const MIN_STEMMED_LENGTH = 4;

const stemByWord = new Map(
  STEM_GROUPS.flatMap((group) => group.split(' ').map((word, _index, words) => [normalizeWord(word), words[0]])),
);

/** Returns the stem of `word`, which is a result of `normalizeWord`. */
export const stemWord = memoize((word: string): string => {
  if (word.length < MIN_STEMMED_LENGTH || UNSTEMMED_WORDS.has(word)) return word;
  return stemByWord.get(word) ?? stem(word);
});
