import { normalizeText } from '../../text';
import { ImportFileError } from '../errors';
import type { ImportFormat } from '../types';
import { findColumnIndexes, getColumnHeading, type Column, type ColumnIndexes } from './columns';
import { parseCsvBatch, type CsvRow } from './csvRows';

export interface FileLayout {
  format: ImportFormat;
  delimiter: string;
  headerRowNumber: number;
  columns: ColumnIndexes;
}

interface FormatSignature {
  format: ImportFormat;
  /** A header row with any of these columns has this format. */
  identifyingColumns: readonly Column[];
  requiredColumns: readonly Column[];
}

/** In order of precedence: every format has name columns. */
const FORMAT_SIGNATURES: readonly FormatSignature[] = [
  {
    format: 'advancement',
    identifyingColumns: ['advancementType', 'completedDate'],
    requiredColumns: ['firstName', 'advancementType', 'advancement', 'completedDate'],
  },
  {
    format: 'completionCsv',
    identifyingColumns: ['itemType', 'itemId'],
    requiredColumns: ['firstName', 'itemType', 'itemId', 'date'],
  },
  {
    format: 'typedRoster',
    identifyingColumns: ['firstName', 'lastName', 'birthDate', 'patrol', 'memberId'],
    requiredColumns: ['firstName'],
  },
];

/** Papa Parse guesses from cell counts, which title rows and report sections make uneven. */
const DELIMITERS = [',', ';', '\t', '|'];

/** A malformed title row ends a batch, so the header is not always in the first one. */
const MAX_LEADING_BATCH_COUNT = 4;

const ZIP_SIGNATURE = 'PK\u0003\u0004';

const YOUTH_SECTION_TITLE = 'youth members';
const SECTION_TITLES = ['adult members', YOUTH_SECTION_TITLE, 'den chief members'];

/** Returns the normalized title when `cells` starts a section of a Roster Report. */
export function findSectionTitle(cells: readonly string[]): string | undefined {
  return cells.map(normalizeText).find((text) => SECTION_TITLES.includes(text));
}

/** Finds the header row near the start of `text`. Throws `ImportFileError` when there is none. */
export function detectLayout(text: string): FileLayout {
  let missingColumn: Column | undefined;
  for (const delimiter of DELIMITERS) {
    for (const header of generateHeaderCandidates(generateLeadingRows(text, delimiter))) {
      if (!header.missingColumn) return { ...header.layout, delimiter };
      missingColumn ??= header.missingColumn;
    }
  }
  if (missingColumn) throw new ImportFileError('missingColumn', getColumnHeading(missingColumn));
  if (text.startsWith(ZIP_SIGNATURE)) throw new ImportFileError('workbook');
  if (text.includes('\0')) throw new ImportFileError('notUtf8');
  throw new ImportFileError(/\S/.test(text) ? 'unknownFormat' : 'empty');
}

function* generateLeadingRows(text: string, delimiter: string) {
  let offset = 0;
  for (let index = 0; index < MAX_LEADING_BATCH_COUNT && offset < text.length; index += 1) {
    const { rows, endOffset } = parseCsvBatch(text, offset, delimiter);
    yield* rows;
    offset = endOffset;
  }
}

/** Yields each row that has a known heading, except in a report's adult and den chief sections. */
function* generateHeaderCandidates(rows: Iterable<CsvRow>) {
  let rowNumber = 0;
  let sectionTitle: string | undefined;
  for (const { cells } of rows) {
    rowNumber += 1;
    sectionTitle = findSectionTitle(cells) ?? sectionTitle;
    if (sectionTitle && sectionTitle !== YOUTH_SECTION_TITLE) continue;
    const columns = findColumnIndexes(cells);
    const signature = FORMAT_SIGNATURES.find(({ identifyingColumns }) =>
      identifyingColumns.some((column) => column in columns),
    );
    if (!signature) continue;
    const format = sectionTitle ? 'rosterReport' : signature.format;
    yield {
      layout: { format, columns, headerRowNumber: rowNumber },
      missingColumn: signature.requiredColumns.find((column) => !(column in columns)),
    };
  }
}
