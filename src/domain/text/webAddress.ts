import { normalizeContactText } from './normalizeText';

const SCHEME_PATTERN = /^https?:\/\//i;
// A host with at least one dot, then an optional port and an optional path, query or fragment.
const SCHEMELESS_ADDRESS_PATTERN = /^(?:[\p{L}\p{M}\d_-]+\.)+\p{L}[\p{L}\p{M}\d-]+(?::\d+)?(?:[/?#]\S*)?$/u;

// The share button of apps such as LinkedIn appends `utm_` parameters, which would be printed.
function removeTrackingParameters(address: string): string {
  return address.replace(/\?([^#]*)/, (_match, query: string) => {
    const parameters = query.split('&').filter((parameter) => !parameter.startsWith('utm_'));
    return parameters.length > 0 ? `?${parameters.join('&')}` : '';
  });
}

/** Adds `https://` to a bare domain, lowercases the scheme and removes tracking parameters. */
export function normalizeWebAddress(text: string): string {
  const address = removeTrackingParameters(normalizeContactText(text));
  if (SCHEMELESS_ADDRESS_PATTERN.test(address)) return `https://${address}`;
  return address.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
}

export function isValidWebAddress(address: string): boolean {
  return SCHEME_PATTERN.test(address) && SCHEMELESS_ADDRESS_PATTERN.test(address.replace(SCHEME_PATTERN, ''));
}
