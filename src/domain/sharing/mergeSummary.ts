import { createScoutRecords, type ScoutRecords, type Troop } from '../records/troop';
import { SCOUT_COLLECTION_NAMES, type Scout } from '../records/types';
import { excludeDeleted } from '../records/versions';
import { listChangedFields, type ProfileFieldName } from '../scouts/profileFields';
import { getFullRoster } from '../scouts/roster';
import { resolveScout, type TroopRecord } from './recordIdentity';
import type { Snapshot } from './snapshot';
import { hasEqualContents } from './versionOrder';

export interface ScoutDifference {
  scout: Scout;
  isAdded: boolean;
  changedFields: ProfileFieldName[];
  addedRequirementCount: number;
  addedBadgeCount: number;
  removedRecordCount: number;
  /** Requirements and badges whose date changed. */
  changedDateCount: number;
  /** Additions and edits in the other collections. */
  otherChangeCount: number;
}

export interface MergeSummary {
  changedScouts: ScoutDifference[];
  /** Deleted, or merged into another scout. */
  removedScouts: { scout: Scout; isDuplicate: boolean }[];
  changedActivityCount: number;
  /** The ids on this phone of the snapshot's scouts, including one kept despite its tombstone. */
  receivedScoutIds: string[];
}

/** Describes the visible difference between the troop before and after `snapshot` was merged. */
export function summarizeMerge(troop: Troop, mergedTroop: Troop, snapshot: Snapshot): MergeSummary {
  const resolveMergedScout = ({ id }: Scout) => resolveScout(mergedTroop, id).scout;
  const receivedScouts = excludeDeleted(snapshot.scouts.map(resolveMergedScout));
  return {
    changedScouts: getFullRoster(mergedTroop).flatMap(
      (records) => findScoutDifference(troop, records) ?? [],
    ),
    removedScouts: getFullRoster(troop)
      .filter(({ scout }) => mergedTroop.recordsByScoutId.get(scout.id)?.scout.deleted)
      .map(({ scout }) => ({ scout, isDuplicate: !resolveMergedScout(scout).deleted })),
    changedActivityCount: countRowChanges(
      [...troop.activityById.values()],
      [...mergedTroop.activityById.values()],
    ).totalCount,
    receivedScoutIds: [...new Set(receivedScouts.map(({ id }) => id))],
  };
}

function findScoutDifference(troop: Troop, records: ScoutRecords): ScoutDifference | null {
  const { scout } = records;
  const storedRecords = troop.recordsByScoutId.get(scout.id);
  if (storedRecords === records) return null;
  const isAdded = !storedRecords || storedRecords.scout.deleted;
  const previousRecords = isAdded ? createScoutRecords(scout) : storedRecords;

  const counts = {
    addedRequirementCount: 0,
    addedBadgeCount: 0,
    removedRecordCount: 0,
    changedDateCount: 0,
    otherChangeCount: 0,
  };
  for (const name of SCOUT_COLLECTION_NAMES) {
    const { addedCount, editedCount, removedCount } = countRowChanges(
      previousRecords[name],
      records[name],
    );
    counts.removedRecordCount += removedCount;
    const isCompletion = name === 'requirementCompletions' || name === 'badgesEarned';
    counts[isCompletion ? 'changedDateCount' : 'otherChangeCount'] += editedCount;
    if (name === 'requirementCompletions') counts.addedRequirementCount = addedCount;
    else if (name === 'badgesEarned') counts.addedBadgeCount = addedCount;
    else counts.otherChangeCount += addedCount;
  }
  const changedFields = listChangedFields(previousRecords.scout, scout);
  const hasChanges =
    isAdded || changedFields.length > 0 || Object.values(counts).some((count) => count > 0);
  return hasChanges ? { scout, isAdded, changedFields, ...counts } : null;
}

/** Of a completion's fields, only the date is displayed. */
function isVisiblyEdited(previousRow: TroopRecord, row: TroopRecord): boolean {
  if ('completedOn' in previousRow && 'completedOn' in row)
    return previousRow.completedOn !== row.completedOn;
  if ('earnedOn' in previousRow && 'earnedOn' in row) return previousRow.earnedOn !== row.earnedOn;
  return !hasEqualContents(previousRow, row);
}

function countRowChanges(previousRows: readonly TroopRecord[], rows: readonly TroopRecord[]) {
  const previousRowById = new Map(excludeDeleted(previousRows).map((row) => [row.id, row]));
  let addedCount = 0;
  let editedCount = 0;
  let removedCount = 0;
  for (const row of rows) {
    const previousRow = previousRowById.get(row.id);
    if (!previousRow) addedCount += row.deleted ? 0 : 1;
    else if (row.deleted) removedCount += 1;
    else if (isVisiblyEdited(previousRow, row)) editedCount += 1;
  }
  return {
    addedCount,
    editedCount,
    removedCount,
    totalCount: addedCount + editedCount + removedCount,
  };
}
