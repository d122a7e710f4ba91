import { groupBy } from '../arrays';
import { applyChanges, type Troop } from '../records/troop';
import { SCOUT_COLLECTION_NAMES, type Changes, type ScoutCollectionName } from '../records/types';
import {
  getRecordKey,
  reassignRecord,
  resolveScout,
  type ScoutOwnedRecord,
  type TroopRecord,
} from './recordIdentity';
import { compareVersions } from './versionOrder';

/** Returns the changes after which `troop` has the winning version of every record. */
export function mergeRecords(troop: Troop, incoming: Changes): Changes {
  const storedScouts = [...troop.recordsByScoutId.values()].map(({ scout }) => scout);
  let changes: Changes = {
    scouts: selectWinningRows(storedScouts, incoming.scouts ?? []),
    activities: selectWinningRows([...troop.activityById.values()], incoming.activities ?? []),
  };
  // The merged scout rows decide which scout owns each of the other records.
  const troopWithScouts = applyChanges(troop, changes);
  for (const name of SCOUT_COLLECTION_NAMES) {
    changes = { ...changes, [name]: mergeOwnedRows(troopWithScouts, name, incoming[name] ?? []) };
  }
  return changes;
}

/** The rows of a duplicate scout, stored or incoming, compete as rows of the scout that was kept. */
function mergeOwnedRows(
  troop: Troop,
  name: ScoutCollectionName,
  incomingRows: readonly ScoutOwnedRecord[],
): ScoutOwnedRecord[] {
  const candidateRows = [...troop.recordsByScoutId.values()]
    .filter(({ scout }) => scout.mergedIntoId !== null)
    .flatMap<ScoutOwnedRecord>((records) => records[name])
    .concat(incomingRows);
  const rowsByOwner = groupBy(candidateRows, (row) => resolveScout(troop, row.scoutId));
  return [...rowsByOwner].flatMap(([owner, rows]) =>
    selectWinningRows(
      owner[name],
      rows.map((row) => reassignRecord(row, owner.scout.id)),
    ),
  );
}

/** Returns the candidates that are new or that win over the stored version, one for each record. */
function selectWinningRows<Row extends TroopRecord>(
  storedRows: readonly Row[],
  candidateRows: readonly Row[],
): Row[] {
  const storedRowByKey = new Map(storedRows.map((row) => [getRecordKey(row), row]));
  const winningRowByKey = new Map<string, Row>();
  for (const row of candidateRows) {
    const key = getRecordKey(row);
    const currentRow = winningRowByKey.get(key) ?? storedRowByKey.get(key);
    if (!currentRow) {
      winningRowByKey.set(key, row);
    } else if (compareVersions(row, currentRow) > 0) {
      winningRowByKey.set(key, { ...row, id: currentRow.id });
    }
  }
  return [...winningRowByKey.values()];
}
