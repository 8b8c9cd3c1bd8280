export const PLACEHOLDER_NAMES = ['company', 'fullName'] as const;

type PlaceholderName = (typeof PLACEHOLDER_NAMES)[number];

export type PlaceholderValues = Partial<Record<PlaceholderName, string>>;

interface TextSegment {
  text: string;
  /** Set when `text` is a placeholder or its value. */
  placeholderName?: PlaceholderName;
}

// Phone keyboards capitalize words and add spaces, so "{ Full Name }" is a placeholder too.
const PLACEHOLDER_PATTERN = /(\{\s*(?:company|full\s*name)\s*\})/i;

/** Splits `text` at its placeholders and fills those that have a value. A value is never searched for placeholders. */
export function splitAtPlaceholders(text: string, values: PlaceholderValues = {}): TextSegment[] {
  // `split` puts each captured placeholder at an odd index.
  return text.split(PLACEHOLDER_PATTERN).map((part, index) => {
    if (index % 2 === 0) return { text: part };
    const placeholderName = /company/i.test(part) ? 'company' : 'fullName';
    return { text: values[placeholderName] || part, placeholderName };
  });
}

export function fillPlaceholders(text: string, values: PlaceholderValues): string {
  return splitAtPlaceholders(text, values)
    .map((segment) => segment.text)
    .join('');
}

export function hasPlaceholder(text: string, name: PlaceholderName): boolean {
  return splitAtPlaceholders(text).some(({ placeholderName }) => placeholderName === name);
}
