import { z } from 'zod';

/** Form schemas report these codes as issue messages; the UI translates them. */
export const FIELD_ERROR_CODES = [
  'required',
  'tooLong',
  'futureDate',
  'beforeBirthDate',
  'duplicateMemberId',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export function createRequiredTextSchema(maxLength: number) {
  return z.string().trim().min(1, 'required').max(maxLength, 'tooLong');
}

/** Blank text becomes null. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, 'tooLong')
    .transform((text) => text || null);
}
