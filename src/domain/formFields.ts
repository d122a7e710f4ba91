import { z } from 'zod';
import { validateEntryDate, type CalendarDate } from './dates';

/** Form schemas report these codes as issue messages; the UI translates them. */
export const FIELD_ERROR_CODES = [
  'required',
  'tooLong',
  'futureDate',
  'beforeBirthDate',
  'afterCompletionDate',
  'duplicateMemberId',
  'selectionRequired',
  'endBeforeStart',
  'invalidNightCount',
  'invalidServiceHours',
  'excessiveServiceHours',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export function createRequiredTextSchema(maxLength: number) {
  return z.string().trim().min(1, 'required').max(maxLength, 'tooLong');
}

/** Blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
  normalizeValue = (text: string) => text,
) {
  return z
    .string()
    .trim()
    .max(maxLength, 'tooLong')
    .transform((text) => normalizeValue(text) || null);
}

export function createEntryDateSchema(today: CalendarDate, birthDate: CalendarDate | null) {
  return z.iso.date().superRefine((date, context) => {
    const errorCode = validateEntryDate(date, today, birthDate);
    if (errorCode) context.addIssue({ code: 'custom', message: errorCode });
  });
}
