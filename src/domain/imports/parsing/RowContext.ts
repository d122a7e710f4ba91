import type { CalendarDate } from '../../dates';
import { MAX_NAME_LENGTH } from '../../records/fieldSchemas';
import { getFullName, type ScoutName } from '../../scouts/names';
import { isColumnRead, ITEM_GROUP_ROLES, type Column, type FieldRole } from '../columns/roles';
import { Rejection, type SkipReason } from '../errors';
import type { TableRow } from '../tables/table';
import type { ImportedScout, SkippedRow } from '../types';
import { DEFAULT_BLOCK } from './blockTitles';
import { normalizeCell, type CellParser } from './cells';

export type ColumnIndexes = Partial<Record<FieldRole, number>>;

/** Adds what `row` says to the entries of `scout`. */
export type EntryReader = (row: TableRow, scout: ImportedScout) => void;

/** Returns an empty string when the table lacks the column or the row is short. */
export function getCell(row: TableRow, index: number | undefined): string {
  return index === undefined ? '' : (row.cells[index] ?? '');
}

/** Gives the readers of one table its columns, and records what they skip. */
export class RowContext {
  /** The columns that are read. */
  readonly columns: readonly Column[];
  /** The index of the first column of each role. */
  readonly indexes: ColumnIndexes = {};
  /** True for a roster, and false for a table with a row for each item, activity or term. */
  readonly hasRowPerScout: boolean;
  readonly skippedRows: SkippedRow[] = [];
  untrackedRowCount = 0;
  /** What the last title row says about the current row. */
  block = DEFAULT_BLOCK;

  constructor(
    readonly allColumns: readonly Column[],
    readonly today: CalendarDate,
    readonly parseDate: CellParser<CalendarDate>,
  ) {
    this.columns = allColumns.filter((column) => isColumnRead(column, allColumns));
    for (const { role, index } of this.columns) {
      if (typeof role === 'string') this.indexes[role] ??= index;
    }
    this.hasRowPerScout = this.listIndexes('item', 'date', 'position').length === 0;
  }

  listIndexes(...roles: FieldRole[]): number[] {
    return this.columns
      .filter((column) => roles.some((role) => role === column.role))
      .map(({ index }) => index);
  }

  findColumn(index: number | undefined): Column | undefined {
    return this.columns.find((column) => column.index === index);
  }

  /** Returns `indexes` for each item column. A role with a single column is shared by all. */
  listItemGroups(): ColumnIndexes[] {
    const furtherGroups = this.listIndexes('item')
      .slice(1)
      .map(() => ({ ...this.indexes }));
    for (const role of ITEM_GROUP_ROLES) {
      const furtherIndexes = this.listIndexes(role).slice(1);
      if (furtherIndexes.length === 0) continue;
      furtherGroups.forEach((group, groupIndex) => (group[role] = furtherIndexes[groupIndex]));
    }
    return [this.indexes, ...furtherGroups];
  }

  /** Reports the cell at `columnIndex`, or else the whole row. Returns null, the value of a skipped cell. */
  reportSkip({ rowNumber }: TableRow, { reason, value }: Rejection, columnIndex?: number): null {
    const text = value && normalizeCell(value.slice(0, MAX_NAME_LENGTH));
    this.skippedRows.push({ rowNumber, reason, value: text, columnIndex });
    return null;
  }

  /** Names the scout of the skips reported since `skippedRows` had `startIndex` entries. */
  attributeSkips(startIndex: number, name: ScoutName): void {
    for (const skippedRow of this.skippedRows.slice(startIndex))
      skippedRow.scoutName = getFullName(name);
  }

  /** An invalid cell is reported and read as blank, so it never costs its row. */
  readOptional<Value>(row: TableRow, index: number | undefined, parse: CellParser<Value>) {
    const cell = index === undefined ? undefined : row.cells[index];
    if (!cell) return null;
    const value = parse(cell);
    return value instanceof Rejection ? this.reportSkip(row, value, index) : value;
  }

  /** Reports the row, and returns null, when the cell is blank or invalid. */
  readRequired<Value>(
    row: TableRow,
    index: number | undefined,
    parse: CellParser<Value>,
    blankReason: SkipReason,
  ) {
    const value = parse(getCell(row, index)) ?? new Rejection(blankReason);
    return value instanceof Rejection ? this.reportSkip(row, value) : value;
  }
}
