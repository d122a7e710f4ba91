import type { CalendarDate } from '../dates';
import { isCompletionCollection } from '../records/collections';
import { getRecordDate } from '../records/fields';
import type { HistoryEntry } from './types';

function findEnteredDate({ summary, status }: HistoryEntry): CalendarDate | undefined {
  if (status !== 'applied' || summary.type !== 'records') return undefined;
  const row = summary.rows.find(({ deleted }) => !deleted);
  if (!row || !isCompletionCollection(summary.collectionName)) return undefined;
  return getRecordDate(summary.collectionName, row) ?? undefined;
}

/** Returns the date of the completion that was last entered on this phone. `history` is oldest first. */
export function findLastCompletionDate(history: readonly HistoryEntry[]): CalendarDate | undefined {
  const entry = [...history].reverse().find(findEnteredDate);
  return entry && findEnteredDate(entry);
}
