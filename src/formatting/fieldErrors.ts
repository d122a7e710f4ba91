import { FIELD_ERROR_CODES } from '@/domain/formFields';
import { t } from '@/i18n';

/** Translates a `FieldErrorCode`. Returns undefined when `message` is absent. */
export function formatFieldError(message: string | null | undefined): string | undefined {
  if (!message) return undefined;
  const code = FIELD_ERROR_CODES.find((candidate) => candidate === message);
  return t(`common.fieldErrors.${code ?? 'invalid'}`);
}
