import { indexById } from '../arrays';
import { SCOUT_COLLECTION_NAMES, type RootCollectionName } from '../records/collections';
import { listChangedFields } from '../records/fields';
import {
  applyWritePlan,
  flattenTroop,
  listRoots,
  type ScoutRecords,
  type Troop,
} from '../records/troop';
import type { Changes, RecordSet, Scout, WritePlan } from '../records/types';
import { addMilliseconds, getFieldVersion, omitProfile } from '../records/versions';
import { isRefusedTombstone } from './canonicalView';
import { findSeparations, type Separations } from './findSeparations';
import { unlinkRoot, type RootRecord } from './originals';
import { planReplacement, separateRecords } from './separateRecords';
import type { Choices, RecordSource, Side } from './types';

export interface SeparatedSides {
  /** Separates the stored duplicates. It is null when there are none. */
  separationPlan: WritePlan | null;
  /** The stored troop after `separationPlan`. */
  separatedTroop: Troop;
  incomingRecords: Changes;
  /** The stored duplicates whose separation is a row of the review. */
  offeredIds: ReadonlySet<string>;
}

/** False for a duplicate that reached this phone only as a tombstone. */
function hasOwnData(records: ScoutRecords): boolean {
  const { scout } = records;
  return (
    SCOUT_COLLECTION_NAMES.some((name) => records[name].length > 0) ||
    listChangedFields('scouts', scout, omitProfile(scout)).length > 0
  );
}

/**
 * Returns the row that a source would have for a stored duplicate whose separation it only marks. A
 * scout whom this phone never had stays hidden, under a tombstone without a version.
 */
function createSeparatedRoot(
  name: RootCollectionName,
  troop: Troop,
  stored: RootRecord,
  incoming: RootRecord | undefined,
): RootRecord {
  const records = troop.recordsByScoutId.get(stored.id);
  if (records && !hasOwnData(records) && incoming?.deleted !== false)
    return incoming?.mergedIntoId === null ? incoming : unlinkRoot(name, stored, true);
  const version = addMilliseconds(getFieldVersion(stored, 'deleted') || stored.updatedAt, 1);
  const row = incoming ?? (records ? omitProfile(records.scout) : stored);
  return unlinkRoot(name, row, false, version);
}

/** Separates, on each side, the duplicates that the other side has separated or the user keeps separate. */
export function separateSides(
  troop: Troop,
  { records, type }: RecordSource,
  choices: Choices,
): SeparatedSides {
  const [scouts, activities] = (['scouts', 'activities'] as const).map((name) => {
    const isSnapshot = type === 'share' || type === 'backup';
    const rows = isSnapshot
      ? { local: listRoots(troop, name), incoming: records[name] ?? [] }
      : { local: [], incoming: [] };
    return findSeparations(name, rows, choices, type === 'backup');
  }) as [Separations, Separations];
  const separations = { scouts, activities };

  /** A duplicate that the review does not list is live again, and loses to the other side's row. */
  function separateSide(side: Side, sideRecords: Changes): RecordSet {
    const result = separateRecords(sideRecords, {
      scouts: scouts.separatedIds[side],
      activities: activities.separatedIds[side],
    });
    const unlinkRoots = (name: RootCollectionName) =>
      result[name].map((row) => {
        const { separatedIds, offeredIds } = separations[name];
        const isListed =
          side === 'local' ? offeredIds.has(row.id) : isRefusedTombstone(row, choices);
        const isUnlinked = row.mergedIntoId && separatedIds[side].has(row.id) && !isListed;
        return isUnlinked ? unlinkRoot(name, row, false) : row;
      });
    return {
      ...result,
      scouts: unlinkRoots('scouts'),
      activities: unlinkRoots('activities'),
    } as RecordSet;
  }
  const hasSeparations = (side: Side) =>
    scouts.separatedIds[side].size + activities.separatedIds[side].size > 0;

  // The source sent such a scout only as part of another, so this phone does not gain the scout.
  const isUnknown = ({ id, mergedIntoId }: Scout) =>
    scouts.separatedIds.incoming.has(id) &&
    !troop.recordsByScoutId.has(id) &&
    troop.recordsByScoutId.has(mergedIntoId ?? '');
  const incoming = hasSeparations('incoming')
    ? separateSide('incoming', {
        ...records,
        scouts: records.scouts?.filter((scout) => !isUnknown(scout)),
      })
    : records;
  function addSeparatedRoots(name: RootCollectionName) {
    const { markedIds } = separations[name];
    if (markedIds.size === 0) return incoming[name];
    const rowById = indexById<RootRecord>(incoming[name] ?? []);
    for (const stored of listRoots(troop, name).filter(({ id }) => markedIds.has(id)))
      rowById.set(stored.id, createSeparatedRoot(name, troop, stored, rowById.get(stored.id)));
    return [...rowById.values()];
  }

  const storedRecords = hasSeparations('local') ? flattenTroop(troop) : null;
  const separationPlan =
    storedRecords && planReplacement(storedRecords, separateSide('local', storedRecords));
  return {
    separationPlan,
    separatedTroop: separationPlan ? applyWritePlan(troop, separationPlan) : troop,
    incomingRecords: {
      ...incoming,
      scouts: addSeparatedRoots('scouts'),
      activities: addSeparatedRoots('activities'),
    } as Changes,
    offeredIds: new Set([...scouts.offeredIds, ...activities.offeredIds]),
  };
}
