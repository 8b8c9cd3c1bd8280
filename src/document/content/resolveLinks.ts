import { isValidPhone, normalizePhone } from '../../domain/text/phone';
import { cleanText } from './cleanText';
import type { Link } from './resumeContent';

// Stored text is unvalidated, so only text that matches one of these patterns becomes a link.
const WEB_URL_PATTERN = /^https?:\/\/([^\s/]\S*?)\/?$/i;
const EMAIL_PATTERN = /^[^\s@?&#%:]+@[^\s@?&#%:]+$/;

/** The text of a web link omits the scheme and a trailing slash. */
export function resolveWebLink(text: string): Link {
  const address = WEB_URL_PATTERN.exec(text)?.[1];
  return address ? { text: address, url: text } : { text, url: null };
}

export function resolveOptionalWebLink(storedText: string | null): Link | null {
  const text = cleanText(storedText);
  return text ? resolveWebLink(text) : null;
}

export function resolveEmailLink(text: string): Link {
  return { text, url: EMAIL_PATTERN.test(text) ? `mailto:${text}` : null };
}

export function resolvePhoneLink(text: string): Link {
  const phone = normalizePhone(text);
  // The trunk prefix in "+44 (0) 20" is not dialed after a country code.
  const dialedText = phone.includes('+') ? phone.replace('(0)', '') : phone;
  return { text, url: isValidPhone(phone) ? `tel:${dialedText.replace(/[^+\d]/g, '')}` : null };
}
