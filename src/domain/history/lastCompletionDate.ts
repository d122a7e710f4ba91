import type { CalendarDate } from '../dates';
import { isCompletionCollection } from '../records/collections';
import type { HistoryEntry } from './types';

function findEnteredDate({ summary, status }: HistoryEntry): CalendarDate | undefined {
  if (status !== 'applied' || summary.type !== 'records') return undefined;
  const row = summary.rows.find(({ deleted }) => !deleted);
  if (!row || !isCompletionCollection(summary.collectionName)) return undefined;
  if ('earnedOn' in row) return row.earnedOn;
  return 'completedOn' in row ? row.completedOn : undefined;
}

/** Returns the date of the completion that was last entered on this phone. `history` is oldest first. */
export function findLastCompletionDate(history: readonly HistoryEntry[]): CalendarDate | undefined {
  const entry = [...history].reverse().find(findEnteredDate);
  return entry && findEnteredDate(entry);
}
