import { normalizeContactText } from './normalizeText';

const EMAIL_PATTERN = /^[^\s@<>()[\]\\,;:"]+@(?:[\p{L}\p{M}\d-]+\.)+[\p{L}\p{M}\d-]{2,}$/u;
const NAMED_ADDRESS_PATTERN = /^[^<>]*<([^<>]+@[^<>]+)>$/;

/** Removes the surrounding whitespace, direction marks, display name and `mailto:` prefix of a pasted address. */
export function normalizeEmail(text: string): string {
  return normalizeContactText(text)
    .replace(NAMED_ADDRESS_PATTERN, '$1')
    .replace(/^mailto: ?/i, '');
}

export function isValidEmail(email: string): boolean {
  return EMAIL_PATTERN.test(email);
}
