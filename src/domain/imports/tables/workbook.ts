import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';
import { splitIntoChunks } from '../../arrays';
import { ImportFileError } from '../errors';
import { assertZipArchive, MAX_WORKBOOK_BYTE_COUNT } from '../fileChecks';
import type { Table } from './table';

export interface WorkbookSheet {
  name: string;
  rowCount: number;
  table: Table;
}

/** A workbook's XML is about ten times as long as its file. This bounds one that compresses better. */
const MAX_XML_BYTE_COUNT = 12 * MAX_WORKBOOK_BYTE_COUNT;
const BATCH_ROW_COUNT = 500;

function extractXmlEntries(bytes: Uint8Array): Unzipped {
  let byteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += originalSize;
      if (byteCount > MAX_XML_BYTE_COUNT) throw new ImportFileError('workbookTooLarge');
      return true;
    },
  });
  if ('word/document.xml' in entries) throw new ImportFileError('document');
  if (!('xl/workbook.xml' in entries)) throw new ImportFileError('archive');
  return entries;
}

/** The library returns a date cell as a UTC instant. */
function formatCell(cell: Row[number]): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');
}

function createSheetTable(data: readonly Row[]): Table {
  const rows = data.map((cells, index) => ({
    rowNumber: index + 1,
    cells: cells.map(formatCell),
    isMalformed: false,
    isMultiline: false,
  }));
  const batches = splitIntoChunks(rows, BATCH_ROW_COUNT).map((batchRows, index) => ({
    rows: batchRows,
    startFraction: (index * BATCH_ROW_COUNT) / rows.length,
  }));
  return { delimiter: null, tail: '', generateBatches: () => batches };
}

/** Returns the non-empty sheets of an .xlsx file. Rejects with `ImportFileError` for other bytes. */
export async function readWorkbook(bytes: Uint8Array): Promise<WorkbookSheet[]> {
  assertZipArchive(bytes);
  try {
    // The library inflates a large entry in a Worker, which Hermes lacks, so it gets stored entries.
    const sheets = await readXlsxFile(zipSync(extractXmlEntries(bytes), { level: 0 }));
    return sheets
      .filter(({ data }) => data.length > 0)
      .map(({ sheet, data }) => ({
        name: sheet,
        rowCount: data.length,
        table: createSheetTable(data),
      }));
  } catch (error) {
    throw error instanceof ImportFileError ? error : new ImportFileError('damagedWorkbook');
  }
}
