import type { CalendarDate } from '../dates';
import type { ScoutName } from '../scouts/names';
import { detectLayout, findSectionTitle, hasNameColumn, type Layout } from './columns/layout';
import { ImportFileError, Rejection } from './errors';
import { isUntrackedName } from './parsing/advancementItems';
import { createAdvancementReaders } from './parsing/advancementReader';
import { checkMultilineRow, createTruncationCheck } from './parsing/damageChecks';
import { createDateReader } from './parsing/dateReader';
import { createLogReader } from './parsing/logReader';
import { readPersonName } from './parsing/profileReader';
import {
  createCurrentRankReader,
  createDateColumnReader,
  createRequirementMarkReader,
} from './parsing/rosterReaders';
import { getCell, RowContext } from './parsing/RowContext';
import { createScoutReader } from './parsing/scoutReader';
import { createAbsenceCheck } from './parsing/statusReader';
import { createTermReader } from './parsing/termReader';
import type { Table, TableRow } from './tables/table';
import type { ImportedScout, ImportFile, ProgressCallback } from './types';

/** Each factory returns no reader for a table without its columns. */
const ENTRY_READER_FACTORIES = [
  createCurrentRankReader,
  createDateColumnReader,
  createAdvancementReaders,
  createRequirementMarkReader,
  createLogReader,
  createTermReader,
];

/** A row of another program or of an award does not make its member a scout of this troop. */
function isUntrackedRow(row: TableRow, { indexes }: RowContext): boolean {
  return (
    indexes.itemType !== undefined &&
    indexes.itemId === undefined &&
    isUntrackedName(`${getCell(row, indexes.itemType)} ${getCell(row, indexes.item)}`)
  );
}

async function readScouts(
  layout: Layout,
  context: RowContext,
  onProgress?: ProgressCallback,
): Promise<ImportedScout[]> {
  const { table, headerRowNumber, isRosterReport } = layout;
  const scoutReader = createScoutReader(context, layout);
  const findAbsence = createAbsenceCheck(context);
  const truncationCheck = createTruncationCheck(layout);
  const entryReaders = ENTRY_READER_FACTORIES.flatMap(
    (createReader) => createReader(context) ?? [],
  );

  /** Returns the name of the row's scout, or null when it has none. */
  function readRow(row: TableRow): ScoutName | null {
    if (row.isMultiline) checkMultilineRow(row, layout, context);
    if (row.isMalformed) {
      if (!isUntrackedRow(row, context)) context.reportSkip(row, new Rejection('malformedRow'));
      const name = readPersonName(row, context);
      return name instanceof Rejection ? null : name;
    }
    const knownScout = scoutReader.findKnownScout(row);
    if (!knownScout && isUntrackedRow(row, context)) {
      if (context.parseDate(getCell(row, context.indexes.date))) context.untrackedRowCount += 1;
      return null;
    }
    const scout = knownScout ?? scoutReader.readScout(row);
    if (!scout) return null;
    const absence = findAbsence(row);
    if (absence) context.reportSkip(row, absence);
    else entryReaders.forEach((readEntries) => readEntries(row, scout));
    return scout.profile;
  }

  for (const { rows, startFraction } of table.generateBatches()) {
    await onProgress?.(startFraction);
    for (const row of rows) {
      if (row.rowNumber < headerRowNumber) scoutReader.readTitleRow(row);
      else truncationCheck.addRow(row);
      if (row.rowNumber <= headerRowNumber) continue;
      if (isRosterReport && findSectionTitle(row.cells)) return scoutReader.listScouts();
      const skipCount = context.skippedRows.length;
      const name = readRow(row);
      if (name) context.attributeSkips(skipCount, name);
    }
  }
  truncationCheck.assertComplete();
  return scoutReader.listScouts();
}

/** Reads a table by the roles of its columns. Rejects with `ImportFileError` when the file is damaged. */
export async function readTable(
  layout: Layout,
  today: CalendarDate,
  onProgress?: ProgressCallback,
): Promise<ImportFile> {
  const dateReader = createDateReader(today, layout.dateOrder);
  const context = new RowContext(layout.columns, today, dateReader.parseDate);
  const scouts = hasNameColumn(layout) ? await readScouts(layout, context, onProgress) : [];

  const dateOrder = dateReader.findCorrectedOrder();
  if (dateOrder)
    return { ...(await readTable({ ...layout, dateOrder }, today, onProgress)), layout };
  const { hasRowPerScout, skippedRows, untrackedRowCount } = context;
  return {
    layout,
    dateOrder: dateReader.getAppliedOrder(),
    hasRowPerScout,
    scouts,
    skippedRows,
    untrackedRowCount,
  };
}

/** Reads a file with the detected layout. Rejects with `ImportFileError` when it is empty or damaged. */
export async function readImportFile(
  tables: readonly Table[],
  today: CalendarDate,
  onProgress?: ProgressCallback,
): Promise<ImportFile> {
  const file = await readTable(detectLayout(tables), today, onProgress);
  if (hasNameColumn(file.layout) && file.scouts.length + file.skippedRows.length === 0) {
    throw new ImportFileError('empty');
  }
  return file;
}
