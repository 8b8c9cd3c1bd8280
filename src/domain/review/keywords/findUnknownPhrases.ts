import { sumBy } from 'es-toolkit';
import { type Candidate, type Evidence, getSpanText, listIndexes, type Span } from './candidate';
import type { AdToken } from './classifyTokens';
import { findListedSpans } from './findListedSpans';
import { findNounPhrases } from './findNounPhrases';
import type { Sentence } from './splitSentences';

interface PhraseContext {
  isListed: boolean;
  hasKnownTerm: boolean;
}

const MAX_PHRASE_WORD_COUNT = 3;
const MIN_PHRASE_LENGTH = 4;
const ADJECTIVE_SUFFIX_PATTERN = /(?:[^v]al|ic|ive|ous|ed|ary|ory|ant)$/;
// What is recorded "in" or "on" a name is recorded in a tool, and not in a place.
const RECORDING_WORD_PATTERN = /^(?:record|log(?:g|$)|enter(?:ing)?$|document|chart|track|updat|writ|payroll|report$)/;
const TOOL_PREPOSITIONS = new Set(['with', 'via', 'through']);
const WORDS_BEFORE_VERB = new Set(['to', 'will', 'that', 'who', 'can', 'must']);
const WORDS_AFTER_SKILL = new Set(['experience', 'skill', 'knowledge', 'expertise', 'required', 'preferred']);

function endsInSkillNoun(tokens: AdToken[], { startIndex, endIndex }: Span): boolean {
  return endIndex - startIndex > 1 && tokens[endIndex - 1]?.isSkillNoun === true;
}

/** True for "monitoring with Crashlytics" and "log jobs in Maximo", and false for "based in Macon". */
function followsToolPreposition(tokens: AdToken[], { startIndex }: Span): boolean {
  const [noun, preposition] = [tokens[startIndex - 2], tokens[startIndex - 1]];
  if (!noun || !preposition) return false;
  if (preposition.word === 'in' || preposition.word === 'on') {
    return tokens.slice(0, startIndex).some(({ word }) => RECORDING_WORD_PATTERN.test(word));
  }
  return TOOL_PREPOSITIONS.has(preposition.word) && (noun.isSpecific || noun.isSkillNoun);
}

function getEvidence(tokens: AdToken[], span: Span, { isListed, hasKnownTerm }: PhraseContext): Evidence | null {
  const words = tokens.slice(span.startIndex, span.endIndex).filter(({ isStopWord }) => !isStopWord);
  const isSingleWord = words.length === 1;
  if (words.length > MAX_PHRASE_WORD_COUNT || (isSingleWord && (hasKnownTerm || words[0]?.isSkillNoun))) return null;
  if (endsInSkillNoun(tokens, span)) return 'skillPhrase';
  const text = getSpanText(tokens, span);
  if (text.length < MIN_PHRASE_LENGTH || ADJECTIVE_SUFFIX_PATTERN.test(text)) return null;

  const nextToken = tokens[span.endIndex];
  const nextWord = nextToken?.separator === ' ' && !nextToken.isStopWord ? nextToken.word : '';
  if (!isSingleWord && WORDS_AFTER_SKILL.has(nextWord)) return 'likelyPhrase';
  const isName = span.startIndex > 0 && words.every((token) => /^[A-ZÄÖÜ]/.test(token.text));
  if (isName) return isListed || followsToolPreposition(tokens, span) ? 'name' : null;
  if (!isListed) return null;
  // The phrase only modifies a generic noun, as in "industrial settings".
  if (nextWord && !WORDS_AFTER_SKILL.has(nextWord)) return null;
  return isSingleWord ? 'listedWord' : 'likelyPhrase';
}

/** Whether the sentence is an item under a heading and has nothing but noun phrases: "Suturing and splinting". */
function isBareList(tokens: AdToken[], spans: Span[], { text, section }: Sentence): boolean {
  if (text.endsWith(':') || (section !== 'requirements' && section !== 'duties')) return false;
  const phraseWordCount = sumBy(spans, ({ startIndex, endIndex }) => endIndex - startIndex);
  return phraseWordCount >= tokens.filter(({ isStopWord }) => !isStopWord).length;
}

function startsWithVerb(tokens: AdToken[], { startIndex, endIndex }: Span, { section }: Sentence): boolean {
  const previousToken = tokens[startIndex - 1];
  if (previousToken) return WORDS_BEFORE_VERB.has(previousToken.word);
  if (endsInSkillNoun(tokens, { startIndex, endIndex })) return false;
  const nextWord = tokens[endIndex]?.word ?? '';
  return section !== 'requirements' && nextWord !== 'is' && !WORDS_AFTER_SKILL.has(nextWord);
}

/** Finds skills that are not in the vocabulary, by their last noun or by the list they are in. */
export function findUnknownPhrases(tokens: AdToken[], knownSpans: Span[], sentence: Sentence): Candidate[] {
  const knownIndexes = new Set(knownSpans.flatMap(listIndexes));
  const isKnown = (span: Span): boolean => listIndexes(span).some((index) => knownIndexes.has(index));
  const spans = findNounPhrases(tokens);
  const isList = isBareList(tokens, spans, sentence);
  const listedSpans = new Set(
    isList ? spans : findListedSpans(tokens, spans, (span) => isKnown(span) || endsInSkillNoun(tokens, span)),
  );
  return spans
    .filter((span) => isList || !startsWithVerb(tokens, span, sentence))
    .flatMap((span) => {
      const evidence = getEvidence(tokens, span, { isListed: listedSpans.has(span), hasKnownTerm: isKnown(span) });
      return evidence ? { ...span, text: getSpanText(tokens, span), evidence } : [];
    });
}
