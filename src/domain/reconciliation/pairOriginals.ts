// Originals are merged by the same defaults as other records, as if their duplicates had stayed separate.
import { groupBy } from '../arrays';
import type { TroopRecord } from '../records/collections';
import { createScoutRecords, mapScoutRecords, type Troop } from '../records/troop';
import type { Scout } from '../records/types';
import { getOriginKey, getRootIds, listOriginals } from './originals';
import { offerOutrankedDate } from './outrankedDates';
import type { DefaultContext, RecordPair } from './types';

const NO_KEYS: ReadonlySet<string> = new Set();

function hasOriginals({ local, incoming }: RecordPair): boolean {
  return Boolean(local?.originals ?? incoming.originals);
}

/** Pairs each incoming original of `pair`. The pairs keep its key, and so the user's choices for it. */
function pairOriginals(pair: RecordPair): RecordPair[] {
  const { collectionName } = pair;
  const getKey = (row: TroopRecord) => getOriginKey(collectionName, row);
  const localOriginals = pair.local ? listOriginals(collectionName, pair.local) : [];
  return listOriginals(collectionName, pair.incoming).map((incoming) => {
    const local = localOriginals.find((row) => getKey(row) === getKey(incoming));
    return {
      ...pair,
      stored: local,
      local,
      incoming: local ? offerOutrankedDate({ collectionName, local, incoming }) : incoming,
      isCombined: false,
    };
  });
}

/** Returns a troop in which the scout of `group` has only the stored originals of `originId`. */
function createOriginTroop(
  { troop, group: { root, members } }: DefaultContext,
  originId: string,
): Troop {
  const stored = troop.recordsByScoutId.get(root.key) ?? createScoutRecords(root.incoming as Scout);
  const pairedRows = new Set<unknown>(members.map((pair) => pair.stored));
  const records = mapScoutRecords(stored.scout, (name) => {
    const localRows = members.flatMap((pair) => (pair.collectionName === name && pair.local) || []);
    return [...stored[name].filter((row) => !pairedRows.has(row)), ...localRows]
      .flatMap((row) => listOriginals(name, row))
      .filter((row) => getRootIds(name, row).scouts === originId);
  });
  return { ...troop, recordsByScoutId: new Map([[root.key, records]]) };
}

/** Returns a context for each duplicate of which `context.group` has incoming originals. */
export function listOriginContexts(context: DefaultContext): DefaultContext[] {
  const { root, members } = context.group;
  if (!hasOriginals(root) && !members.some(hasOriginals)) return [];
  const getOriginId = ({ collectionName, incoming }: RecordPair) => {
    const { scouts, activities } = getRootIds(collectionName, incoming);
    return scouts ?? activities ?? root.key;
  };
  // A pair whose sides are one row only moves a stored record.
  const pairs = [root, ...members].filter(({ local, incoming }) => local !== incoming);
  return Array.from(groupBy(pairs.flatMap(pairOriginals), getOriginId), ([originId, ownPairs]) => ({
    ...context,
    troop: root.scoutId ? createOriginTroop(context, originId) : context.troop,
    group: {
      root: ownPairs.find(({ key }) => key === root.key) ?? root,
      members: ownPairs.filter(({ key }) => key !== root.key),
    },
    offeredIds: NO_KEYS,
    possibleCopyKeys: NO_KEYS,
  }));
}
