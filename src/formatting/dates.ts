import dayjs from 'dayjs';
import { measureDuration, toCalendarDate, type CalendarDate } from '@/domain/dates';
import { t } from '@/i18n';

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

/** Returns a text such as "4 months, 12 days". */
export function formatDuration(start: CalendarDate, end: CalendarDate): string {
  const { monthCount, dayCount } = measureDuration(start, end);
  const monthText = t('eligibility.duration.months', { count: monthCount });
  const dayText = t('eligibility.duration.days', { count: dayCount });
  if (monthCount === 0) return dayText;
  return dayCount === 0 ? monthText : `${monthText}, ${dayText}`;
}

/** Matches "Jan 9, 2027", "January 9, 2027" and "Jan 9". */
const DATE_PATTERN =
  /\b(?:[A-Z][a-z]+ \d\d?, \d{4}|(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d\d?)\b/g;

/** Replaces the spaces of each formatted date in `text` with no-break spaces, for display. */
export function preventDateWrapping(text: string): string {
  return text.replace(DATE_PATTERN, (date) => date.replaceAll(' ', '\u00A0'));
}
