import dayjs from 'dayjs';
import { toCalendarDate, type CalendarDate } from '@/domain/dates';

/** A report formats few distinct dates many times. */
const formattedDateCache = new Map<CalendarDate, string>();

export function formatDate(date: CalendarDate): string {
  const formattedDate = formattedDateCache.get(date) ?? dayjs(date).format('MMM D, YYYY');
  formattedDateCache.set(date, formattedDate);
  return formattedDate;
}

export function formatMonthAndDay(date: CalendarDate): string {
  return dayjs(date).format('MMM D');
}

/** Formats the local date of the UTC instant `instant`. */
export function formatInstantDate(instant: string): string {
  return formatDate(toCalendarDate(new Date(instant)));
}
