import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** Returns "Edited today, 09:12", "Edited yesterday", "Edited 6 Jan" or "Edited 28 Dec 2026". */
export function formatEditDate(updatedAt: string, now: Date): string {
  const date = new Date(updatedAt);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return `Edited today, ${format(date, 'HH:mm')}`;
  if (dayCount === 1) return 'Edited yesterday';
  return `Edited ${format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy')}`;
}
