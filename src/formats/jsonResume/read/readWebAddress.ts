import { isValidWebAddress, normalizeWebAddress } from '../../../domain/text/webAddress';
import { quoteText } from '../importNotes';
import type { FieldReader } from './FieldReader';

/** Reads `url`, or the older `website`. An invalid address is kept for the user to correct. */
export function readWebAddress(item: FieldReader): string | null {
  const address = normalizeWebAddress(item.readLine('url', 'website'));
  if (address === '') return null;
  if (!isValidWebAddress(address)) item.notes.addNote('review', 'Web addresses to correct', quoteText(address));
  return address;
}
