import { normalizeWord } from './normalizeWord';
import type { Token } from './tokenize';

/** A two-word phrase that the text states in another form. `index` is the token that distinguishes it. */
interface ImpliedPhrase {
  words: [string, string];
  index: number;
}

// Each key is a verb without its final "e", "ed" or "ing".
const NOUN_BY_VERB_ROOT = new Map([
  ['administer', 'administration'],
  ['analys', 'analysis'],
  ['analyz', 'analysis'],
  ['assess', 'assessment'],
  ['coordinat', 'coordination'],
  ['creat', 'creation'],
  ['develop', 'development'],
  ['educat', 'education'],
  ['generat', 'generation'],
  ['handl', 'handling'],
  ['manag', 'management'],
  ['negotiat', 'negotiation'],
  ['plan', 'planning'],
  ['plann', 'planning'],
  ['prepar', 'preparation'],
  ['qualifi', 'qualification'],
  ['qualify', 'qualification'],
  ['reconcil', 'reconciliation'],
  ['resolv', 'resolution'],
  ['schedul', 'scheduling'],
  ['train', 'training'],
]);
const MAX_OBJECT_WORD_COUNT = 4;
const CONJUNCTION_PATTERN = /^(?:and|or)$/;
const OBJECT_END_PATTERN = /^(?:and|or|of|for|in|on|at|to|by|with|from|across|through|using|that|as|per)$/i;

/** A plural ends a noun phrase, except in "sales pipeline". */
function isPlural({ text, word }: Token): boolean {
  return /[^s']s$/.test(text) && word !== 'sale';
}

function isObjectEnd(token: Token | undefined): boolean {
  return !token || /[,.;:(] ?$/.test(token.separator) || OBJECT_END_PATTERN.test(token.text);
}

/** "Managed 12 large projects" implies "project management". */
function findVerbPhrase(tokens: Token[], verb: Token, verbIndex: number): ImpliedPhrase[] {
  const noun = NOUN_BY_VERB_ROOT.get(verb.word.replace(/(?:ed?|ing)$/, ''));
  if (!noun) return [];
  for (let index = verbIndex + 1; index <= verbIndex + MAX_OBJECT_WORD_COUNT; index++) {
    const token = tokens[index];
    if (!token || isObjectEnd(token)) break;
    if (isPlural(token) || isObjectEnd(tokens[index + 1])) return [{ words: [token.word, normalizeWord(noun)], index }];
  }
  return [];
}

/** "Unit and integration tests" implies "unit tests", and "accounts payable and receivable" "accounts receivable". */
function findCoordinatedPhrases(tokens: Token[], conjunctionIndex: number): ImpliedPhrase[] {
  const [sharedFirst, left, right, sharedLast] = [-2, -1, 1, 2].map((offset) => tokens[conjunctionIndex + offset]);
  if (!left || !right) return [];
  const phrases: ImpliedPhrase[] = [];
  if (sharedLast?.continuesPhrase && !isPlural(left)) {
    phrases.push({ words: [left.word, sharedLast.word], index: conjunctionIndex - 1 });
  }
  if (sharedFirst && left.continuesPhrase && isObjectEnd(sharedLast)) {
    phrases.push({ words: [sharedFirst.word, right.word], index: conjunctionIndex + 1 });
  }
  return phrases;
}

/** Lists the phrases that `tokens` state as a verb and its object, or around a conjunction. Words are normalized. */
export function listImpliedPhrases(tokens: Token[]): ImpliedPhrase[] {
  return tokens.flatMap((token, index) =>
    CONJUNCTION_PATTERN.test(token.word) ? findCoordinatedPhrases(tokens, index) : findVerbPhrase(tokens, token, index),
  );
}
