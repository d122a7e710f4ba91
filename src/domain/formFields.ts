import { z } from 'zod';
import { validateEntryDate, type CalendarDate } from './dates';

/** Form schemas report these codes as issue messages; the UI translates them. */
export const FIELD_ERROR_CODES = [
  'required',
  'futureDate',
  'beforeBirthDate',
  'afterCompletionDate',
  'afterJoinDate',
  'duplicateMemberId',
  'invalidEmails',
  'selectionRequired',
  'endBeforeStart',
  'invalidNightCount',
  'invalidServiceHours',
  'excessiveServiceHours',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** The issue message of a length error is this prefix followed by the maximum length. */
export const LENGTH_ERROR_PREFIX = 'tooLong:';

function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `${LENGTH_ERROR_PREFIX}${maxLength}`);
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'required');
}

/** Blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
  normalizeValue = (text: string) => text,
) {
  return createTextSchema(maxLength).transform((text) => normalizeValue(text) || null);
}

export function createEntryDateSchema(today: CalendarDate, birthDate: CalendarDate | null) {
  return z.iso.date().superRefine((date, context) => {
    const errorCode = validateEntryDate(date, today, birthDate);
    if (errorCode) context.addIssue({ code: 'custom', message: errorCode });
  });
}
