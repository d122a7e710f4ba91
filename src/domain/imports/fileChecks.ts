import { ImportFileError } from './errors';

export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1_000_000;

const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;

/** Throws `ImportFileError` for a file that must not be read into memory as text. */
export function assertReadableFile({ name, byteCount }: { name: string; byteCount: number }): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) throw new ImportFileError('tooLarge');
  if (WORKBOOK_NAME_PATTERN.test(name)) throw new ImportFileError('workbook');
}

/** A backup or a shared file is a JSON object; every other supported file is CSV. */
export function isSnapshotText(text: string): boolean {
  return /^\s*\{/.test(text);
}
