import { buildMonthValue, parseMonthValue } from '../../../domain/dates/monthValue';

interface ParsedDate {
  monthValue: string;
  hasDay: boolean;
}

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');

// A date with dots is day first. 01/02/2024 is absent on purpose: its day and month cannot be told apart.
const DATE_PATTERNS = [
  /^(?<year>\d{4})(?:[-/.](?<month>\d{1,2})(?:[-/.](?<day>\d{1,2})(?:[T ]\d.*)?)?)?$/,
  /^(?<day>\d{1,2})\.(?<month>\d{1,2})\.(?<year>\d{4})$/,
  /^(?<month>\d{1,2})[-/.](?<year>\d{4})$/,
  /^(?<month>[a-z]{3,})\.?(?: (?<day>\d{1,2}))?,?[ -](?<year>\d{4})$/i,
  /^(?<day>\d{1,2})[ -](?<month>[a-z]{3,})\.?,?[ -](?<year>\d{4})$/i,
];

/** Parses a year, a month or a full date to a month value. Returns `null` for any other `text`. */
export function parseDateText(text: string): ParsedDate | null {
  const groups = DATE_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  if (!groups) return null;
  const month = groups.month ? parseMonthNumber(groups.month) : null;
  const monthValue = buildMonthValue({ year: Number(groups.year), month });
  return parseMonthValue(monthValue) && { monthValue, hasDay: groups.day !== undefined };
}

/** Parses a number, an English month name or its abbreviation. Returns 0 for any other `text`. */
function parseMonthNumber(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex((name) => name.startsWith(text.toLowerCase())) + 1;
}
