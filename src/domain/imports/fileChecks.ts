import { ImportFileError, type FileErrorCode } from './errors';

export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1_000_000;
export const MAX_WORKBOOK_MEGABYTES = 2;
export const MAX_WORKBOOK_BYTE_COUNT = MAX_WORKBOOK_MEGABYTES * 1_000_000;

const SIGNATURE_LENGTH = 64;

interface UnsupportedType {
  code: FileErrorCode;
  namePattern: RegExp;
  /** Matches the first bytes of the file, decoded as Latin-1. */
  signaturePattern: RegExp;
}

const UNSUPPORTED_TYPES: readonly UnsupportedType[] = [
  {
    code: 'photo',
    namePattern: /\.(jpe?g|png|gif|hei[cf]|webp|tiff?|bmp)$/i,
    signaturePattern: /^(\xFF\xD8\xFF|\x89PNG|GIF8|.{4}ftyp(hei|mif|avif)|RIFF.{4}WEBP)/s,
  },
  { code: 'pdf', namePattern: /\.pdf$/i, signaturePattern: /^%PDF/ },
  { code: 'document', namePattern: /\.(docx?|odt|pages|rtf)$/i, signaturePattern: /^\{\\rtf/ },
  {
    code: 'otherWorkbook',
    namePattern: /\.(xlsb?|ods|numbers)$/i,
    signaturePattern: /^\xD0\xCF/,
  },
];

export function isWorkbookName(name: string): boolean {
  return /\.xls[xm]$/i.test(name);
}

/** Throws `ImportFileError` for a file that need not or must not be read into memory. */
export function assertReadableFile({ name, byteCount }: { name: string; byteCount: number }): void {
  const type = UNSUPPORTED_TYPES.find(({ namePattern }) => namePattern.test(name));
  if (type) throw new ImportFileError(type.code);
  if (isWorkbookName(name) && byteCount > MAX_WORKBOOK_BYTE_COUNT) {
    throw new ImportFileError('workbookTooLarge');
  }
  if (byteCount > MAX_FILE_BYTE_COUNT) throw new ImportFileError('tooLarge');
}

/** False when `text` is the result of decoding a binary file, a PDF or an RTF document as UTF-8. */
export function isPlainText(text: string): boolean {
  return !/^(%PDF|\{\\rtf)|\0/.test(text.slice(0, SIGNATURE_LENGTH));
}

/** Throws `ImportFileError` with the type of a file that is neither text nor a ZIP archive. */
export function assertZipArchive(bytes: Uint8Array): void {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (signature.startsWith('PK')) return;
  const type = UNSUPPORTED_TYPES.find(({ signaturePattern }) => signaturePattern.test(signature));
  throw new ImportFileError(type?.code ?? 'notUtf8');
}

/** A backup or a shared file is a JSON object; every other supported text is CSV. */
export function isSnapshotText(text: string): boolean {
  return /^\s*\{/.test(text);
}
