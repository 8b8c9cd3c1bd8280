/** Whom the starters greet. */
export const GENERIC_ADDRESSEE = 'Hiring Manager';

// A short first line that ends in a comma or colon, in any language, or that starts with an English salutation.
const GREETING_LINE_PATTERN = /^(?:.{1,60}[,:，：،]|(?:dear|hello|hi|to whom)\b.{0,130})(?=\n)/i;
const INLINE_GREETING_PATTERN = /^(?:dear|hello|hi|to whom)\b[^,:!\n]*[,:!]?/i;

function findGreeting(body: string): string {
  return (GREETING_LINE_PATTERN.exec(body) ?? INLINE_GREETING_PATTERN.exec(body))?.[0] ?? '';
}

export function removeGreeting(body: string): string {
  return body.slice(findGreeting(body).length).trimStart();
}

interface GreetingOptions {
  addressee: string;
  /** The addressee that the letter was written for. */
  savedAddressee: string;
  /** Opens an added greeting, such as "Dear". */
  salutation: string;
}

/** Makes `body` greet `addressee`: adds a missing greeting, or replaces the saved or generic addressee in it. */
export function applyGreeting(body: string, { addressee, savedAddressee, salutation }: GreetingOptions): string {
  const greeting = findGreeting(body);
  if (!greeting) return addressee ? `${salutation} ${addressee},\n\n${body}` : body;

  const greetedName = [savedAddressee, GENERIC_ADDRESSEE].find((name) => name && greeting.includes(name));
  if (!greetedName) return body;
  const nameIndex = greeting.lastIndexOf(greetedName);
  return body.slice(0, nameIndex) + (addressee || GENERIC_ADDRESSEE) + body.slice(nameIndex + greetedName.length);
}
