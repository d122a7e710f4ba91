import { COLLECTION_NAMES, type RootCollectionName } from '../records/collections';
import {
  applyWritePlan,
  composePlans,
  findRoot,
  flattenTroop,
  listRoots,
  listRows,
  type Troop,
} from '../records/troop';
import type { Changes, WritePlan } from '../records/types';
import { getRootIds, listOriginals, ROOT_COLLECTION_NAMES } from './originals';
import { planReplacement, separateRecords } from './separateRecords';

function resolveRootId(troop: Troop, name: RootCollectionName, id: string): string {
  const mergedIntoId = findRoot(troop, name, id)?.mergedIntoId;
  return mergedIntoId ? resolveRootId(troop, name, mergedIntoId) : id;
}

/** Returns `plan`, followed by the separation of each duplicate whose originals it leaves with another. */
export function addSeparations(troop: Troop, plan: WritePlan): WritePlan {
  const writtenRows = COLLECTION_NAMES.flatMap((collectionName) =>
    [listRows(plan.changes, collectionName), listRoots(troop, collectionName)]
      .flatMap((rows) => rows.filter((row) => row.originals))
      .map((row) => ({ collectionName, row })),
  );
  if (writtenRows.length === 0) return plan;

  const selectRoots = ({ scouts, activities }: Changes = {}) => ({ scouts, activities });
  const result = applyWritePlan(troop, {
    changes: selectRoots(plan.changes),
    removals: selectRoots(plan.removals),
  });
  /** True for a duplicate that another phone deleted, and whose records the canonical one keeps. */
  const isOnlyDeleted = (name: RootCollectionName, id: string) =>
    findRoot(result, name, id)?.deleted ?? !findRoot(troop, name, id);
  const separatedIds = { scouts: new Set<string>(), activities: new Set<string>() };
  for (const { collectionName, row } of writtenRows) {
    for (const original of listOriginals(collectionName, row)) {
      for (const name of ROOT_COLLECTION_NAMES) {
        const [originId, holderId] = [original, row].map(
          (record) => getRootIds(collectionName, record)[name],
        );
        if (!originId || !holderId) continue;
        const id = resolveRootId(result, name, originId);
        if (id !== resolveRootId(result, name, holderId) && !isOnlyDeleted(name, id))
          separatedIds[name].add(id);
      }
    }
  }
  if (separatedIds.scouts.size + separatedIds.activities.size === 0) return plan;
  const records = flattenTroop(applyWritePlan(troop, plan));
  return composePlans(plan, planReplacement(records, separateRecords(records, separatedIds)));
}
