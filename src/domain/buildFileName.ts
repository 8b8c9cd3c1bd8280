// File systems allow 255 bytes; the remainder is for the suffix, the extension and a copy number.
const MAX_NAME_BYTES = 160;
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}-]+/gu;

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  const characters = [...text].slice(0, maxBytes);
  while (encoder.encode(characters.join('')).length > maxBytes) characters.pop();
  return characters.join('');
}

/** Returns `{fullName}_{suffix}.{extension}`. Letters, digits and hyphens stay; each run of other characters is "_". */
export function buildFileName(fullName: string, suffix: string, extension: string): string {
  const name = truncateToBytes(fullName.normalize('NFC'), MAX_NAME_BYTES);
  const words = `${name} ${suffix}`.split(UNSAFE_CHARACTERS_PATTERN).filter(Boolean);
  return `${words.join('_')}.${extension}`;
}
