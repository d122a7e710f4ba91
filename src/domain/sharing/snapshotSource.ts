import type { RecordSource } from '../reconciliation/types';
import { excludeDeleted } from '../records/edits';
import { findCanonicalScout, type Troop } from '../records/troop';
import type { Settings } from '../records/types';
import type { Snapshot } from './snapshot';
import { omitForeignOriginals } from './validateOriginals';
import { assertCompatibleIds } from './validateSnapshot';

/**
 * Prepares a validated `snapshot` for comparison with `troop`. It fills a blank troop name, and a
 * backup's other settings apply only to an empty phone. Throws `SnapshotError`.
 */
export function createSnapshotSource(
  snapshot: Snapshot,
  troop: Troop,
  settings: Settings,
  now: string,
): RecordSource {
  assertCompatibleIds(troop, snapshot);
  const { backupSettings, senderName, createdAt } = snapshot;
  const troopName = settings.troopName || snapshot.troopName;
  const source = {
    name: senderName,
    createdAt,
    records: omitForeignOriginals(troop, snapshot),
  };
  if (!backupSettings)
    return { ...source, type: 'share', settings: { troopName, lastReceivedAt: now } };

  const restoredSettings = troop.recordsByScoutId.size === 0 && {
    ...backupSettings,
    userName: settings.userName || senderName,
    lastBackupAt: createdAt,
  };
  return { ...source, type: 'backup', settings: { troopName, ...restoredSettings } };
}

/** Returns the current ids in `troop` of the scouts that the sender holds. */
export function listReceivedScoutIds({ records }: RecordSource, troop: Troop): string[] {
  const scouts = excludeDeleted(records.scouts ?? []).flatMap(
    ({ id }) => findCanonicalScout(troop, id)?.scout ?? [],
  );
  return [...new Set(excludeDeleted(scouts).map(({ id }) => id))];
}
