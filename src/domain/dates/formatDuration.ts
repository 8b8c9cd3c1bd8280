import { compact } from 'es-toolkit';
import { formatCount } from '../formatCount';
import { parseMonthValue } from './monthValue';

/** Returns "2 years 3 months", counting both months. Returns `null` unless both are `YYYY-MM` and in order. */
export function formatDuration(startMonth: string, endMonth: string): string | null {
  const start = parseMonthValue(startMonth);
  const end = parseMonthValue(endMonth);
  if (!start?.month || !end?.month) return null;
  const totalMonthCount = (end.year - start.year) * 12 + end.month - start.month + 1;
  if (totalMonthCount < 1) return null;

  const yearCount = Math.floor(totalMonthCount / 12);
  const monthCount = totalMonthCount % 12;
  const yearsText = yearCount > 0 && formatCount(yearCount, 'year');
  const monthsText = monthCount > 0 && formatCount(monthCount, 'month');
  return compact([yearsText, monthsText]).join(' ');
}
