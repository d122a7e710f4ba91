import { addDays, toLocalNoon, type CalendarDate } from '@/domain/dates';

const DAYS_PER_WEEK = 7;
export const WEEKDAYS = { sunday: 0, tuesday: 2, thursday: 4, friday: 5, saturday: 6 };

/** Returns the latest `weekday` that is not after `date`. */
export function roundDownToWeekday(date: CalendarDate, weekday: number): CalendarDate {
  return addDays(date, -((toLocalNoon(date).getDay() - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns the last `weekday` before `today`, moved back by `weekCount` weeks. */
export function getPastWeekday(today: CalendarDate, weekday: number, weekCount: number) {
  return roundDownToWeekday(addDays(today, -1 - weekCount * DAYS_PER_WEEK), weekday);
}

/** Returns a version that precedes every edit made on `today`, in any time zone. */
export const getPastInstant = (today: CalendarDate) => `${addDays(today, -1)}T00:00:00.000Z`;
