import { normalizeContactText } from './normalizeText';

const PHONE_PATTERN = /^[\d +\-()]{6,20}$/;

/** Turns dots and slashes into spaces, and full-width digits and typographic dashes into their ASCII forms. */
export function normalizePhone(text: string): string {
  return normalizeContactText(
    text
      .normalize('NFKC')
      .replace(/[./]/g, ' ')
      .replace(/[\p{Pd}\u2212]/gu, '-'),
  );
}

export function isValidPhone(phone: string): boolean {
  return PHONE_PATTERN.test(phone) && /\d/.test(phone);
}
