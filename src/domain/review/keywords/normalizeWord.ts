import { deburr, memoize } from 'es-toolkit';

type Replacement = [pattern: RegExp, replacement: string];

const SINGULAR_REPLACEMENTS: Replacement[] = [
  [/(..)ies$/, '$1y'],
  [/(ss|sh|tch|x)es$/, '$1'],
  [/(..[^s])(?<!ic)s$/, '$1'],
];

const US_SPELLING_REPLACEMENTS: Replacement[] = [
  [/(..[glmnrt])is(e|ed|ing|ation|ational)$/, '$1iz$2'],
  [/^(behavi|lab|col)our/, '$1or'],
  [/^(model|counsel|label)l/, '$1'],
  [/^(p|orthop|an|h)ae/, '$1e'],
  [/^(cent|fib)re$/, '$1er'],
  [/^centred$/, 'centered'],
  [/^licence/, 'license'],
  [/^programme$/, 'program'],
];

// One test spares most words every replacement, which shortens the indexing of the vocabulary.
const BRITISH_SPELLING_PATTERN = new RegExp(US_SPELLING_REPLACEMENTS.map(([pattern]) => pattern.source).join('|'));

function applyReplacements(word: string, replacements: Replacement[]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), word);
}

/**
 * Returns a comparison key that ignores case, accents, inner dots, the possessive, the plural and British spelling.
 * The key need not be a real word: "analysis" gives "analysi".
 */
export const normalizeWord = memoize((text: string): string => {
  let word = text.toLowerCase();
  if (/\W/.test(word)) word = deburr(word).replace(/['’]s$|['’]|\b\./g, '');
  if (word.endsWith('s')) word = applyReplacements(word, SINGULAR_REPLACEMENTS);
  return BRITISH_SPELLING_PATTERN.test(word) ? applyReplacements(word, US_SPELLING_REPLACEMENTS) : word;
});
