import { compact } from 'es-toolkit';

/** Whom the starters greet. */
export const GENERIC_ADDRESSEE = 'Hiring Manager';

// Matches on any line, because a pasted letter can start with an address, a date or a subject.
const FORMAL_GREETING_PATTERN = /^(?:dear|to whom|sehr geehrter?) [^,:!\n]{1,60}[,:!]?$/im;
// A short first line that ends in a comma or colon, which covers most languages.
const GREETING_LINE_PATTERN = /^.{1,60}[,:，：،](?=\n)/;
const ENGLISH_GREETING_PATTERN = /^(?:dear|hello|hi|to whom)(?![\w-])[^,:!\n]*[,:!]?/i;
// Tried last, because these words can also start a sentence or a line of a French closing formula.
const AMBIGUOUS_GREETING_PATTERN =
  /^(?:(?:estimad|prezad)[ao]s? [^,:!\n]{1,60}[,:!]?|(?:madame|monsieur)\b.{0,60},)$/im;
const DEAR_NAME_PATTERN = /^dear ([^,:!]{1,40})[,:!]$/i;
// Scripts without letter case, such as Chinese, put no space around a name.
const CASED_LETTER_PATTERN = /[\p{Lu}\p{Ll}]/u;

/** Without a greeting, all of `body` is `text`. */
function splitAtGreeting(body: string): { letterhead: string; greeting: string; text: string } {
  const match =
    FORMAL_GREETING_PATTERN.exec(body) ??
    GREETING_LINE_PATTERN.exec(body) ??
    ENGLISH_GREETING_PATTERN.exec(body) ??
    AMBIGUOUS_GREETING_PATTERN.exec(body);
  if (!match) return { letterhead: '', greeting: '', text: body };
  const [greeting] = match;
  return { letterhead: body.slice(0, match.index), greeting, text: body.slice(match.index + greeting.length) };
}

/** False when `name` is only part of a word, as "Chris" is in "Dear Christopher,". */
function includesWholeName(greeting: string, name: string): boolean {
  const nameIndex = greeting.lastIndexOf(name);
  const adjacentCharacters = greeting.charAt(nameIndex - 1) + greeting.charAt(nameIndex + name.length);
  return nameIndex !== -1 && !CASED_LETTER_PATTERN.test(adjacentCharacters);
}

function findGreetedName(greeting: string, savedAddressee: string): string | undefined {
  const knownName = [savedAddressee, GENERIC_ADDRESSEE].find((name) => name && includesWholeName(greeting, name));
  // A letter to "Ms Helen Thornbury" may greet her as "Ms Thornbury".
  return knownName ?? (savedAddressee ? DEAR_NAME_PATTERN.exec(greeting)?.[1] : undefined);
}

export function removeGreeting(body: string): string {
  return splitAtGreeting(body).text.trimStart();
}

interface GreetingOptions {
  addressee: string;
  /** The addressee that the letter was written for. */
  savedAddressee: string;
  /** Opens an added greeting, such as "Dear". */
  salutation: string;
  /** Replaces a greeting that is not English once its addressee is cleared. Without it, that greeting is removed. */
  genericGreeting?: string;
}

/** Makes `body` greet `addressee`: adds a missing greeting, or replaces the saved or generic addressee in it. */
export function applyGreeting(
  body: string,
  { addressee, savedAddressee, salutation, genericGreeting }: GreetingOptions,
): string {
  const { letterhead, greeting, text } = splitAtGreeting(body);
  if (!greeting) return addressee ? `${salutation} ${addressee},\n\n${body}` : body;

  const greetedName = findGreetedName(greeting, savedAddressee);
  const isAlreadyAddressed = greetedName === GENERIC_ADDRESSEE ? addressee === '' : addressee === savedAddressee;
  if (!greetedName || isAlreadyAddressed) return body;
  if (!addressee && !ENGLISH_GREETING_PATTERN.test(greeting)) {
    return letterhead + compact([genericGreeting, text.trimStart()]).join('\n\n');
  }
  const nameIndex = letterhead.length + greeting.lastIndexOf(greetedName);
  return body.slice(0, nameIndex) + (addressee || GENERIC_ADDRESSEE) + body.slice(nameIndex + greetedName.length);
}
