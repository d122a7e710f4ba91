import type { CalendarDate } from '../../dates';
import { Rejection } from '../errors';
import type { TableRow } from '../tables/table';
import type { CompletionEntry, ImportedItem } from '../types';
import { resolveRank } from './advancementItems';
import { createTextParser, isPartialText, memoizeByText } from './cells';
import { getCell, type EntryReader, type RowContext } from './RowContext';

const NO_RANK_PATTERN = /^(no rank|new( scout)?|unranked|recruit|crossover|aol)$/i;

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
    presentedOn: null,
  };
}

export function createCurrentRankReader(context: RowContext): EntryReader | null {
  const { indexes, parseDate } = context;
  if (indexes.currentRank === undefined) return null;
  const parseRank = memoizeByText(
    createTextParser((text) => (NO_RANK_PATTERN.test(text) ? null : resolveRank(text))),
  );
  return (row, scout) => {
    const rank = context.readOptional(row, indexes.currentRank, parseRank);
    if (!rank) return;
    scout.currentRankCode = rank.code;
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
      else if (item.type === 'badge' && isPartialText(getCell(row, index))) {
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
