import { normalizeContactText } from './normalizeText';

const SCHEME_PATTERN = /^https?:\/\//i;
// A host with at least one dot, then an optional port and an optional path, query or fragment.
const SCHEMELESS_ADDRESS_PATTERN = /^(?:[\p{L}\p{M}\d_-]+\.)+\p{L}[\p{L}\p{M}\d-]+(?::\d+)?(?:[/?#]\S*)?$/u;

/** Adds `https://` to a bare domain and lowercases the scheme. Any other text is only trimmed. */
export function normalizeWebAddress(text: string): string {
  const address = normalizeContactText(text);
  if (SCHEMELESS_ADDRESS_PATTERN.test(address)) return `https://${address}`;
  return address.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
}

export function isValidWebAddress(address: string): boolean {
  return SCHEME_PATTERN.test(address) && SCHEMELESS_ADDRESS_PATTERN.test(address.replace(SCHEME_PATTERN, ''));
}
