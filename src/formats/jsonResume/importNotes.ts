import { uniq } from 'es-toolkit';

/** One line of the summary that the user reads before saving an imported resume. */
export interface ImportNote {
  /**
   * `omitted`: a value that the resume has no field for.
   * `changed`: a value imported in another form.
   * `review`: a value kept whole although its form will reject it.
   */
  kind: 'omitted' | 'changed' | 'review';
  message: string;
}

const MAX_LISTED_NAME_COUNT = 8;
const MAX_QUOTED_LENGTH = 40;

/** Returns `text` in quotation marks, shortened to fit a note. */
export function quoteText(text: string): string {
  const characters = [...text];
  return `“${characters.length > MAX_QUOTED_LENGTH ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…` : text}”`;
}

/** Joins the distinct `names` with commas, and counts the remainder of a long list. */
export function formatNameList(names: string[]): string {
  const distinctNames = uniq(names);
  const listedNames = distinctNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const remainingCount = distinctNames.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0 ? `${listedNames} and ${remainingCount} more` : listedNames;
}
