import { normalizeContactText } from './normalizeText';

const EMAIL_PATTERN = /^[^\s@<>()[\]\\,;:"]+@(?:[\p{L}\p{M}\d-]+\.)+[\p{L}\p{M}\d-]{2,}$/u;

/** Removes the surrounding whitespace, direction marks and `mailto:` prefix of a pasted address. */
export function normalizeEmail(text: string): string {
  return normalizeContactText(text).replace(/^mailto: ?/i, '');
}

export function isValidEmail(email: string): boolean {
  return EMAIL_PATTERN.test(email);
}
