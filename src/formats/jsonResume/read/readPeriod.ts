import { isMonthBefore } from '../../../domain/dates/monthValue';
import type { Period } from '../../../domain/resume/itemSchemas';
import { quoteText } from '../importNotes';
import type { PeriodKeys } from '../vocabulary';
import type { FieldReader } from './FieldReader';
import type { NoteCollector } from './NoteCollector';
import { parseDateText } from './parseDateText';

const PRESENT_PATTERN = /^(?:present|current|currently|now|ongoing|today|to date)$/i;

export function readPeriod(item: FieldReader, keys: PeriodKeys): Period {
  const startMonth = convertToMonthValue(item.readLine(keys.start), item.notes);
  const endText = item.readLine(keys.end);
  if (endText === '') {
    const current = item.readValue('current', (value) => (typeof value === 'boolean' ? value : undefined));
    return { startMonth, endMonth: null, current: current ?? (keys.isOpenEnded && startMonth !== null) };
  }

  const current = PRESENT_PATTERN.test(endText);
  // A flag that contradicts the end date stays unread, so it is reported.
  item.readValue('current', (value) => (value === current ? value : undefined));
  const endMonth = current ? null : convertToMonthValue(endText, item.notes);
  if (startMonth !== null && endMonth !== null && isMonthBefore(endMonth, startMonth)) {
    item.notes.addNote('review', 'Dates that end before they start', `${startMonth} to ${endMonth}`);
  }
  return { startMonth, endMonth, current };
}

function convertToMonthValue(text: string, notes: NoteCollector): string | null {
  if (text === '') return null;
  const date = parseDateText(text);
  if (!date) notes.addNote('review', 'Dates that were not recognized and print as written', quoteText(text));
  if (date?.hasDay) notes.addNote('changed', 'Full dates are shortened to month and year');
  return date?.monthValue ?? text;
}
