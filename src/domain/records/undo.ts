import { groupByScoutId, type Troop } from './troop';
import { COLLECTION_NAMES, type Changes, type CollectionName, type VersionedRecord } from './types';

export interface UndoPlan {
  /** The previous version of each record that the write replaced. */
  changes: Changes;
  /** The records that the write created. */
  removals: Changes;
}

/**
 * Plans the exact reversal of `changes`, which were applied to `previousTroop`. Created records are
 * removed without a tombstone, because another phone may hold real records under the same ids.
 */
export function planUndo(previousTroop: Troop, changes: Changes): UndoPlan {
  const plan: UndoPlan = { changes: {}, removals: {} };
  for (const name of COLLECTION_NAMES) {
    const changedRows: readonly VersionedRecord[] = changes[name] ?? [];
    const previousRows = listCandidateRows(previousTroop, changes, name);
    const previousRowById = new Map(previousRows.map((row) => [row.id, row]));
    plan.changes = {
      ...plan.changes,
      [name]: changedRows.flatMap((row) => previousRowById.get(row.id) ?? []),
    };
    plan.removals = {
      ...plan.removals,
      [name]: changedRows.filter((row) => !previousRowById.has(row.id)),
    };
  }
  return plan;
}

/** Returns the stored rows of collection `name` that `changes` could have replaced. */
function listCandidateRows(
  troop: Troop,
  changes: Changes,
  name: CollectionName,
): VersionedRecord[] {
  if (name === 'scouts') return [...troop.recordsByScoutId.values()].map(({ scout }) => scout);
  if (name === 'activities') return [...troop.activityById.values()];
  return [...groupByScoutId(changes, name).keys()].flatMap<VersionedRecord>(
    (scoutId) => troop.recordsByScoutId.get(scoutId)?.[name] ?? [],
  );
}
