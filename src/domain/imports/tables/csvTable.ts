import { parse } from 'papaparse';
import type { RowBatch, Table, TableRow } from './table';

/** Papa Parse guesses from cell counts, which title rows and report sections make uneven. */
const DELIMITERS = [',', ';', '\t', '|'];

/** A malformed row wastes the rest of its batch, so batches restart at this length and double. */
const MIN_BATCH_LENGTH = 128;
/** Batches grow beyond this length only to complete a row. */
const USUAL_BATCH_LENGTH = 8_192;
/** Twice the longest cell that a spreadsheet holds. A longer quoted cell counts as unclosed. */
const MAX_BATCH_LENGTH = 65_536;

/** LF also ends a CRLF line: Papa Parse drops CR after a quote, and other cells are trimmed. */
const NEWLINE = '\n';

const BYTE_ORDER_MARK = '\uFEFF';

const PLAIN_QUOTED_CELLS_PATTERN = /^(?:"[^",\r\n]*"(?:,|\r?\n))*$/;
const SCOUTBOOK_RECORD_PATTERN = /^"(\d{4,})?"[,;\t]/;
const NEXT_SCOUTBOOK_RECORD_PATTERN = /\n(?:"\d{4,}"|""|\d{6,})[,;\t]/;

/** Converts a file whose lines end in CR alone. Any other text is returned without a copy. */
function normalizeLineEndings(text: string): string {
  return /\r\n?|\n/.exec(text)?.[0] === '\r' ? text.replace(/\r\n?/g, NEWLINE) : text;
}

/** Returns the whole lines of `text` that cover `minLength` characters from `offset`. */
function sliceLines(text: string, offset: number, minLength: number): string {
  return text.slice(offset, text.indexOf(NEWLINE, offset + minLength) + 1 || text.length);
}

/** A truncated Scoutbook record can span lines: it ends where a member id starts a line. */
function sliceMalformedRow(text: string): string {
  const terminator = SCOUTBOOK_RECORD_PATTERN.test(text) ? NEXT_SCOUTBOOK_RECORD_PATTERN : /\n/;
  const length = text.search(terminator);
  return length < 0 ? text : text.slice(0, length);
}

/** Scoutbook quotes every cell, and Papa Parse uses its fast mode only for text without quotes. */
function removeRedundantQuotes(text: string, delimiter: string): string {
  return delimiter === ',' && PLAIN_QUOTED_CELLS_PATTERN.test(text)
    ? text.replaceAll('\r', '').replaceAll('"', '')
    : text;
}

/** Parses the rows before the first quoting error. */
function parseValidRows(text: string, delimiter: string, firstRowNumber: number) {
  const {
    data,
    errors: [error],
  } = parse<string[]>(removeRedundantQuotes(text, delimiter), { delimiter, newline: NEWLINE });
  const lines = text.split(NEWLINE);
  const hasRowPerLine = !error && data.length === lines.length;
  const rowCount = error?.row ?? data.length - Number(text.endsWith(NEWLINE));
  let parsedLineCount = 0;
  const rows = data.slice(0, rowCount).map((cells, index): TableRow => {
    const lineCount = hasRowPerLine ? 1 : cells.join('').split(NEWLINE).length;
    parsedLineCount += lineCount;
    return {
      rowNumber: firstRowNumber + index,
      cells,
      isMalformed: false,
      isMultiline: lineCount > 1,
    };
  });
  return {
    rows,
    parsedLength: text.length - lines.slice(parsedLineCount).join(NEWLINE).length,
    hasStrayQuote: error?.code === 'InvalidQuotes',
  };
}

/** A malformed row forms a batch of its own, so an unclosed quote never consumes the rows after it. */
function* generateCsvBatches(text: string, delimiter: string): Generator<RowBatch> {
  let rowNumber = 1;
  let batchLength = MIN_BATCH_LENGTH;
  for (let offset = 0; offset < text.length;) {
    // Concatenated files have a byte order mark before each header.
    while (text[offset] === BYTE_ORDER_MARK) offset += 1;
    const startFraction = offset / text.length;
    const batchText = sliceLines(text, offset, batchLength);
    const isLongestBatch =
      batchLength === MAX_BATCH_LENGTH || offset + batchText.length === text.length;
    const { rows, parsedLength, hasStrayQuote } = parseValidRows(batchText, delimiter, rowNumber);
    offset += parsedLength;

    if (rows.length === 0) {
      const rowText = sliceMalformedRow(batchText);
      // A longer batch may hold the closing quote, or the end of the malformed row.
      if (!isLongestBatch && (!hasStrayQuote || rowText === batchText)) {
        batchLength *= 2;
        continue;
      }
      const [cells = []] = parse<string[]>(rowText, { delimiter, newline: NEWLINE }).data;
      rows.push({ rowNumber, cells, isMalformed: true, isMultiline: rowText.includes(NEWLINE) });
      offset += Math.min(rowText.length + NEWLINE.length, batchText.length);
    }
    batchLength =
      parsedLength < batchText.length
        ? MIN_BATCH_LENGTH
        : Math.min(batchLength * 2, USUAL_BATCH_LENGTH);
    rowNumber += rows.length;
    yield { rows, startFraction };
  }
}

/** Returns `fileText` as one table for each supported delimiter, the most common first. */
export function createCsvTables(fileText: string): Table[] {
  const text = normalizeLineEndings(fileText);
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    tail: text.slice(-MAX_BATCH_LENGTH),
    generateBatches: () => generateCsvBatches(text, delimiter),
  }));
}
