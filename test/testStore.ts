import { randomUUID } from 'node:crypto';
import type { SqlConnection } from '@/database/connection';
import type { Troop } from '@/domain/records/troop';
import { loadTroopStore, type TroopStore } from '@/store/troopStore';
import { NOW } from './builders';

export function loadTestStore(connection: SqlConnection): Promise<TroopStore> {
  return loadTroopStore(connection, { getNow: () => new Date(NOW), createId: randomUUID });
}

/** Returns what a restarted app would load from `connection`. */
export async function readStoredTroop(connection: SqlConnection): Promise<Troop> {
  return (await loadTestStore(connection)).getState().troop;
}
