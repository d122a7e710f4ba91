import type { CalendarDate } from '../dates';
import { getCollection, isCompletionCollection, type TroopRecord } from '../records/collections';
import { reviseRecord } from '../records/edits';
import { getFieldValue, getProvenance, getRecordDate } from '../records/fields';
import { createRecordSet, type Troop } from '../records/troop';
import type { WritePlan } from '../records/types';
import { getFullRoster, type Roster } from '../scouts/roster';
import type { HistoryEntry, Reversal } from './types';
import { listWrittenRows, type WrittenRow } from './writtenRows';

function isGroupCompletion(row: TroopRecord): boolean {
  return (
    !row.deleted &&
    getProvenance(row) === 'entered' &&
    getFieldValue(row, 'source') !== 'individual'
  );
}

export function canRedate({ summary, status }: HistoryEntry): boolean {
  return (
    status === 'applied' &&
    summary.type === 'records' &&
    isCompletionCollection(summary.collectionName) &&
    summary.rows.some(isGroupCompletion)
  );
}

/** Returns the completions of a group write, except those that were since reset or corrected singly. */
function listRedatableRows(troop: Troop, reversal: Reversal): WrittenRow[] {
  return listWrittenRows(troop, reversal).filter(
    ({ collectionName, current }) =>
      isCompletionCollection(collectionName) && isGroupCompletion(current),
  );
}

export interface GroupCompletion {
  reversal: Reversal;
  scouts: Roster;
  date: CalendarDate;
}

/** Returns null when none of the write's completions can still be redated. */
export function findGroupCompletion(troop: Troop, reversal: Reversal): GroupCompletion | null {
  const rows = listRedatableRows(troop, reversal);
  const scoutIds = new Set(rows.map(({ current }) => getFieldValue(current, 'scoutId')));
  const scouts = getFullRoster(troop).filter(({ scout }) => scoutIds.has(scout.id));
  const date = rows[0] && getRecordDate(rows[0].collectionName, rows[0].current);
  return date && scouts.length > 0 ? { reversal, scouts, date } : null;
}

export function planRedate(
  troop: Troop,
  reversal: Reversal,
  date: CalendarDate,
  now: string,
): WritePlan {
  const rows = listRedatableRows(troop, reversal);
  return {
    changes: createRecordSet((name) =>
      rows
        .filter(({ collectionName }) => collectionName === name)
        .map(({ current }) =>
          reviseRecord(name, current, { [String(getCollection(name).dateField)]: date }, now),
        ),
    ),
  };
}
