import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import type { DateFormat } from '../settings';

interface MonthParts {
  year: number;
  /** 1 to 12, or `null` for a year-only value. */
  month: number | null;
}

const MONTH_VALUE_PATTERN = /^([1-9]\d{3})(?:-(0[1-9]|1[0-2]))?$/;
const PATTERN_BY_DATE_FORMAT: Record<DateFormat, string> = { 'MMM YYYY': 'MMM yyyy', 'MM/YYYY': 'MM/yyyy' };

/** Parses `YYYY-MM` or `YYYY`. Returns `null` for any other text. */
export function parseMonthValue(monthValue: string): MonthParts | null {
  const match = MONTH_VALUE_PATTERN.exec(monthValue);
  return match && { year: Number(match[1]), month: match[2] ? Number(match[2]) : null };
}

export function buildMonthValue({ year, month }: MonthParts): string {
  return month === null ? String(year) : `${year}-${String(month).padStart(2, '0')}`;
}

/** Formats `YYYY-MM` in `dateFormat`. A year-only value and free text are returned unchanged. */
export function formatMonthValue(monthValue: string, dateFormat: DateFormat, locale?: Locale): string {
  const parts = parseMonthValue(monthValue);
  if (!parts?.month) return monthValue;
  return format(new Date(parts.year, parts.month - 1), PATTERN_BY_DATE_FORMAT[dateFormat], { locale });
}

/** Compares at the precision that both values have. Free text is never before or after anything. */
export function isMonthBefore(monthValue: string, otherMonthValue: string): boolean {
  const parts = parseMonthValue(monthValue);
  const otherParts = parseMonthValue(otherMonthValue);
  if (!parts || !otherParts) return false;
  if (parts.year !== otherParts.year) return parts.year < otherParts.year;
  return parts.month !== null && otherParts.month !== null && parts.month < otherParts.month;
}

export function getMonthValue(date: Date): string {
  return format(date, 'yyyy-MM');
}

/** Includes both ends. A period with a missing or free-text end contains nothing. */
export function isMonthInPeriod(monthValue: string, startMonth: string, endMonth: string): boolean {
  if (!parseMonthValue(startMonth) || !parseMonthValue(endMonth)) return false;
  return !isMonthBefore(monthValue, startMonth) && !isMonthBefore(endMonth, monthValue);
}
