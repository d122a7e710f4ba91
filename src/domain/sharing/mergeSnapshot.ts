import { applyChanges, type Troop } from '../records/troop';
import {
  SCOUT_COLLECTION_NAMES,
  type Changes,
  type Scout,
  type Settings,
  type VersionedRecord,
  type WritePlan,
} from '../records/types';
import { compareScouts } from '../scouts/names';
import { mergeRecords } from './mergeRecords';
import { listProfileRemovals } from './profileRemovals';
import { listRemovals, listScoutRemovals, revertRemovals, type Removal } from './removals';
import type { Snapshot } from './snapshot';
import { assertUniqueIds } from './validateSnapshot';

/** The effect that merging `snapshot` has on `troop` before the user's choices. */
export interface SnapshotComparison {
  troop: Troop;
  snapshot: Snapshot;
  changes: Changes;
  /** Records of this phone that the snapshot deletes. */
  removals: Removal[];
  /** Scouts of the snapshot that this phone has deleted since. */
  restorableScouts: Removal<Scout>[];
}

/** Both sets hold tombstone ids. */
export interface MergeChoices {
  /** The removals that the user accepted. Every other one is kept. */
  removedIds: ReadonlySet<string>;
  restoredScoutIds: ReadonlySet<string>;
}

export const DEFAULT_MERGE_CHOICES: MergeChoices = {
  removedIds: new Set(),
  restoredScoutIds: new Set(),
};

/** `snapshot` must be validated. Throws `SnapshotError` when it reuses the id of another record. */
export function compareSnapshot(troop: Troop, snapshot: Snapshot): SnapshotComparison {
  const changes = mergeRecords(troop, snapshot);
  const mergedTroop = applyChanges(troop, changes);
  const mergedScouts = [...mergedTroop.recordsByScoutId.values()];
  for (const name of SCOUT_COLLECTION_NAMES) {
    if (!changes[name]?.length) continue;
    assertUniqueIds(
      name,
      mergedScouts.flatMap<VersionedRecord>((records) => records[name]),
    );
  }
  return {
    troop,
    snapshot,
    changes,
    removals: [...listProfileRemovals(troop, mergedTroop), ...listRemovals(troop, mergedTroop)],
    restorableScouts: listScoutRemovals(snapshot.scouts, mergedTroop).sort((first, second) =>
      compareScouts(first.record, second.record),
    ),
  };
}

export function planSnapshotMerge(
  comparison: SnapshotComparison,
  { removedIds, restoredScoutIds }: MergeChoices,
  settings: Settings,
  now: string,
): WritePlan & { keptCount: number } {
  const { changes, removals, restorableScouts } = comparison;
  const restoredScouts = restorableScouts.filter(({ tombstone }) =>
    restoredScoutIds.has(tombstone.id),
  );
  const keptRecords = removals.filter(({ tombstone }) => !removedIds.has(tombstone.id));
  return {
    keptCount: keptRecords.length,
    changes: revertRemovals(changes, [...restoredScouts, ...keptRecords], now),
    settings: getSettingsChanges(comparison, settings),
  };
}

/** A blank troop name is filled in. A backup's other settings apply only to an empty phone. */
function getSettingsChanges(
  { troop, snapshot }: SnapshotComparison,
  settings: Settings,
): Partial<Settings> | undefined {
  const troopName = settings.troopName || snapshot.troopName;
  if (snapshot.backupSettings && troop.recordsByScoutId.size === 0) {
    return { ...snapshot.backupSettings, troopName, lastBackupAt: snapshot.createdAt };
  }
  return troopName === settings.troopName ? undefined : { troopName };
}
