const LETTER_PATTERN = /\p{L}/u;
// Hebrew, Arabic, Syriac, Thaana and their neighbors, with their presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Returns the direction of the first letter of `text`. Text without a letter, such as a phone number, is `ltr`. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
