import { z } from 'zod';
import { FIELD_SCHEMAS, MAX_NAME_LENGTH } from '../../records/fieldSchemas';
import { normalizeMemberId, removePatrolSuffix } from '../../scouts/profileFields';
import { ImportFileError, Rejection } from '../errors';
import { isDateText } from './dateFormats';

/** Returns null for a cell without a value. */
export type CellParser<Value> = (cell: string) => Value | null | Rejection;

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
      .replace(/[^!-~\u00A1-\uFFFF]|\s/g, ' ')
      .replace(/ +/g, ' ')
      .trim()
  );
}

/** Unlike `parseText`, this keeps placeholder words: Null is a family name. */
export function parseName(cell: string, maxLength = MAX_NAME_LENGTH): string | null | Rejection {
  const text = normalizeCell(cell);
  if (ENCODING_ERROR_PATTERN.test(text)) throw new ImportFileError('notUtf8');
  return text.length > maxLength ? new Rejection('tooLong', text) : text || null;
}

export function parseText(cell: string, maxLength?: number): string | null | Rejection {
  const text = parseName(cell, maxLength);
  return typeof text === 'string' && isPlaceholder(text) ? null : text;
}

/** Returns a parser that passes the text of each non-blank cell to `parse`. */
export function createTextParser<Value>(
  parse: CellParser<Value>,
  maxLength?: number,
): CellParser<Value> {
  return (cell) => {
    const text = parseText(cell, maxLength);
    return typeof text === 'string' ? parse(text) : text;
  };
}

export const parsePatrol = createTextParser((text) =>
  /^(unassigned|no patrol)$/i.test(text) ? null : removePatrolSuffix(text),
);

export const parseMemberId = createTextParser((cellText) => {
  const text = cellText.normalize('NFKC');
  // Text such as "pending" or "0" would make different scouts one.
  if (!/[1-9]/.test(text)) return null;

  const [, decimals = '', exponent] = /^\d(?:[.,](\d+))?e\+?(\d+)$/i.exec(text) ?? [];
  if (decimals.length < Number(exponent)) return new Rejection('roundedMemberId', cellText);
  const memberId = exponent ? String(Number(text.replace(',', '.'))) : normalizeMemberId(text);
  const isValid = /^[\w-]+$/.test(memberId) && memberId.length <= MAX_NAME_LENGTH;
  return isValid ? memberId : new Rejection('invalidMemberId', cellText);
});

const emailSchema = z.email();

export const parseEmails = createTextParser((text) => {
  const emails = text.split(/[ ,;<>]/).filter((word) => word.includes('@'));
  const isValid =
    emails.length > 0 && emails.every((email) => emailSchema.safeParse(email).success);
  return isValid ? emails.map((email) => email.toLowerCase()) : new Rejection('invalidEmail', text);
}, 3 * MAX_NAME_LENGTH);

/** Parses "2.5", "2,5", "2 1/2" or "2:30". Returns NaN for other text. */
function parseQuantity(text: string): number {
  const [, hours, minutes] = /^(\d+):([0-5]\d)(?::00)?$/.exec(text) ?? [];
  if (hours) return Number(hours) + Number(minutes) / 60;
  const [, whole, numerator, denominator] = /^(\d+) ([1-3])\/([2-4])$/.exec(text) ?? [];
  if (whole) return Number(whole) + Number(numerator) / Number(denominator);
  return /^\d*[.,]?\d+$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function createAmountParser(schema: z.ZodType<number>): CellParser<number> {
  return createTextParser((text) => {
    const quantity = parseQuantity(text.replace(/ ?(nights?|hours?|hrs?|h)$/i, ''));
    const amount = Math.round(quantity * 100) / 100;
    return schema.safeParse(amount).data ?? new Rejection('invalidAmount', text);
  });
}

export const parseNightCount = createAmountParser(FIELD_SCHEMAS.nightCount);
export const parseServiceHours = createAmountParser(FIELD_SCHEMAS.serviceHours);

export function parseYear(cell: string): number | null {
  return (
    Number(/\b(19|20)\d\d\b/.exec(cell.normalize('NFKC').replace(/^(\d)[ ,.]/, '$1'))?.[0]) || null
  );
}

/** The date on which a row was approved or awarded also sets the flag. */
export function parseFlag(cell: string): boolean {
  const text = normalizeCell(cell).normalize('NFKC');
  return (
    /^(true|t|yes|y|x|[✓✔]|approved|awarded)\.?$/i.test(text) ||
    Number(text) === 1 ||
    isDateText(text)
  );
}

/** Caches `parse` by cell text: a large file repeats few distinct values. */
export function memoizeByText<Value>(parse: (text: string) => Value): (text: string) => Value {
  const cache = new Map<string, Value>();
  return (text) => {
    let value = cache.get(text);
    if (value === undefined) {
      value = parse(text);
      cache.set(text, value);
    }
    return value;
  };
}
