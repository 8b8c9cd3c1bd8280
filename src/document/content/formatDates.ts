import { formatCalendarDate } from '../../domain/dates/calendarDate';
import { formatMonthValue, getMonthValue, isMonthBefore } from '../../domain/dates/monthValue';
import type { CustomSectionPreset, Period } from '../../domain/resume/itemSchemas';
import type { DateFormat } from '../../domain/settings';
import { cleanText } from './cleanText';
import type { Translation } from './translations/translation';

export interface FormatContext {
  translation: Translation;
  dateFormat: DateFormat;
  now: Date;
}

function formatMonth(monthValue: string | null, { dateFormat, translation }: FormatContext): string {
  return formatMonthValue(cleanText(monthValue), dateFormat, translation.locale);
}

function joinRange(start: string, end: string): string {
  return start && end && start !== end ? `${start} – ${end}` : start || end;
}

/** Returns "Jan 2020 – Present", one date when the period has only one, or the empty string. */
export function formatPeriod({ startMonth, endMonth, current }: Period, context: FormatContext): string {
  const end = current ? context.translation.labels.present : formatMonth(endMonth, context);
  return joinRange(formatMonth(startMonth, context), end);
}

/** Like `formatPeriod`, but an end after `context.now` reads "Expected May 2028". */
export function formatEducationPeriod(period: Period, context: FormatContext): string {
  const { startMonth, endMonth, current } = period;
  const isExpected = !current && endMonth !== null && isMonthBefore(getMonthValue(context.now), endMonth);
  if (!isExpected) return formatPeriod(period, context);
  const end = `${context.translation.labels.expected} ${formatMonth(endMonth, context)}`;
  return joinRange(formatMonth(startMonth, context), end);
}

/** A bare date reads as the issue date, so an expiry alone is labeled. `current` means that there is no expiry. */
function formatCertificationPeriod(period: Period, context: FormatContext): string {
  const { startMonth, endMonth, current } = period;
  if (current) return formatMonth(startMonth, context);
  if (endMonth && !startMonth) return `${context.translation.labels.validUntil} ${formatMonth(endMonth, context)}`;
  return formatPeriod(period, context);
}

export function formatCustomEntryPeriod(period: Period, preset: CustomSectionPreset, context: FormatContext): string {
  return preset === 'certifications' ? formatCertificationPeriod(period, context) : formatPeriod(period, context);
}

export function formatDocumentDate(calendarDate: string | null, { datePattern, locale }: Translation): string {
  return formatCalendarDate(cleanText(calendarDate), datePattern, locale);
}
