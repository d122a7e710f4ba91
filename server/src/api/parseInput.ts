import type { z } from 'zod';
import { ApiError } from './ApiError.js';

/** Throws a 400 `ApiError` that names each invalid field, prefixed with `path`. */
export function parseInput<T>(schema: z.ZodType<T>, value: unknown, path: (string | number)[]): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createValidationError(result.error, path);
}

export function createValidationError(error: z.ZodError, path: (string | number)[]): ApiError {
  const problems = error.issues.map(
    (issue) => `${[...path, ...issue.path].join('.')}: ${issue.message}`,
  );
  return new ApiError('invalid_request', problems.join('; '));
}
