import dayjs from 'dayjs';

/** A local `YYYY-MM-DD` date. It never passes through UTC, and compares as a string. */
export type CalendarDate = string;

export function toCalendarDate(instant: Date): CalendarDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/**
 * Returns the instant that represents `date` in native code. Hermes caches the time zone, so after
 * the phone travels west, its midnight is the previous day there.
 */
export function toLocalNoon(date: CalendarDate): Date {
  return dayjs(date).hour(12).toDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(dayjs(date).add(dayCount, 'day').toDate());
}

/** Adds calendar months. A day that the resulting month lacks becomes its last day. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(dayjs(date).add(monthCount, 'month').toDate());
}

/** Returns the last date from which `monthCount` calendar months end by `dueDate`. */
export function getLatestStartDate(dueDate: CalendarDate, monthCount: number): CalendarDate {
  const due = dayjs(dueDate);
  const start = due.subtract(monthCount, 'month');
  return toCalendarDate((due.date() === due.daysInMonth() ? start.endOf('month') : start).toDate());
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
  return birthDate === null ? null : dayjs(today).diff(birthDate, 'year');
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
