import dayjs from 'dayjs';

/** A local `YYYY-MM-DD` date. It never passes through UTC, and compares as a string. */
export type CalendarDate = string;

// The functions that run many times for each scout use `Date`, which is much faster than dayjs.

const padDigits = (value: number, digitCount: number) => String(value).padStart(digitCount, '0');

export function toCalendarDate(instant: Date): CalendarDate {
  return `${padDigits(instant.getFullYear(), 4)}-${padDigits(instant.getMonth() + 1, 2)}-${padDigits(instant.getDate(), 2)}`;
}

/**
 * Returns the instant that represents `date` in native code. Hermes caches the time zone, so after
 * the phone travels west, its midnight is the previous day there.
 */
export function toLocalNoon(date: CalendarDate): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    12,
  );
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const instant = toLocalNoon(date);
  instant.setDate(instant.getDate() + dayCount);
  return toCalendarDate(instant);
}

/** Adds calendar months. A day that the resulting month lacks becomes its last day. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const instant = toLocalNoon(date);
  const day = instant.getDate();
  instant.setMonth(instant.getMonth() + monthCount);
  if (instant.getDate() !== day) instant.setDate(0);
  return toCalendarDate(instant);
}

/** Returns the last date from which `monthCount` calendar months end by `dueDate`. */
export function getLatestStartDate(dueDate: CalendarDate, monthCount: number): CalendarDate {
  const nextDate = addDays(dueDate, 1);
  const isLastDayOfMonth = nextDate.endsWith('-01');
  return isLastDayOfMonth
    ? addDays(addMonths(nextDate, -monthCount), -1)
    : addMonths(dueDate, -monthCount);
}

/** Splits the time from `start` to `end` into whole calendar months and the remaining days. */
export function measureDuration(start: CalendarDate, end: CalendarDate) {
  const roundedMonthCount = Math.round(dayjs(end).diff(start, 'month', true));
  const monthCount = roundedMonthCount - Number(addMonths(start, roundedMonthCount) > end);
  return { monthCount, dayCount: countDaysBetween(addMonths(start, monthCount), end) };
}

/** The result is negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return dayjs(end).diff(start, 'day');
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** Returns whole years, or null when `birthDate` is null. */
export function getAge(birthDate: CalendarDate | null, today: CalendarDate): number | null {
  if (birthDate === null) return null;
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return Math.max(0, yearCount - Number(addMonths(birthDate, yearCount * 12) > today));
}

export type EntryDateError = 'futureDate' | 'beforeBirthDate';

/** Validates a date that a user entered. Returns null when `date` is valid. */
export function validateEntryDate(
  date: CalendarDate,
  today: CalendarDate,
  birthDate: CalendarDate | null,
): EntryDateError | null {
  if (date > today) return 'futureDate';
  if (birthDate !== null && date < birthDate) return 'beforeBirthDate';
  return null;
}
