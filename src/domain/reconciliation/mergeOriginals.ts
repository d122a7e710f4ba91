import type { CollectionName, TroopRecord } from '../records/collections';
import { getNotes } from '../records/noteLines';
import { copyField } from '../records/versions';
import { keepEarlierCreation, mergeWinningFields } from './mergeRows';
import { getJoinedNotes, joinNotes } from './notes';
import { getOriginKey } from './originals';

function mergeVersions(name: CollectionName, local: TroopRecord, incoming: TroopRecord) {
  const winners = mergeWinningFields({ collectionName: name, local, incoming });
  const row = keepEarlierCreation(winners, incoming);
  if (getJoinedNotes(name, local, incoming) === getNotes(row)) return row;
  return copyField(name, row, joinNotes(name, local, incoming), 'notes');
}

/** Returns one row for each origin among `originals`, which one phone holds. */
export function mergeOriginals(
  collectionName: CollectionName,
  originals: readonly TroopRecord[],
): TroopRecord[] {
  const rowByKey = new Map<string, TroopRecord>();
  for (const row of originals) {
    const key = getOriginKey(collectionName, row);
    const other = rowByKey.get(key);
    rowByKey.set(key, other ? mergeVersions(collectionName, other, row) : row);
  }
  return [...rowByKey.values()];
}
