import { normalizeContactText } from './normalizeText';

const PHONE_PATTERN = /^[\d +\-()]{6,20}$/;
// The last hexadecimal digit of each code point is the digit's value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Turns dots and slashes into spaces, and full-width or Arabic digits and typographic dashes into ASCII. */
export function normalizePhone(text: string): string {
  return normalizeContactText(
    text
      .normalize('NFKC')
      .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[./]/g, ' ')
      .replace(/[\p{Pd}\u2212]/gu, '-'),
  );
}

export function isValidPhone(phone: string): boolean {
  return PHONE_PATTERN.test(phone) && /\d/.test(phone);
}
