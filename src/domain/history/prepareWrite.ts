import { listAttendeeIds } from '../activities/attendance';
import { indexById } from '../arrays';
import { listOriginals } from '../reconciliation/originals';
import {
  COLLECTION_NAMES,
  isCompletionCollection,
  type CollectionName,
  type TroopRecord,
} from '../records/collections';
import { getRecordKey, listChangedFieldGroups, listChangedFields } from '../records/fields';
import { parseRecords } from '../records/parseRecords';
import {
  countRecords,
  createRecordSet,
  listRows,
  listScoutIds,
  selectStoredRecords,
  type Troop,
} from '../records/troop';
import type { Changes, Settings, WriteOperation, WritePlan, WriteSummary } from '../records/types';
import { editOriginals } from './editOriginals';
import type { HistoryEntry, Reversal } from './types';
import { describeOriginals } from './writtenOriginals';

interface RowChange {
  previous: TroopRecord | undefined;
  row: TroopRecord;
}

type RowChanges = ReadonlyMap<CollectionName, readonly RowChange[]>;

export interface PreparedWrite {
  /** The rows to store. */
  changes: Changes;
  /** Null when the write changes nothing that a user can see, and refuses nothing in a review. */
  description: (Pick<HistoryEntry, 'summary' | 'scoutIds'> & { reversal: Reversal }) | null;
}

/** A planner returns the stored row itself for a record that it leaves unchanged. */
function listRowChanges(troop: Troop, changes: Changes, scoutIds: readonly string[]): RowChanges {
  const storedRecords = selectStoredRecords(troop, scoutIds);
  return new Map(
    COLLECTION_NAMES.filter((name) => listRows(changes, name).length > 0).map((name) => {
      const storedRowById = indexById(listRows(storedRecords, name));
      const rowChanges = listRows(changes, name).map((row) => ({
        previous: storedRowById.get(row.id),
        row,
      }));
      return [name, rowChanges.filter(({ previous, row }) => previous !== row)];
    }),
  );
}

function getOperation({ previous, row }: RowChange): WriteOperation {
  if (row.deleted) return 'remove';
  return !previous || previous.deleted ? 'add' : 'change';
}

/** Such a change shows once the duplicates are separated. */
function hasChangedOriginals(
  collectionName: CollectionName,
  { previous, row }: RowChange,
): boolean {
  if (!row.originals) return false;
  const previousById = indexById(previous ? listOriginals(collectionName, previous) : []);
  return listOriginals(collectionName, row).some((original) =>
    isVisible(collectionName, { previous: previousById.get(original.id), row: original }),
  );
}

function isVisible(collectionName: CollectionName, { previous, row }: RowChange): boolean {
  if (!previous || previous.deleted) return !row.deleted;
  return listChangedFields(collectionName, previous, row).length > 0;
}

/** The first changed collection is the subject of a write: an activity rather than its attendances. */
function summarizeRowChanges(rowChanges: RowChanges): WriteSummary | undefined {
  for (const [collectionName, changes] of rowChanges) {
    const [operation, otherOperation] = new Set(changes.map(getOperation));
    if (!operation) continue;
    return {
      type: 'records',
      collectionName,
      operation: otherOperation ? 'change' : operation,
      rows: [
        ...new Map(changes.map(({ row }) => [getRecordKey(collectionName, row), row])).values(),
      ],
      changedFields: [
        ...new Set(
          changes.flatMap(({ previous, row }) =>
            previous ? listChangedFields(collectionName, previous, row) : [],
          ),
        ),
      ],
    };
  }
  return undefined;
}

/** Validates the rows, so that no write can make a backup unrestorable. A snapshot's rows are already valid. */
function finalizeChanges(
  troop: Troop,
  rowChanges: RowChanges,
  { summary }: WritePlan,
  userName: string,
): Changes {
  const sourceType = summary?.type === 'reconciliation' ? summary.sourceType : null;
  const changes = createRecordSet((name) =>
    (rowChanges.get(name) ?? []).map(({ previous, row }) => {
      if (sourceType !== null) return row;
      const isSigned = isCompletionCollection(name) && !row.deleted && userName;
      return editOriginals(troop, name, previous, isSigned ? { ...row, enteredBy: userName } : row);
    }),
  );
  return sourceType === 'share' || sourceType === 'backup' ? changes : parseRecords(changes);
}

/** Omits a row in which only versions, or the hidden fields of a tombstone, changed. */
function indexChangedFields(rowChanges: RowChanges): Reversal['changedFieldsById'] {
  const changedFieldsById: Reversal['changedFieldsById'] = {};
  for (const [collectionName, changes] of rowChanges) {
    for (const { previous, row } of changes) {
      if (!previous) continue;
      const fieldNames = listChangedFieldGroups(collectionName, previous, row).filter(
        (fieldName) => fieldName === 'deleted' || !row.deleted,
      );
      if (fieldNames.length > 0) changedFieldsById[row.id] = fieldNames;
    }
  }
  return changedFieldsById;
}

/** Returns the rows that `plan` really changes, attributed to the user, with their History entry. */
export function prepareWrite(troop: Troop, settings: Settings, plan: WritePlan): PreparedWrite {
  const scoutIds = listScoutIds(plan.changes);
  const rowChanges = listRowChanges(troop, plan.changes, scoutIds);
  const changes = finalizeChanges(troop, rowChanges, plan, settings.userName);
  const isMerge = plan.summary?.type === 'reconciliation' && plan.summary.sourceType !== 'import';
  const visibleChanges: RowChanges = new Map(
    Array.from(rowChanges, ([name, group]) => [
      name,
      // A patrol's rename changes only an annotation of each former member.
      group.filter(
        (change) =>
          (!isMerge && name !== 'scouts') ||
          isVisible(name, change) ||
          hasChangedOriginals(name, change),
      ),
    ]),
  );
  const visibleRecords = createRecordSet((name) =>
    (visibleChanges.get(name) ?? []).map(({ row }) => row),
  );
  const summary = plan.summary ?? summarizeRowChanges(visibleChanges);
  const { removals = {} } = plan;
  const hasEffect =
    countRecords(visibleRecords) + countRecords(removals) > 0 ||
    Boolean(plan.addedDecisionKeys?.length);
  if (!summary || !hasEffect) return { changes, description: null };

  const attendeeIds = (visibleChanges.get('activities') ?? []).flatMap(({ previous }) =>
    previous ? listAttendeeIds(troop, previous.id) : [],
  );
  const replacedRows = createRecordSet((name) =>
    (rowChanges.get(name) ?? []).map(({ previous }) => previous).filter((row) => row !== undefined),
  );
  const reversal: Reversal = {
    scoutIds,
    replacedRows,
    removedRows: plan.removals,
    ...describeOriginals(troop, changes, replacedRows),
    changedFieldsById: indexChangedFields(rowChanges),
    createdIds: Object.fromEntries(
      Array.from(rowChanges, ([name, group]) => [
        name,
        group.filter(({ previous }) => !previous).map(({ row }) => row.id),
      ]),
    ),
    addedDecisionKeys: plan.addedDecisionKeys ?? [],
    settings: plan.settings ? { previous: settings, written: plan.settings } : null,
  };
  return {
    changes,
    description: {
      summary,
      scoutIds: [
        ...new Set([...listScoutIds(visibleRecords), ...listScoutIds(removals), ...attendeeIds]),
      ],
      reversal,
    },
  };
}
