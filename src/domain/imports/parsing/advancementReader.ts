import { MAX_NOTES_LENGTH } from '../../records/fieldSchemas';
import { normalizeText } from '../../text';
import type { FieldRole } from '../columns/roles';
import { Rejection } from '../errors';
import type { TableRow } from '../tables/table';
import type { BadgeStartEntry, CompletionEntry, ImportedItem, ImportedScout } from '../types';
import { createItemResolver, resolveItemId, resolveItemName } from './advancementItems';
import {
  createTextParser,
  isPartialText,
  memoizeByText,
  parseFlag,
  parseStatus,
  parseText,
  parseYear,
} from './cells';
import { getCell, type EntryReader, type RowContext } from './RowContext';

const parseRequirementList = createTextParser(
  (text) =>
    /^(no?|false|0|no requirements complete.*)$/i.test(text) ? null : text.replace(/ ?[,;]$/, ''),
  MAX_NOTES_LENGTH / 2,
);

function createItemReader({ indexes }: RowContext) {
  const getItemResolver = memoizeByText(createItemResolver);
  const resolveName = memoizeByText(resolveItemName);
  const normalizeId = memoizeByText(normalizeText);
  return (row: TableRow) => {
    const type = getCell(row, indexes.itemType);
    const name = getCell(row, indexes.item);
    if (indexes.itemId !== undefined) {
      return resolveItemId(normalizeId(type), normalizeId(getCell(row, indexes.itemId)), name);
    }
    const number = getCell(row, indexes.requirementNumber).trim();
    const resolveItem = indexes.itemType === undefined ? resolveName : getItemResolver(type);
    return resolveItem(number ? `${name} #${number}` : name);
  };
}

/** Reads rows that each name one rank, badge or requirement, as Scoutbook and camps write them. */
export function createAdvancementReader(context: RowContext): EntryReader | null {
  const { indexes, parseDate } = context;
  if (indexes.item === undefined && indexes.itemId === undefined) return null;
  const readItem = createItemReader(context);
  const parseCachedFlag = memoizeByText(parseFlag);
  const parseCachedYear = memoizeByText(parseYear);
  const parseCachedText = memoizeByText(parseText);
  const approverIndexes = context.listIndexes('approver');
  const listColumns = context.columns.filter(
    ({ role }) => role === 'badgeNotes' || role === 'partial',
  );
  const hasStartColumns = context.listIndexes('counselor', 'badgeNotes', 'startDate').length > 0;
  const isOwnExport = indexes.itemId !== undefined && indexes.date !== undefined;
  // Scoutbook lists every open requirement as a row without a date.
  const ignoresUndatedRows =
    !isOwnExport && indexes.itemType !== undefined && indexes.status === undefined;
  const findColumn = (role: FieldRole) => context.columns.find((column) => column.role === role);
  const statusExample = findColumn('status')?.example;
  // Under a plain "Date", a blank status means complete only where the file marks its partial rows.
  const isDateConclusive =
    /complet|earned/i.test(findColumn('date')?.heading ?? '') ||
    indexes.partial !== undefined ||
    isPartialText(statusExample ?? '');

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
    const isAwarded = parseCachedFlag(getCell(row, indexes.awarded ?? indexes.awardedDate));
    return {
      rowNumber: row.rowNumber,
      date,
      isDateUnknown,
      item,
      versionYear: readVersionYear(row, item),
      isApproved: indexes.approved === undefined || parseCachedFlag(getCell(row, indexes.approved)),
      approverName,
      presentedOn: isAwarded
        ? (context.readOptional(row, indexes.awardedDate, parseDate) ?? date)
        : null,
    };
  }

  /** Only its heading can tell whether a list is of what is done or of what is left. */
  function readNotes(row: TableRow): string | null {
    const lines = listColumns.flatMap(({ index, heading }) => {
      const list = context.readOptional(row, index, parseRequirementList);
      if (list === null || /^(yes|y|x|true)$/i.test(list)) return [];
      return heading ? `${heading}: ${list}` : list;
    });
    return lines.join('\n') || null;
  }

  function readStatus(row: TableRow, item: ImportedItem, isUndated: boolean) {
    const isMarkedPartial =
      (item.type === 'badge' && isPartialText(getCell(row, indexes.item))) ||
      (indexes.partial !== undefined &&
        parseRequirementList(getCell(row, indexes.partial)) !== null);
    if (isMarkedPartial) return 'partial';
    const status = indexes.status === undefined ? null : parseStatus(getCell(row, indexes.status));
    if (status) return status;
    if (isUndated) return hasStartColumns ? 'partial' : 'complete';
    if (isDateConclusive) return 'complete';
    const requirementList = getCell(row, indexes.badgeNotes);
    return statusExample || /\d/.test(requirementList)
      ? new Rejection('unknownStatus', requirementList)
      : 'complete';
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
      notes: readNotes(row),
    };
  }

  function addEntry(row: TableRow, scout: ImportedScout, item: ImportedItem, isUndated: boolean) {
    if (
      item.type === 'badgeRequirement' &&
      earnedBadge?.scout === scout &&
      earnedBadge.id === item.id
    )
      return;
    const status = readStatus(row, item, isUndated);
    if (status instanceof Rejection) context.reportSkip(row, status);
    else if (status === 'complete') {
      const completion = readCompletion(row, item, isUndated);
      if (completion) scout.completions.push(completion);
      if (completion?.isApproved && item.type === 'badge') earnedBadge = { scout, id: item.id };
    } else if (item.type === 'badge') scout.badgeStarts.push(readBadgeStart(row, item));
  }

  return (row, scout) => {
    const dateCell = getCell(row, indexes.date);
    const isUndated = dateCell === '' || parseDate(dateCell) === null;
    if (isUndated && (ignoresUndatedRows || getCell(row, indexes.item).trim() === '')) return;

    const item = readItem(row);
    if (item === null) context.untrackedRowCount += 1;
    else if (item instanceof Rejection) context.reportSkip(row, item);
    else addEntry(row, scout, item, isUndated);
  };
}
