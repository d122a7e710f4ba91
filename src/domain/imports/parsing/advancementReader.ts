import { Rejection } from '../errors';
import type { TableRow } from '../tables/table';
import type { BadgeStartEntry, CompletionEntry, ImportedItem, ImportedScout } from '../types';
import { memoizeByText, parseFlag, parseText, parseYear } from './cells';
import { createItemReader } from './itemReader';
import { getCell, type ColumnIndexes, type EntryReader, type RowContext } from './RowContext';
import { createStatusReader } from './statusReader';

function createAdvancementReader(context: RowContext, indexes: ColumnIndexes): EntryReader {
  const { parseDate } = context;
  const readItems = createItemReader(indexes);
  const statusReader = createStatusReader(context, indexes);
  const parseCachedFlag = memoizeByText(parseFlag);
  const parseCachedYear = memoizeByText(parseYear);
  const parseCachedText = memoizeByText(parseText);
  const approverIndexes = context.listIndexes('approver');
  const isOwnExport = indexes.itemId !== undefined && indexes.date !== undefined;
  // Scoutbook lists every open requirement as a row without a date.
  const ignoresUndatedRows =
    /advancement/i.test(context.findColumn(indexes.itemType)?.heading ?? '') &&
    indexes.status === undefined;

  // Most dated rows of an export are the requirements that follow an earned badge, and are not needed.
  let earnedBadge: { scout: ImportedScout; id: string } | undefined;

  const readVersionYear = (row: TableRow, item: ImportedItem) =>
    item.versionYear ?? parseCachedYear(getCell(row, indexes.version));

  function readCompletion(
    row: TableRow,
    item: ImportedItem,
    isUndated: boolean,
  ): CompletionEntry | null {
    const isDateUnknown = isUndated && isOwnExport && item.type === 'requirement';
    const date = isDateUnknown
      ? context.today
      : context.readRequired(row, indexes.date, parseDate, 'missingDate');
    if (date === null) return null;
    // The last signature is the final approval: Scoutbook has the counselor's before the leader's.
    let approverName: string | null = null;
    for (const index of approverIndexes) {
      approverName = context.readOptional(row, index, parseCachedText) ?? approverName;
    }
    const isPresented = parseCachedFlag(getCell(row, indexes.awarded ?? indexes.awardedDate));
    return {
      rowNumber: row.rowNumber,
      date,
      isDateUnknown,
      item,
      versionYear: readVersionYear(row, item),
      isApproved: indexes.approved === undefined || parseCachedFlag(getCell(row, indexes.approved)),
      approverName,
      isPresented,
      presentedOn: isPresented ? context.readOptional(row, indexes.awardedDate, parseDate) : null,
    };
  }

  function readBadgeStart(row: TableRow, item: ImportedItem): BadgeStartEntry {
    return {
      rowNumber: row.rowNumber,
      date:
        context.readOptional(row, indexes.startDate, parseDate) ??
        context.readOptional(row, indexes.date, parseDate),
      badgeId: item.id,
      versionYear: readVersionYear(row, item),
      counselorName: context.readOptional(row, indexes.counselor, parseCachedText),
      notes: statusReader.readNotes(row, item),
    };
  }

  function addEntry(row: TableRow, scout: ImportedScout, item: ImportedItem, isUndated: boolean) {
    if (
      item.type === 'badgeRequirement' &&
      earnedBadge?.scout === scout &&
      earnedBadge.id === item.id
    )
      return;
    const status = statusReader.readStatus(row, item, isUndated);
    if (status instanceof Rejection) context.reportSkip(row, status);
    else if (status === 'complete') {
      const completion = readCompletion(row, item, isUndated);
      if (completion) scout.completions.push(completion);
      if (completion?.isApproved && item.type === 'badge') earnedBadge = { scout, id: item.id };
    } else if (item.type === 'badge') scout.badgeStarts.push(readBadgeStart(row, item));
    else if (indexes.requirementMark === undefined && (item.type === 'rank' || !isUndated))
      context.reportSkip(row, new Rejection('unfinished', getCell(row, indexes.item)));
  }

  return (row, scout) => {
    const dateCell = getCell(row, indexes.date);
    const isUndated = dateCell === '' || parseDate(dateCell) === null;
    if (isUndated && ignoresUndatedRows) return;
    // A further item column can share its date with the first.
    const mayBeBlank = isUndated || indexes.item !== context.indexes.item;
    if (mayBeBlank && getCell(row, indexes.item).trim() === '') return;

    for (const item of readItems(row)) {
      if (item === null) context.untrackedRowCount += 1;
      else if (item instanceof Rejection) context.reportSkip(row, item);
      else addEntry(row, scout, item, isUndated);
    }
  };
}

/** Reads rows that name ranks, badges or requirements. Each item column has its own reader. */
export function createAdvancementReaders(context: RowContext): EntryReader[] {
  if (context.indexes.item === undefined && context.indexes.itemId === undefined) return [];
  return context.listItemGroups().map((indexes) => createAdvancementReader(context, indexes));
}
