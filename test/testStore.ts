import { randomUUID } from 'node:crypto';
import type { SqlConnection } from '@/database/connection';
import { compareRecords } from '@/domain/reconciliation/compareRecords';
import type { RecordSource } from '@/domain/reconciliation/types';
import type { Troop } from '@/domain/records/troop';
import type { Snapshot } from '@/domain/sharing/snapshot';
import { createSnapshotSource } from '@/domain/sharing/snapshotSource';
import { commitReview } from '@/store/commitReview';
import { loadTroopStore, type TroopStore } from '@/store/troopStore';
import { NOW, TODAY } from './builders';

export function loadTestStore(connection: SqlConnection): Promise<TroopStore> {
  return loadTroopStore(connection, { getNow: () => new Date(NOW), createId: randomUUID });
}

/** Returns what a restarted app would load from `connection`. */
export async function readStoredTroop(connection: SqlConnection): Promise<Troop> {
  return (await loadTestStore(connection)).getState().troop;
}

/** Merges `source` with the default choices. */
export function commitSource(store: TroopStore, source: RecordSource) {
  return commitReview(
    store,
    compareRecords(store.getState().troop, source, { now: NOW, today: TODAY }),
    new Map(),
  );
}

export async function commitSnapshot(store: TroopStore, snapshot: Snapshot) {
  const { troop, settings } = store.getState();
  return await commitSource(store, createSnapshotSource(snapshot, troop, settings, NOW));
}
