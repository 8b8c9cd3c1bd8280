import { memoize } from 'es-toolkit';
import { stem } from 'porter2';
import { normalizeWord } from './normalizeWord';

// Words of a group share a stem that no other word has. This corrects the Porter2 algorithm where it merges
// unrelated words ("marketing" and "market") or separates related ones ("taught" and "teaching").
const STEM_GROUPS = [
  'accounting accountancy accountant',
  'accountable accountability',
  'administration administer administered administering',
  'analysis analyses analyze analyzed analyzing analysed analysing',
  'animation animated',
  'commissioning commissioned',
  'engineering engineer engineered',
  'experimentation experiment',
  'hospitality',
  'maintenance maintain maintained maintaining',
  'marketing',
  'physics',
  'production',
  'programming programmed programmer',
  'reconciliation reconcile reconciled reconciling',
  'security',
  'selling sell sold',
  'teaching teach teacher taught',
  'writing write wrote',
];

const stemByWord = new Map(
  STEM_GROUPS.flatMap((group) => group.split(' ').map((word, _index, words) => [normalizeWord(word), words[0]])),
);

/** Returns the stem of `word`, which is a result of `normalizeWord`. */
export const stemWord = memoize((word: string): string => stemByWord.get(word) ?? stem(word));
