import { MAX_NAME_LENGTH } from '../../records/fieldSchemas';
import { normalizeMemberId } from '../../scouts/profileFields';
import { ImportFileError, ImportRowError } from '../errors';

/** U+FFFD, or UTF-8 that a spreadsheet opened as Windows-1252, such as "ZoÃ«". */
const ENCODING_ERROR_PATTERN = /\uFFFD|Ã[\u00A1-\u00BF]|â€/;

/** What people and spreadsheets write for "no value". Scoutbook writes "/  /" for no date. */
const PLACEHOLDER_PATTERN = /^([\s/_?–—-]*|#?n\/a|none|null|tbd|unknown|#[a-z/0]+[!?])$/i;

export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

/** Composes accents, and removes invisible characters and redundant whitespace. */
export function normalizeCell(cell: string): string {
  return (
    cell
      // A space before the opening quote makes a CSV parser keep the quotes.
      .replace(/^ +"(.*)"\s*$/, '$1')
      .normalize('NFC')
      .replace(/[\u00AD\u200B\u200E\u200F\u2060]/g, '')
      .replace(/(\s|[^ -~\u00A0-\uFFFF])+/g, ' ')
      .trim()
  );
}

/** Reads text that is stored in a scout record. Returns null for a blank cell. */
export function readText(cell: string): string | null {
  const text = normalizeCell(cell);
  if (ENCODING_ERROR_PATTERN.test(text)) throw new ImportFileError('notUtf8');
  if (text.length > MAX_NAME_LENGTH) throw new ImportRowError('tooLong', text);
  return text || null;
}

export function readMemberId(cell: string): string | null {
  const text = readText(cell)?.normalize('NFKC') ?? '';
  // Text such as "pending" or "0" would make different scouts one.
  if (!/[1-9]/.test(text)) return null;

  const [, decimals = '', exponent] = /^\d(?:[.,](\d+))?e\+?(\d+)$/i.exec(text) ?? [];
  if (exponent === undefined) return normalizeMemberId(text);
  if (decimals.length < Number(exponent)) throw new ImportRowError('roundedMemberId', text);
  return String(Number(text.replace(',', '.')));
}

export function readFlag(cell: string): boolean {
  const text = normalizeCell(cell).normalize('NFKC');
  return /^(true|t|yes|y|x|✓|approved|awarded)\.?$/i.test(text) || Number(text) === 1;
}

/** Caches `read` by cell text: a large file repeats few distinct values. Errors are not cached. */
export function memoizeByText<Value>(read: (text: string) => Value): (text: string) => Value {
  const cache = new Map<string, Value>();
  return (text) => {
    let value = cache.get(text);
    if (value === undefined) {
      value = read(text);
      cache.set(text, value);
    }
    return value;
  };
}
