import { groupBy } from '../arrays';
import {
  SCOUT_COLLECTION_NAMES,
  type CollectionName,
  type RootCollectionName,
  type TroopRecord,
} from '../records/collections';
import { excludeDeleted } from '../records/edits';
import { getFieldValue, getRecordKey, listChangedFields } from '../records/fields';
import { flattenRecords, type ScoutRecords, type Troop } from '../records/troop';
import { getFullRoster } from '../scouts/roster';
import { isRedactedActivity } from '../sharing/sharedActivities';
import { createCanonicalView, findAliases, selectLiveAliases, type Aliases } from './canonicalView';
import { combineRows } from './combineRows';
import { listOriginals } from './originals';
import { offerOutrankedDate } from './outrankedDates';
import type { SeparatedSides } from './separateSides';
import type { Choices, RecordGroup, RecordPair } from './types';

function indexByKey(
  collectionName: CollectionName,
  rows: readonly TroopRecord[] = [],
): Map<string, TroopRecord> {
  const rowByKey = new Map<string, TroopRecord>();
  for (const row of rows) {
    const key = getRecordKey(collectionName, row);
    const duplicate = rowByKey.get(key);
    rowByKey.set(key, duplicate ? combineRows(collectionName, duplicate, row) : row);
  }
  return rowByKey;
}

/** The offered date can come from either side, so the result keeps the originals of `incoming`. */
function offerDate(collectionName: CollectionName, local: TroopRecord, incoming: TroopRecord) {
  const row = offerOutrankedDate({ collectionName, local, incoming });
  return row === incoming || (!local.originals && !incoming.originals)
    ? row
    : { ...row, originals: listOriginals(collectionName, incoming) };
}

type RowsBySide = Record<'stored' | 'local' | 'incoming', readonly TroopRecord[] | undefined>;

/** Pairs each incoming row, and each local row that has moved. `ownerId` is null for root records. */
function pairRows(
  collectionName: CollectionName,
  ownerId: string | null,
  rows: RowsBySide,
): RecordPair[] {
  const storedByKey = indexByKey(collectionName, rows.stored);
  const localByKey = indexByKey(collectionName, rows.local);
  const incomingByKey = indexByKey(collectionName, rows.incoming);
  localByKey.forEach((local, key) => {
    if (local !== storedByKey.get(key) && !incomingByKey.has(key)) incomingByKey.set(key, local);
  });
  return Array.from(incomingByKey, ([key, incoming]) => {
    const stored = storedByKey.get(key);
    const local = localByKey.get(key) ?? stored;
    return {
      collectionName,
      key: ownerId ? `${ownerId}:${key}` : key,
      scoutId: collectionName === 'scouts' ? key : ownerId,
      stored,
      local,
      incoming: local ? offerDate(collectionName, local, incoming) : incoming,
      isCombined: local !== stored,
    };
  });
}

function isChangedActivity({ local, incoming, isCombined }: RecordPair): boolean {
  return (
    isCombined ||
    (local !== undefined && listChangedFields('activities', local, incoming).length > 0)
  );
}

/**
 * Adds the attendees to each changed activity. A source that lacks some of them has no say in how
 * two duplicates combine here: `local` is the duplicate that the most scouts attended.
 */
function addAttendees(
  pairs: readonly RecordPair[],
  troop: Troop,
  incoming: ReturnType<typeof createCanonicalView>,
  aliases: Record<RootCollectionName, Aliases>,
): readonly RecordPair[] {
  const duplicatesById = groupBy(
    excludeDeleted([...troop.activityById.values()]),
    ({ id }) => aliases.activities.get(id) ?? id,
  );
  const changedIds = new Set(
    pairs
      .filter(isChangedActivity)
      .flatMap(({ key }) => [key, ...(duplicatesById.get(key) ?? []).map(({ id }) => id)]),
  );
  if (changedIds.size === 0) return pairs;

  const incomingScoutIds = new Set(incoming.listRootRows('scouts').map(({ id }) => id));
  const incomingAttendances = groupBy(incoming.listOwnedRows('attendances'), (row) =>
    getFieldValue(row, 'activityId'),
  );
  const attendancesByActivityId = groupBy(
    getFullRoster(troop).flatMap(({ attendances }) =>
      attendances.filter((row) => !row.deleted && !row.isAbsent && changedIds.has(row.activityId)),
    ),
    (row) => row.activityId,
  );
  const listAttendances = ({ id }: TroopRecord) => attendancesByActivityId.get(id) ?? [];
  return pairs.map((pair) => {
    if (!changedIds.has(pair.key)) return pair;
    const duplicates = (duplicatesById.get(pair.key) ?? [pair.incoming]).sort(
      (first, second) => listAttendances(second).length - listAttendances(first).length,
    );
    const attendances = duplicates.flatMap(listAttendances);
    const scoutIds = [
      ...new Set(attendances.map(({ scoutId }) => aliases.scouts.get(scoutId) ?? scoutId)),
    ];
    const missingCount = scoutIds.filter((id) => !incomingScoutIds.has(id)).length;
    const mostAttended = pair.isCombined && missingCount > 0 ? duplicates[0] : undefined;
    return {
      ...pair,
      local: mostAttended
        ? { ...mostAttended, id: pair.key, originals: pair.local?.originals ?? null }
        : pair.local,
      attendees: {
        scoutIds,
        missingCount,
        incomingCount: incomingAttendances.get(pair.key)?.length ?? 0,
      },
    };
  });
}

/** Matches the incoming records with the stored ones. `choices` can refuse a merge or a separation. */
export function pairRecords(
  { separatedTroop: troop, incomingRecords, offeredIds }: SeparatedSides,
  choices: Choices,
) {
  const storedScouts = [...troop.recordsByScoutId.values()];
  const storedRoots = {
    scouts: storedScouts.map(({ scout }) => scout),
    activities: [...troop.activityById.values()],
  };
  const aliases = {
    scouts: findAliases('scouts', storedRoots, incomingRecords, choices),
    activities: findAliases('activities', storedRoots, incomingRecords, choices),
  };
  const incoming = createCanonicalView(incomingRecords, aliases);
  const pairRootRows = (name: RootCollectionName) =>
    pairRows(name, null, {
      stored: storedRoots[name],
      local: createCanonicalView(storedRoots, aliases).listRootRows(name),
      // A duplicate that stays merged is also paired under its own id, for the review's question.
      incoming: incoming
        .listRootRows(name)
        .concat(
          (incomingRecords[name] ?? []).filter(
            ({ id, deleted }) => !deleted && offeredIds.has(id) && aliases[name].has(id),
          ),
        ),
    });

  const scoutPairById = new Map(pairRootRows('scouts').map((pair) => [pair.key, pair]));
  const isPaired = ({ scout }: ScoutRecords) =>
    scoutPairById.has(aliases.scouts.get(scout.id) ?? scout.id);
  // A scout that the source lacks can still have attended a merged activity.
  const movedActivityIds = selectLiveAliases(aliases.activities, storedRoots.activities);
  const otherAttendees = getFullRoster(troop)
    .filter((records) => movedActivityIds.size > 0 && !isPaired(records))
    .filter(({ attendances }) => attendances.some((row) => movedActivityIds.has(row.activityId)))
    .map(({ scout }) => scout);
  const attendeeRows = { stored: otherAttendees, local: otherAttendees, incoming: otherAttendees };
  for (const pair of pairRows('scouts', null, attendeeRows)) scoutPairById.set(pair.key, pair);

  const local = createCanonicalView(
    flattenRecords(storedScouts.filter(isPaired), storedRoots.activities),
    aliases,
  );
  const ownedRows = SCOUT_COLLECTION_NAMES.map((name) => ({
    name,
    localByScoutId: groupBy(local.listOwnedRows(name), (row) => row.scoutId),
    incomingByScoutId: groupBy(incoming.listOwnedRows(name), (row) => row.scoutId),
  }));
  const scoutGroups = Array.from(scoutPairById, ([scoutId, root]): RecordGroup<RecordPair> => ({
    root,
    members: ownedRows.flatMap(({ name, localByScoutId, incomingByScoutId }) =>
      pairRows(name, scoutId, {
        stored: troop.recordsByScoutId.get(scoutId)?.[name],
        local: localByScoutId.get(scoutId),
        incoming: incomingByScoutId.get(scoutId),
      }),
    ),
  }));
  const activityPairs = addAttendees(
    pairRootRows('activities').filter((pair) => pair.local || !isRedactedActivity(pair.incoming)),
    troop,
    incoming,
    aliases,
  );
  return { activityPairs, scoutGroups };
}
