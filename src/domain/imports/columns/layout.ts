import { MAX_NAME_LENGTH } from '../../records/fieldSchemas';
import { ImportFileError } from '../errors';
import { isPlaceholder, normalizeCell } from '../parsing/cells';
import { isDateText, type DateOrder } from '../parsing/dateFormats';
import { isPartialText } from '../parsing/statuses';
import type { Table, TableRow } from '../tables/table';
import type { FileOrigin } from '../types';
import { detectColumns } from './detectColumns';
import { findHeadingRole, findRequirementNumber } from './headings';
import { isColumnRead, isNameRole, type Column } from './roles';

/** How a table is read. The user can change `columns` and `dateOrder`. */
export interface Layout {
  table: Table;
  /** 0 when the table has no header row. */
  headerRowNumber: number;
  /** The header belongs to the youth section of a Scoutbook Roster Report. */
  isRosterReport: boolean;
  /** The headings are those of a program, which writes no short rows. */
  isExport: boolean;
  /** A scout is named only in the first of their rows, as with merged cells. */
  hasGroupedRows: boolean;
  /** Omits an untitled row counter, and the columns without a role that are known to be empty. */
  columns: readonly Column[];
  /** Null when the layout fits both an older Scoutbook export and a camp's file. */
  origin: FileOrigin | null;
  /** Null infers the order from the dates. */
  dateOrder: DateOrder | null;
}

/** The header and the example values are among this many leading rows. */
const SAMPLE_ROW_COUNT = 400;
const SAMPLE_VALUE_COUNT = 50;
const MAX_HEADER_SCORE = 4;

const SECTION_TITLE_PATTERN = /^\s*(adult|youth|den chief) members\s*$/i;
const PARENT_GROUP_PATTERN = /^((parent|guardian|mother|father)s?\W*)+(\d|info\w*)?$/i;

/** Returns the title when `cells` starts a section of a Roster Report. */
export function findSectionTitle(cells: readonly string[]): string | undefined {
  return cells.find((cell) => SECTION_TITLE_PATTERN.test(cell));
}

export function hasNameColumn({ columns }: Layout): boolean {
  return columns.some(({ role }) => isNameRole(role));
}

export function listUnreadColumns({ columns }: Layout): Column[] {
  return columns.filter((column) => !isColumnRead(column, columns));
}

const toSampleText = (cell = '') => normalizeCell(cell.slice(0, 2 * MAX_NAME_LENGTH));
const countFilledCells = ({ cells }: TableRow) => cells.filter((cell) => cell.trim()).length;

function listLeadingRows(table: Table): TableRow[] {
  const rows: TableRow[] = [];
  for (const batch of table.generateBatches()) {
    if (rows.push(...batch.rows.slice(0, SAMPLE_ROW_COUNT)) >= SAMPLE_ROW_COUNT) break;
  }
  return rows.slice(0, SAMPLE_ROW_COUNT);
}

/** A name heading counts most. A row with a date is data, whatever words it has. */
function scoreHeader(cells: readonly string[]): number {
  const texts = cells.map(toSampleText);
  const roles = texts.map(findHeadingRole).filter((role) => role !== null);
  const fieldCount = roles.filter((role) => typeof role === 'string').length;
  const isData = texts.some(isDateText) && !texts.some((text) => /name|^first$/i.test(text));
  // After a name, and without another field, "Scout" is that scout's rank.
  const hasOnlyRank =
    fieldCount === 1 &&
    texts
      .filter((text) => /\w\w\w/.test(text))
      .slice(1)
      .some((text) => /^scout$/i.test(text));
  if (fieldCount === 0 || isData || hasOnlyRank) return 0;
  return Math.min(roles.length, 2) + (roles.some(isNameRole) ? 2 : 0);
}

function isChartHeader(cells: readonly string[]): boolean {
  return /\bname\s*$/i.test(cells[0] ?? '') && cells.some(findRequirementNumber);
}

/** Returns the first row with the best score, outside a report's adult and den chief sections. */
function findHeader(table: Table) {
  const rows = listLeadingRows(table);
  let header = { table, rows, score: 0, rowNumber: 0, isRosterReport: false };
  let sectionTitle: string | undefined;
  for (const { cells, rowNumber } of rows) {
    sectionTitle = findSectionTitle(cells) ?? sectionTitle;
    const isRosterReport = sectionTitle !== undefined;
    const score = /youth/i.test(sectionTitle ?? 'youth') ? scoreHeader(cells) : 0;
    // Above "Name, 1a, 1b", the cell "Scout" is the rank of those requirements.
    if (isChartHeader(rows[rowNumber]?.cells ?? [])) continue;
    if (score > header.score) header = { table, rows, score, rowNumber, isRosterReport };
    if (score === MAX_HEADER_SCORE) break;
  }
  return header;
}

/** Without a known heading, the first full row is a header when it has words above numbers. */
function guessHeaderRowNumber(rows: readonly TableRow[]): number {
  const maxCellCount = Math.max(...rows.map(countFilledCells));
  const index = rows.findIndex((row) => countFilledCells(row) === maxCellCount);
  const hasDigits = (row?: TableRow) => row?.cells.some((cell) => /\d/.test(cell));
  return !hasDigits(rows[index]) && hasDigits(rows[index + 1]) ? index + 1 : 0;
}

/** Prefers the table with the best header, and then the one whose delimiter gives the most cells. */
function chooseTable(tables: readonly Table[]) {
  const headers = [];
  for (const table of tables) {
    const header = findHeader(table);
    if (header.score === MAX_HEADER_SCORE) return header;
    const cellCount = header.rows.reduce((count, row) => count + countFilledCells(row), 0);
    headers.push({ ...header, cellCount });
  }
  if (!headers[0]?.cellCount) throw new ImportFileError('empty');
  return headers.reduce((best, header) =>
    (header.score - best.score || header.cellCount - best.cellCount) > 0 ? header : best,
  );
}

function isItemHeading(heading: string): boolean {
  const role = findHeadingRole(heading);
  return role !== null && typeof role !== 'string';
}

/**
 * In a header of two rows, a cell of the first qualifies the headings up to the next filled cell:
 * "Parent" above "Name", "Started" above "Camping", or "Tenderfoot" above "1a".
 */
function listHeadings(rows: readonly TableRow[], headerRowNumber: number): string[] {
  const groupRow = rows[headerRowNumber - 2];
  const hasGroups = groupRow !== undefined && countFilledCells(groupRow) > 1;
  let group = '';
  return (rows[headerRowNumber - 1]?.cells ?? []).map((cell, index) => {
    group = toSampleText(groupRow?.cells[index]) || group;
    const heading = toSampleText(cell);
    const isQualified = findRequirementNumber(heading)
      ? isItemHeading(`${group} ${heading}`)
      : hasGroups &&
        (PARENT_GROUP_PATTERN.test(group) || (isPartialText(group) && isItemHeading(heading)));
    return isQualified ? toSampleText(`${group} ${heading}`) : heading;
  });
}

function listSampleValues(rows: readonly TableRow[], index: number): string[] {
  return [...new Set(rows.map(({ cells }) => cells[index]))]
    .slice(0, SAMPLE_VALUE_COUNT)
    .map((cell) => toSampleText(cell))
    .filter((text) => !isPlaceholder(text));
}

/** One row without a name may be a mistake. Several, where no name is repeated, are a layout. */
function hasGroupedRows(rows: readonly TableRow[], columns: readonly Column[]): boolean {
  const nameIndex = columns.findIndex(({ role }) => isNameRole(role));
  const lastNameIndex = columns.findIndex(({ role }) => role === 'lastName');
  const keys = rows
    .filter((row) => countFilledCells(row) > 1)
    .map(({ cells }) => [cells[nameIndex], cells[lastNameIndex]].join(' ').trim());
  const names = keys.filter(Boolean);
  return keys.length - names.length > 1 && new Set(names).size === names.length;
}

const hasHeading = (columns: readonly Column[], pattern: RegExp) =>
  columns.some(({ heading }) => pattern.test(heading));

/** Scoutbook says who approved each row; a camp says which unit each scout is from. */
function detectOrigin(columns: readonly Column[]): FileOrigin | null {
  if (!hasHeading(columns, /^advancement.?type$/i)) return 'spreadsheet';
  const hasApprovals = hasHeading(columns, /^leader.?approved.?by$/i);
  if (hasApprovals === hasHeading(columns, /^unit/i)) return null;
  return hasApprovals ? 'scoutbook' : 'camp';
}

/** Chooses among `tables`, which are readings of one file. Throws `ImportFileError` when it is empty. */
export function detectLayout(tables: readonly Table[]): Layout {
  const { table, rows, rowNumber, isRosterReport } = chooseTable(tables);
  const headerRowNumber = rowNumber || guessHeaderRowNumber(rows);
  const headings = listHeadings(rows, headerRowNumber);
  const laterRows = rows.slice(headerRowNumber).filter((row) => !row.isMalformed);
  const endIndex = isRosterReport ? laterRows.findIndex((row) => findSectionTitle(row.cells)) : -1;
  const dataRows = endIndex < 0 ? laterRows : laterRows.slice(0, endIndex);

  const columnCount = Math.max(headings.length, ...dataRows.map(({ cells }) => cells.length));
  const samples = Array.from({ length: columnCount }, (_, index) => ({
    heading: headings[index] ?? '',
    values: listSampleValues(dataRows, index),
  }));
  const columns = detectColumns(samples);
  const hasUnseenRows = rows.length === SAMPLE_ROW_COUNT;
  return {
    table,
    headerRowNumber,
    isRosterReport,
    isExport:
      isRosterReport ||
      hasHeading(columns, /^(advancement|item|log).?type$/i) ||
      (hasHeading(columns, /^bsa member id$/i) && hasHeading(columns, /^middle name$/i)),
    hasGroupedRows: hasGroupedRows(dataRows, columns),
    columns: columns.filter(({ heading, example, role }) =>
      heading ? role !== null || example || hasUnseenRows : example && example !== '1',
    ),
    origin: detectOrigin(columns),
    dateOrder: null,
  };
}
