export interface TableRow {
  /** As a spreadsheet numbers it: the first row is 1, and a line break in a cell does not count. */
  rowNumber: number;
  cells: readonly string[];
  /** The row has an unbalanced quote, so its later cells are missing or wrong. */
  isMalformed: boolean;
  /** The row spans several lines of a CSV file, so stray quotes may have joined several rows. */
  isMultiline: boolean;
}

export interface RowBatch {
  rows: readonly TableRow[];
  /** The share of the table that precedes `rows`, from 0 to 1. */
  startFraction: number;
}

/** A CSV file or a sheet of a workbook. */
export interface Table {
  /** Null for a sheet. */
  delimiter: string | null;
  /** The end of the text, which shows whether it was cut off. Empty for a sheet. */
  tail: string;
  /** Each call starts at the first row. The rows of a large file are never all in memory. */
  generateBatches: () => Iterable<RowBatch>;
}
