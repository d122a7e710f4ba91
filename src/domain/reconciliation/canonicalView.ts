import { indexById } from '../arrays';
import type { RootCollectionName, ScoutCollectionName } from '../records/collections';
import type { Changes, ScoutOwnedRecord } from '../records/types';
import { compareField } from './fieldOrder';
import { moveRecord, type RootRecord } from './originals';
import { getDifferenceKey, type Choices } from './types';

// Either side may still hold a scout or an activity that the other side has merged into another.
// Such a duplicate and its records are paired under the canonical id.

/** Maps the id of each merged duplicate to its canonical id. */
export type Aliases = ReadonlyMap<string, string>;

export function isRefusedTombstone({ id, deleted }: RootRecord, choices: Choices): boolean {
  return deleted && choices.get(getDifferenceKey(id, 'deleted')) === 'local';
}

export function findAliases(
  name: RootCollectionName,
  stored: Changes,
  incoming: Changes,
  choices: Choices,
): Aliases {
  const winnerById = indexById<RootRecord>(stored[name] ?? []);
  for (const row of incoming[name] ?? []) {
    const storedRow = winnerById.get(row.id);
    const isPairingChoice = row.deleted || storedRow?.mergedIntoId;
    const choice = isPairingChoice && choices.get(getDifferenceKey(row.id, 'deleted'));
    const isWinner =
      !storedRow ||
      (choice ? choice === 'incoming' : compareField(name, row, storedRow, 'deleted') > 0);
    if (isWinner) winnerById.set(row.id, row);
  }
  function resolveId(id: string): string {
    const mergedIntoId = winnerById.get(id)?.mergedIntoId;
    return mergedIntoId ? resolveId(mergedIntoId) : id;
  }
  return new Map(
    [...winnerById.values()]
      .filter((row) => row.mergedIntoId !== null)
      .map(({ id }) => [id, resolveId(id)]),
  );
}

/** Returns the aliases of the duplicates that are still live in `rows`. */
export function selectLiveAliases(aliases: Aliases, rows: readonly RootRecord[] = []): Aliases {
  const liveIds = new Set(rows.filter((row) => !row.deleted).map((row) => row.id));
  return new Map([...aliases].filter(([id]) => liveIds.has(id)));
}

/** Presents the records of one side as if it had already merged every duplicate. */
export function createCanonicalView(
  records: Changes,
  aliases: Record<RootCollectionName, Aliases>,
) {
  const liveAliases = {
    scouts: selectLiveAliases(aliases.scouts, records.scouts),
    activities: selectLiveAliases(aliases.activities, records.activities),
  };
  const attendances = records.attendances?.map((row) => {
    const activityId = liveAliases.activities.get(row.activityId);
    return activityId ? moveRecord('attendances', row, { activities: activityId }) : row;
  });
  return {
    listRootRows: (name: RootCollectionName): RootRecord[] =>
      (records[name] ?? []).map((row) => {
        const id = liveAliases[name].get(row.id);
        return id ? moveRecord(name, row, { [name]: id }) : row;
      }),
    listOwnedRows: (name: ScoutCollectionName): ScoutOwnedRecord[] =>
      (({ ...records, attendances })[name] ?? []).map((row) => {
        const scoutId = liveAliases.scouts.get(row.scoutId);
        return scoutId ? moveRecord(name, row, { scouts: scoutId }) : row;
      }),
  };
}
