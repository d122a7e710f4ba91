import { preserveEditions } from '../badgeRequirements/requirementChanges';
import type { CalendarDate } from '../dates';
import { isCompletionCollection, type TroopRecord } from '../records/collections';
import { reviseRecord } from '../records/edits';
import { getDateField, getFieldValue, getProvenance, getRecordDate } from '../records/fields';
import { createRecordSet, type Troop } from '../records/troop';
import type { WritePlan } from '../records/types';
import { getFieldVersion } from '../records/versions';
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

/** A group sign-off in History. */
export interface GroupWrite {
  entry: HistoryEntry;
  reversal: Reversal;
}

/** Returns the write's completions, except those that were since reset, corrected singly or signed off anew. */
function listRedatableRows(troop: Troop, { entry, reversal }: GroupWrite): WrittenRow[] {
  const { summary, createdAt } = entry;
  const writtenRows = summary.type === 'records' ? summary.rows : [];
  return listWrittenRows(troop, reversal).filter(({ collectionName, current }) => {
    if (!isCompletionCollection(collectionName) || !isGroupCompletion(current)) return false;
    const date = getRecordDate(collectionName, current);
    return (
      getFieldVersion(current, 'deleted') <= createdAt ||
      writtenRows.some((row) => getRecordDate(collectionName, row) === date)
    );
  });
}

export interface GroupCompletion extends GroupWrite {
  scouts: Roster;
  date: CalendarDate;
}

/** Returns null when none of the write's completions can still be redated. */
export function findGroupCompletion(troop: Troop, write: GroupWrite): GroupCompletion | null {
  const rows = listRedatableRows(troop, write);
  const scoutIds = new Set(rows.map(({ current }) => getFieldValue(current, 'scoutId')));
  const scouts = getFullRoster(troop).filter(({ scout }) => scoutIds.has(scout.id));
  const date = rows[0] && getRecordDate(rows[0].collectionName, rows[0].current);
  return date && scouts.length > 0 ? { ...write, scouts, date } : null;
}

export function planRedate(
  troop: Troop,
  write: GroupWrite,
  date: CalendarDate,
  now: string,
): WritePlan {
  const rows = listRedatableRows(troop, write);
  const changes = createRecordSet((name) =>
    rows
      .filter(({ collectionName }) => collectionName === name)
      .map(({ current }) => reviseRecord(name, current, { [getDateField(name)]: date }, now)),
  );
  const badgeStarts = preserveEditions(
    getFullRoster(troop),
    changes.badgeRequirementCompletions,
    now,
  );
  return { changes: { ...changes, badgeStarts } };
}
