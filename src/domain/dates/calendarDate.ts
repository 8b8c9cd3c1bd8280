import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** Parses `YYYY-MM-DD` as local midnight, so the day is the same in every time zone. */
export function parseCalendarDate(calendarDate: string): Date | null {
  const date = parseISO(calendarDate);
  return isValid(date) ? date : null;
}

/** Returns the local calendar fields of `date` as `YYYY-MM-DD`. */
export function getCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatCalendarDate(calendarDate: string, pattern = 'd MMM yyyy', locale?: Locale): string {
  const date = parseCalendarDate(calendarDate);
  return date ? format(date, pattern, { locale }) : calendarDate;
}
