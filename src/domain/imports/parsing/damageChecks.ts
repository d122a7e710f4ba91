import type { Layout } from '../columns/layout';
import { ImportFileError, Rejection } from '../errors';
import type { TableRow } from '../tables/table';
import type { RowContext } from './RowContext';

/** A member id at the start of a line in a cell: the record that followed a truncated one. */
const EMBEDDED_RECORD_PATTERN = /\n"?\d{6,}("|,|$)/;

/** Returns a line inside a cell that has at least half the delimiters of a whole row. */
function findEmbeddedLine({ cells }: TableRow, delimiter: string): string | undefined {
  return cells
    .flatMap((cell) => cell.trim().split('\n').slice(1))
    .find((line) => line.split(delimiter).length > cells.length / 2);
}

/** Two stray quotes make valid CSV in which one cell holds the rows between them. */
export function checkMultilineRow(row: TableRow, { table }: Layout, context: RowContext): void {
  const { itemType, memberId } = context.indexes;
  if (itemType !== undefined && memberId === 0) {
    if (!row.cells.some((cell) => EMBEDDED_RECORD_PATTERN.test(cell))) return;
    throw new ImportFileError('embeddedRecord', String(row.rowNumber));
  }
  const line = table.delimiter && !row.isMalformed && findEmbeddedLine(row, table.delimiter);
  if (line) context.reportSkip(row, new Rejection('embeddedRows', line));
}

/** Detects a download that stops in mid-row. A typed sheet may have short rows; a program writes none. */
export function createTruncationCheck({ table, isRosterReport, isExport }: Layout) {
  const [lastLine = '', previousLine = ''] = table.tail.split('\n').reverse();
  const isQuoted = lastLine.startsWith('"') && /",?\r?$/.test(previousLine);
  // A report ends each row with a delimiter; another export ends it with a quoted cell.
  const lacksLastCell =
    isQuoted && !isRosterReport && lastLine.endsWith('",') && /"\r?$/.test(previousLine);
  let minCellCount = Infinity;
  let isLastRowPartial = false;
  let lastRowNumber = 0;

  return {
    /** Call with the header row and each row below it. */
    addRow({ cells, isMalformed, rowNumber }: TableRow): void {
      lastRowNumber = rowNumber;
      isLastRowPartial = isMalformed;
      if (isMalformed || cells.length >= minCellCount) return;
      isLastRowPartial = minCellCount < Infinity && /\w/.test(cells.join(''));
      if (cells.length > 1) minCellCount = cells.length;
    },

    assertComplete(): void {
      if ((isExport || isQuoted) && lastLine !== '' && (isLastRowPartial || lacksLastCell)) {
        throw new ImportFileError('truncated', String(lastRowNumber));
      }
    },
  };
}
