import type { CalendarDate } from '../dates';
import { MAX_NAME_LENGTH } from '../records/fieldSchemas';
import { ImportFileError, ImportRowError } from './errors';
import { createAdvancementReader } from './parsing/advancementReader';
import { normalizeCell } from './parsing/cells';
import { createCompletionCsvReader } from './parsing/completionCsvReader';
import { normalizeLineEndings, parseCsvBatch } from './parsing/csvRows';
import { createDateReader } from './parsing/dateReader';
import { detectLayout } from './parsing/layout';
import { createRosterReportReader, createTypedRosterReader } from './parsing/rosterReader';
import { createScoutCollector } from './parsing/scoutCollector';
import type { ImportFile, ProgressCallback, SkippedRow } from './types';

const READER_FACTORY_BY_FORMAT = {
  advancement: createAdvancementReader,
  rosterReport: createRosterReportReader,
  typedRoster: createTypedRosterReader,
  completionCsv: createCompletionCsvReader,
};

/** Recognizes a CSV file by its content and reads it. Rejects with `ImportFileError`. */
export async function parseImportFile(
  fileText: string,
  today: CalendarDate,
  onProgress?: ProgressCallback,
): Promise<ImportFile> {
  const text = normalizeLineEndings(fileText);
  const { format, delimiter, headerRowNumber, columns } = detectLayout(text);
  const dateReader = createDateReader(today);
  const { registerScout, resolveScouts } = createScoutCollector();
  const readRow = READER_FACTORY_BY_FORMAT[format]({ columns, dateReader, registerScout });

  const invalidRows: SkippedRow[] = [];
  let rowNumber = 0;
  let offset = 0;
  while (offset < text.length) {
    await onProgress?.(offset / text.length);
    const { rows, endOffset } = parseCsvBatch(text, offset, delimiter);
    for (const row of rows) {
      rowNumber += 1;
      try {
        if (rowNumber > headerRowNumber) readRow(row, rowNumber);
      } catch (error) {
        if (!(error instanceof ImportRowError)) throw error;
        const value = normalizeCell(error.value).slice(0, MAX_NAME_LENGTH);
        invalidRows.push({ rowNumber, reason: error.reason, value });
      }
    }
    offset = endOffset;
  }

  dateReader.assertMonthFirst();
  const { scouts, skippedRows } = resolveScouts();
  if (scouts.length === 0 && invalidRows.length === 0) throw new ImportFileError('empty');
  return { format, scouts, skippedRows: [...invalidRows, ...skippedRows] };
}
