import { deburr, memoize } from 'es-toolkit';

type Replacement = [pattern: RegExp, replacement: string];

const SINGULAR_REPLACEMENTS: Replacement[] = [
  [/(..)ies$/, '$1y'],
  [/(ss|sh|tch|x)es$/, '$1'],
  [/(..[^s])s$/, '$1'],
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

/**
 * Returns a comparison key that ignores case, accents, inner dots, the possessive, the plural and British spelling.
 * The key need not be a real word: "analysis" gives "analysi".
 */
export const normalizeWord = memoize((text: string): string =>
  [...SINGULAR_REPLACEMENTS, ...US_SPELLING_REPLACEMENTS].reduce(
    (word, [pattern, replacement]) => word.replace(pattern, replacement),
    deburr(text.toLowerCase()).replace(/['’]s$|['’]|\b\./g, ''),
  ),
);
