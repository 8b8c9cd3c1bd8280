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
  if (PRESENT_PATTERN.test(endText)) return { startMonth, endMonth: null, current: true };

  const endMonth = convertToMonthValue(endText, item.notes);
  if (endMonth === null) {
    const current = item.readValue('current', (value) => (typeof value === 'boolean' ? value : undefined));
    return { startMonth, endMonth, current: current ?? (keys.isOpenEnded && startMonth !== null) };
  }
  if (startMonth !== null && isMonthBefore(endMonth, startMonth)) {
    item.notes.addNote('review', 'Dates that end before they start', `${startMonth} to ${endMonth}`);
  }
  return { startMonth, endMonth, current: false };
}

function convertToMonthValue(text: string, notes: NoteCollector): string | null {
  if (text === '') return null;
  const date = parseDateText(text);
  if (!date) notes.addNote('review', 'Dates that were not recognized and print as written', quoteText(text));
  if (date?.hasDay) notes.addNote('changed', 'Full dates are shortened to month and year');
  return date?.monthValue ?? text;
}
