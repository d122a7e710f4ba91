import { FIELD_ERROR_CODES, LENGTH_ERROR_PREFIX } from '@/domain/formFields';
import { t } from '@/i18n';

/** Translates a `FieldErrorCode` or a length error. Returns undefined when `message` is absent. */
export function formatFieldError(message: string | null | undefined): string | undefined {
  if (!message) return undefined;
  if (message.startsWith(LENGTH_ERROR_PREFIX)) {
    const maxLength = Number(message.slice(LENGTH_ERROR_PREFIX.length));
    return t('common.fieldErrors.tooLong', { maxLength });
  }
  const code = FIELD_ERROR_CODES.find((candidate) => candidate === message);
  return t(`common.fieldErrors.${code ?? 'invalid'}`);
}
