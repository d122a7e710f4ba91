import type { CalendarDate } from '../../dates';
import { findRequirementNumber } from '../columns/headings';
import { Rejection } from '../errors';
import type { TableRow } from '../tables/table';
import type { CompletionEntry, ImportedItem } from '../types';
import { resolveItemName, resolveRank } from './advancementItems';
import { createTextParser, memoizeByText, parseFlag } from './cells';
import { isDateText } from './dateFormats';
import { getCell, type EntryReader, type RowContext } from './RowContext';
import { isPartialMark } from './statuses';

const NO_RANK_PATTERN = /^(no rank|new( scout)?|unranked|recruit|crossover|aol)$/i;
/** Outside a column of ranks, these letters have other meanings. */
const RANK_TITLE_BY_ABBREVIATION = new Map([
  ['tf', 'Tenderfoot'],
  ['2c', 'Second Class'],
  ['1c', 'First Class'],
  ['fc', 'First Class'],
]);

function createCompletion(
  { rowNumber }: TableRow,
  item: ImportedItem,
  date: CalendarDate,
): CompletionEntry {
  return {
    rowNumber,
    date,
    item,
    versionYear: null,
    isApproved: true,
    approverName: null,
    isPresented: false,
    presentedOn: null,
  };
}

export function createCurrentRankReader(context: RowContext): EntryReader | null {
  const { indexes, parseDate } = context;
  if (indexes.currentRank === undefined) return null;
  const parseRank = memoizeByText(
    createTextParser((text) =>
      NO_RANK_PATTERN.test(text)
        ? null
        : resolveRank(RANK_TITLE_BY_ABBREVIATION.get(text.toLowerCase()) ?? text),
    ),
  );
  return (row, scout) => {
    const rank = context.readOptional(row, indexes.currentRank, parseRank);
    if (!rank) return;
    // Several rows of a roster are a history of ranks, in which an undated one is not earned.
    const isRepeatedScout = context.hasRowPerScout && row.rowNumber !== scout.rowNumber;
    scout.currentRankCode = isRepeatedScout ? null : rank.code;
    const date = context.readOptional(row, indexes.currentRankDate, parseDate);
    if (date) scout.completions.push(createCompletion(row, { type: 'rank', id: rank.code }, date));
  };
}

/** Reads the columns that each hold the dates of one rank, badge or requirement. */
export function createDateColumnReader(context: RowContext): EntryReader | null {
  const dateColumns = context.columns.flatMap(({ role, index }) =>
    role && typeof role === 'object' ? { item: role, index } : [],
  );
  if (dateColumns.length === 0) return null;
  return (row, scout) => {
    for (const { item, index } of dateColumns) {
      const date = context.parseDate(getCell(row, index));
      if (typeof date === 'string') scout.completions.push(createCompletion(row, item, date));
      else if (item.type === 'badge' && isPartialMark(getCell(row, index))) {
        scout.badgeStarts.push({
          rowNumber: row.rowNumber,
          date: null,
          badgeId: item.id,
          versionYear: null,
          counselorName: null,
          notes: null,
        });
      } else if (date instanceof Rejection) context.reportSkip(row, date, index);
    }
  };
}

/** Reads the columns that each mark one requirement of the row's rank or badge. */
export function createRequirementMarkReader(context: RowContext): EntryReader | null {
  const { indexes, parseDate } = context;
  const markColumns = context.columns
    .filter(({ role }) => role === 'requirementMark')
    .map(({ index, heading }) => ({ index, number: findRequirementNumber(heading) ?? heading }));
  if (markColumns.length === 0) return null;
  const resolveName = memoizeByText(resolveItemName);
  const isMarked = memoizeByText(parseFlag);
  return (row, scout) => {
    for (const { index, number } of markColumns) {
      const cell = getCell(row, index).trim();
      if (!isMarked(cell)) continue;
      const item = resolveName(`${getCell(row, indexes.item)} #${number}`);
      const date =
        parseDate(isDateText(cell) ? cell : getCell(row, indexes.date)) ??
        new Rejection('missingDate');
      if (item instanceof Rejection) context.reportSkip(row, item, index);
      else if (date instanceof Rejection) context.reportSkip(row, date, index);
      else if (item) scout.completions.push(createCompletion(row, item, date));
    }
  };
}
