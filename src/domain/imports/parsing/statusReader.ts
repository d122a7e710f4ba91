import { MAX_NOTES_LENGTH } from '../../records/fieldSchemas';
import { Rejection } from '../errors';
import type { TableRow } from '../tables/table';
import type { ImportedItem } from '../types';
import { createTextParser, memoizeByText, parseFlag } from './cells';
import { getCell, type ColumnIndexes, type RowContext } from './RowContext';
import { isAbsenceText, isPartialText, parseRemark, parseStatus, type Status } from './statuses';

const EMPTY_LIST_PATTERN =
  /^(no?|false|0|nothing|(all )?(completed?|done)|no requirements complete.*)$/i;
const SCHEDULE_HEADING_PATTERN = /^(period|room|time ?slot)$/i;

const parseRequirementList = createTextParser(
  (text) => (EMPTY_LIST_PATTERN.test(text) ? null : text.replace(/ ?[,;]$/, '')),
  MAX_NOTES_LENGTH / 2,
);

/** Returns a function that rejects the row of a scout who did not take part in its class or activity. */
export function createAbsenceCheck(context: RowContext) {
  const attendedColumn = context.findColumn(context.indexes.attended);
  const remarkIndexes = context.listIndexes('remarks');
  return (row: TableRow): Rejection | null => {
    if (attendedColumn?.example) {
      const cell = getCell(row, attendedColumn.index);
      const isPresent = parseFlag(cell) || /^\s*(p|present|attended|late)\s*$/i.test(cell);
      if (!isPresent) return new Rejection('absent', cell);
    }
    for (const index of remarkIndexes) {
      if (isAbsenceText(getCell(row, index))) return new Rejection('absent', getCell(row, index));
    }
    return null;
  };
}

/** Decides whether the item of a row is complete, and reads what the row says of an unfinished one. */
export function createStatusReader(context: RowContext, indexes: ColumnIndexes) {
  const hasColumn = (...roles: (keyof ColumnIndexes)[]) =>
    roles.some((role) => indexes[role] !== undefined);
  const listColumns = context.columns.filter(
    ({ index }) => index === indexes.badgeNotes || index === indexes.partial,
  );
  const remarkIndexes = context.listIndexes('remarks');
  const parseCachedRemark = memoizeByText(parseRemark);
  const hasMarks = hasColumn('requirementMark');
  const hasStartColumns = hasMarks || hasColumn('counselor', 'badgeNotes', 'startDate');
  const hasRequirementRows =
    !hasColumn('itemType') && Boolean(context.findColumn(indexes.requirementNumber)?.example);
  const isSchedule = context.allColumns.some(({ heading }) =>
    SCHEDULE_HEADING_PATTERN.test(heading),
  );
  const statusExample = context.findColumn(indexes.status)?.example;
  // Under a plain "Date", a blank status means complete only where the file marks its partial rows.
  const isDateConclusive =
    /complet|earned/i.test(context.findColumn(indexes.date)?.heading ?? '') ||
    hasColumn('partial') ||
    isPartialText(statusExample ?? '');

  /** On the row of a requirement, a remark with a number is about another requirement. */
  function findRemark(row: TableRow, { type }: ImportedItem): string | null | Rejection {
    for (const index of remarkIndexes) {
      const cell = getCell(row, index);
      const remark = parseCachedRemark(cell);
      if (remark && (type === 'rank' || type === 'badge' || !/\d/.test(cell))) return remark;
    }
    return null;
  }

  const isMarkedPartial = (row: TableRow, { type }: ImportedItem) =>
    (type === 'badge' && isPartialText(getCell(row, indexes.item))) ||
    (indexes.partial !== undefined && parseRequirementList(getCell(row, indexes.partial)) !== null);

  function inferStatus(row: TableRow, isUndated: boolean): Status | Rejection {
    const { hasPartials } = context.block;
    if (isUndated) return hasStartColumns || hasPartials ? 'partial' : 'complete';
    if (isDateConclusive) return 'complete';
    if (hasMarks || hasPartials) return 'partial';
    const requirementList = getCell(row, indexes.badgeNotes);
    return statusExample || isSchedule || /\d/.test(requirementList)
      ? new Rejection('unknownStatus', requirementList)
      : 'complete';
  }

  return {
    readStatus(row: TableRow, item: ImportedItem, isUndated: boolean): Status | Rejection {
      if (isMarkedPartial(row, item)) return 'partial';
      const status =
        indexes.status === undefined ? null : parseStatus(getCell(row, indexes.status));
      const remark = findRemark(row, item);
      if (typeof remark === 'string')
        return status === 'complete' ? new Rejection('unclearRemark', remark) : 'partial';
      // Among rows that name requirements, a blank may be a forgotten number or the whole item.
      const lacksNumber =
        hasRequirementRows && !isUndated && !/\w/.test(getCell(row, indexes.requirementNumber));
      if (lacksNumber && (item.type === 'rank' || status === null))
        return new Rejection('missingRequirement', getCell(row, indexes.item));
      if (status) return status;
      const inferredStatus = inferStatus(row, isUndated);
      return inferredStatus === 'complete' ? (remark ?? inferredStatus) : inferredStatus;
    },

    /** Only its heading can tell whether a list is of what is done or of what is left. */
    readNotes(row: TableRow, item: ImportedItem): string | null {
      const lines = listColumns.flatMap(({ index, heading }) => {
        const list = context.readOptional(row, index, parseRequirementList);
        if (list === null || /^(yes|y|x|true)$/i.test(list)) return [];
        return heading ? `${heading}: ${list}` : list;
      });
      // The rest of a remark is not stored, because it can hold a health detail.
      const remark = findRemark(row, item) ?? parseCachedRemark(getCell(row, indexes.status));
      if (typeof remark === 'string' && /\d/.test(remark)) lines.push(remark);
      return lines.join('\n') || null;
    },
  };
}
