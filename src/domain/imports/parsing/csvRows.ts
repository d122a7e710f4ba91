import { parse } from 'papaparse';

export interface CsvRow {
  cells: readonly string[];
  /** The row has an unbalanced quote, so its later cells are missing or wrong. */
  isMalformed: boolean;
}

export interface CsvBatch {
  rows: CsvRow[];
  /** The offset in the text at which the next batch starts. */
  endOffset: number;
}

/** Twice the longest cell that a spreadsheet holds. A longer row is reported as malformed. */
const BATCH_LENGTH = 65_536;

/** LF also ends a CRLF line: Papa Parse drops CR after a quote, and other cells are trimmed. */
const NEWLINE = '\n';

const BYTE_ORDER_MARK = '\uFEFF';

const SCOUTBOOK_RECORD_PATTERN = /^"(\d{4,})?"[,;\t]/;
const NEXT_SCOUTBOOK_RECORD_PATTERN = /\n(?:"\d{4,}"|""|\d{6,})[,;\t]/;

/** Converts a file whose lines end in CR alone. Any other text is returned without a copy. */
export function normalizeLineEndings(text: string): string {
  return /\r\n?|\n/.exec(text)?.[0] === '\r' ? text.replace(/\r\n?/g, NEWLINE) : text;
}

/**
 * Parses at least one row of `text` from `offset`. A batch ends before a malformed row, which
 * then forms a batch of its own, so an unclosed quote never consumes the rows after it.
 */
export function parseCsvBatch(text: string, offset: number, delimiter: string): CsvBatch {
  // Papa Parse would drop the mark without counting it in `meta.cursor`.
  const startOffset = text[offset] === BYTE_ORDER_MARK ? offset + 1 : offset;
  const batchText = text.slice(startOffset, startOffset + BATCH_LENGTH);
  const isLastBatch = startOffset + BATCH_LENGTH >= text.length;
  const rows: CsvRow[] = [];
  let parsedLength = 0;

  parse<string[]>(batchText, {
    delimiter,
    newline: NEWLINE,
    step({ data, errors, meta }, parser) {
      const isPartial = !isLastBatch && meta.cursor === batchText.length;
      if (isPartial || errors.length > 0) {
        parser.abort();
        return;
      }
      rows.push({ cells: data, isMalformed: false });
      parsedLength = meta.cursor;
    },
  });
  if (rows.length > 0) return { rows, endOffset: startOffset + parsedLength };

  const rowText = sliceMalformedRow(batchText);
  const [cells = []] = parse<string[]>(rowText, { delimiter, newline: NEWLINE }).data;
  return {
    rows: [{ cells, isMalformed: true }],
    endOffset: startOffset + rowText.length + NEWLINE.length,
  };
}

/** A truncated Scoutbook record can span lines: it ends where a member id starts a line. */
function sliceMalformedRow(text: string): string {
  const terminator = SCOUTBOOK_RECORD_PATTERN.test(text) ? NEXT_SCOUTBOOK_RECORD_PATTERN : NEWLINE;
  return text.split(terminator, 1)[0] ?? text;
}
