import { z } from 'zod';
import { addDays, type CalendarDate } from '../../dates';

export type DateOrder = 'monthFirst' | 'dayFirst';

/** The date that a text denotes in each field order, or null where that date does not exist. */
export type DateCandidates = Record<DateOrder, CalendarDate | null>;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const MIN_YEAR = 1910;
/** Two-digit years below this value are in the 2000s, as in POSIX `strptime`. */
const CENTURY_PIVOT = 69;
/** Day 0 of the serial numbers that a spreadsheet shows for an unformatted date. */
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_PATTERN = /(,? |t)\d{1,2}:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/;

const NUMERIC_PATTERN = /^(\d\d?) ?[/.-] ?(\d\d?) ?[/.-] ?(\d\d|\d{4})$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[/.-](\d\d?)[/.-](\d\d?)$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const MONTH_NAME_FIRST_PATTERN = /^([a-z]{3,})\W+(\d\d?)\W+(\d\d|\d{4})$/;
const MONTH_NAME_SECOND_PATTERN = /^(\d\d?)\W*([a-z]{3,})\W*(\d\d|\d{4})$/;
const SERIAL_PATTERN = /^[3-6]\d{4}(\.\d+)?$/;

/** Parses the date in `text`. A weekday, a time of day and a time zone are ignored. */
export function parseDateCandidates(text: string): DateCandidates {
  const dateText = text
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1');

  const [, first, second, year] = NUMERIC_PATTERN.exec(dateText) ?? [];
  if (year === undefined) {
    const date = parseUnambiguousDate(dateText);
    return { monthFirst: date, dayFirst: date };
  }
  return { monthFirst: createDate(year, first, second), dayFirst: createDate(year, second, first) };
}

export function isDateText(text: string): boolean {
  const { monthFirst, dayFirst } = parseDateCandidates(text);
  return (monthFirst ?? dayFirst) !== null;
}

function parseUnambiguousDate(text: string): CalendarDate | null {
  let match = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (match) return createDate(match[1], match[2], match[3]);
  match = MONTH_NAME_FIRST_PATTERN.exec(text);
  if (match) return createDate(match[3], getMonthNumber(match[1]), match[2]);
  match = MONTH_NAME_SECOND_PATTERN.exec(text);
  if (match) return createDate(match[3], getMonthNumber(match[2]), match[1]);
  return SERIAL_PATTERN.test(text) ? addDays(SPREADSHEET_EPOCH, parseInt(text, 10)) : null;
}

/** Returns "0" when `prefix` starts no month name. */
function getMonthNumber(prefix = ''): string {
  return String(MONTH_NAMES.findIndex((name) => name.startsWith(prefix)) + 1);
}

function createDate(year = '', month = '', day = ''): CalendarDate | null {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Number(fullYear) >= MIN_YEAR && z.regexes.date.test(date) ? date : null;
}
